import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Mascot } from '@/app/components/ui/Mascot';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import type { ScreenProps } from '@/app/constants/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Screen
      backdrop="hero"
      footer={
        <>
          <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="plain"
            label={t('auth.haveAccount')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View className="items-center gap-2" style={{ paddingTop: height * 0.11 }}>
        <Mascot size={height * 0.26} />
        <Text role="heading" variant="figure" className="mt-2 text-[46px] leading-[54px]">
          {t('common.appName')}
        </Text>
        <Text tone="secondary" className="text-center text-[18px]">
          {t('auth.tagline')}
        </Text>
      </View>
    </Screen>
  );
}
