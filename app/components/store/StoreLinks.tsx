import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/app/components/ui/Text';

interface StoreLinksProps {
  /** Omitted where nothing can be restored. */
  onRestore?: () => void;
}

export function StoreLinks({ onRestore }: StoreLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    ...(onRestore ? [{ label: t('store.restore'), onPress: onRestore }] : []),
    { label: t('store.terms'), onPress: () => navigation.navigate('Terms') },
    { label: t('store.privacy'), onPress: () => navigation.navigate('Privacy') },
  ];
  return (
    <View className="flex-row flex-wrap justify-evenly rounded-control bg-surface">
      {links.map(({ label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => onPress()}
          className="min-h-11 min-w-11 items-center justify-center px-1 active:opacity-70"
        >
          <Text variant="caption" className="font-strong text-[13px]">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
