import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/app/components/profile/InfoCard';
import { Header } from '@/app/components/ui/Header';
import { Intro } from '@/app/components/ui/Intro';
import { Screen } from '@/app/components/ui/Screen';
import { colors } from '@/app/constants/theme';

const SECTIONS = [
  { name: 'account', icon: 'account', color: colors.accent3 },
  { name: 'family', icon: 'home-heart', color: colors.accent4 },
  { name: 'purchases', icon: 'school', color: colors.accent5 },
  { name: 'recipients', icon: 'eye', color: colors.accent2 },
  { name: 'control', icon: 'shield-check', color: colors.accent1 },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <Intro title={t('legal.privacy.title')} message={t('legal.privacy.lead')} />
      {SECTIONS.map(({ name, icon, color }) => (
        <InfoCard
          key={name}
          icon={icon}
          color={color}
          title={t(`legal.privacy.${name}.title`)}
          text={t(`legal.privacy.${name}.text`)}
        />
      ))}
    </Screen>
  );
}
