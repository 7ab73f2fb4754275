import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/app/components/ui/LinkCard';
import { colors } from '@/app/constants/theme';
import { getLastNight } from '@/app/domain/nights';
import { useNow } from '@/app/hooks/useNow';
import { useLatestSleepEntries } from '@/app/hooks/useSleepEntries';

import { NightCard } from './NightCard';

export function LastNightCard({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastNight = getLastNight(useNow());
  const entries = useLatestSleepEntries(childId, 1);
  if (!entries) return null;

  const entry = entries.find(({ night }) => night === lastNight);
  if (entry) return <NightCard entry={entry} title={t('sleep.lastNight')} />;
  return (
    <LinkCard
      icon="bed"
      color={colors.accent2}
      title={t('sleep.prompt.title')}
      subtitle={t('sleep.prompt.subtitle')}
      onPress={() => navigation.navigate('NightForm', {})}
    />
  );
}
