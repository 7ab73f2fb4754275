import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/app/components/ui/Text';

const LINKS = [
  { route: 'Terms', labelKey: 'legal.terms.link' },
  { route: 'Privacy', labelKey: 'legal.privacy.link' },
] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="-my-2 flex-row flex-wrap justify-center">
      {LINKS.map(({ route, labelKey }) => (
        <Pressable
          key={route}
          role="link"
          onPress={() => navigation.navigate(route)}
          className="min-h-11 justify-center px-3 active:opacity-70"
        >
          <Text variant="caption" tone="secondary" className="font-strong underline">
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
