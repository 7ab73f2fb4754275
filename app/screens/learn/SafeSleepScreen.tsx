import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverCard } from '@/app/components/learn/CoverCard';
import { Banner } from '@/app/components/ui/Banner';
import { Card } from '@/app/components/ui/Card';
import { Header } from '@/app/components/ui/Header';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';

const RULES = [
  { key: 'back', icon: 'baby-face-outline', color: colors.accent2 },
  { key: 'surface', icon: 'bed-empty', color: colors.accent3 },
  { key: 'room', icon: 'home-heart', color: colors.accent4 },
  { key: 'bedding', icon: 'cradle-outline', color: colors.accent1 },
  { key: 'temperature', icon: 'thermometer-low', color: colors.accent5 },
  { key: 'smoke', icon: 'smoking-off', color: colors.accent2 },
] as const;

/** Bundled with the app, so that it needs neither Pro nor a download. */
export function SafeSleepScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <CoverCard
        icon="cradle"
        color={colors.accent1}
        title={t('safeSleep.title')}
        lead={t('safeSleep.lead')}
      />
      <Card className="gap-5">
        {RULES.map(({ key, icon, color }) => (
          <View key={key} className="flex-row gap-3">
            <IconDisc icon={icon} color={color} />
            <View className="flex-1 gap-0.5">
              <Text role="heading" variant="label">
                {t(`safeSleep.rules.${key}.title`)}
              </Text>
              <Text tone="secondary">{t(`safeSleep.rules.${key}.message`)}</Text>
            </View>
          </View>
        ))}
      </Card>
      <Banner
        icon="phone-alert"
        title={t('safeSleep.emergency.title')}
        message={t('safeSleep.emergency.message')}
      />
      <Banner
        icon="information-outline"
        message={`${t('safeSleep.source')} ${t('learn.disclaimer')}`}
      />
    </Screen>
  );
}
