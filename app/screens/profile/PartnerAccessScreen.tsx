import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/app/components/profile/InfoCard';
import { Button } from '@/app/components/ui/Button';
import { Header } from '@/app/components/ui/Header';
import { Intro } from '@/app/components/ui/Intro';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import type { ScreenProps } from '@/app/constants/routes';
import { colors } from '@/app/constants/theme';
import { useAccount } from '@/app/context/AccountContext';

export function PartnerAccessScreen({ navigation }: ScreenProps<'PartnerAccess'>) {
  const { t } = useTranslation();
  const { email, isPasswordless } = useAccount();
  const getStepText = (step: 'password' | 'install' | 'signIn' | 'share') => ({
    title: t(`profile.partner.${step}.title`),
    text: t(`profile.partner.${step}.text`),
  });

  return (
    <Screen header={<Header />}>
      <Intro title={t('profile.partner.title')} message={t('profile.partner.message')} />
      {isPasswordless && (
        <InfoCard icon="key" color={colors.primary} {...getStepText('password')}>
          <Button
            label={t('profile.password.set')}
            onPress={() => navigation.navigate('PasswordReset', { email })}
          />
        </InfoCard>
      )}
      <InfoCard icon="cellphone-arrow-down" color={colors.accent3} {...getStepText('install')} />
      <InfoCard icon="login" color={colors.accent2} {...getStepText('signIn')}>
        <Text selectable variant="label" tone="primary">
          {email}
        </Text>
      </InfoCard>
      <InfoCard icon="heart" color={colors.accent4} {...getStepText('share')} />
    </Screen>
  );
}
