import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/app/components/profile/InfoCard';
import { Header } from '@/app/components/ui/Header';
import { Intro } from '@/app/components/ui/Intro';
import { Screen } from '@/app/components/ui/Screen';
import { colors } from '@/app/constants/theme';

const SECTIONS = [
  { name: 'purpose', icon: 'stethoscope', color: colors.accent1 },
  { name: 'account', icon: 'account', color: colors.accent3 },
  { name: 'subscription', icon: 'star', color: colors.primary },
  { name: 'course', icon: 'school', color: colors.accent5 },
  { name: 'ending', icon: 'door-open', color: colors.accent2 },
] as const;

export function TermsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <Intro title={t('legal.terms.title')} message={t('legal.terms.lead')} />
      {SECTIONS.map(({ name, icon, color }) => (
        <InfoCard
          key={name}
          icon={icon}
          color={color}
          title={t(`legal.terms.${name}.title`)}
          text={t(`legal.terms.${name}.text`)}
        />
      ))}
    </Screen>
  );
}
