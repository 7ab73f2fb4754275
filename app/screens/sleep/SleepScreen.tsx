import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChildHeader } from '@/app/components/children/ChildHeader';
import { NightCard } from '@/app/components/sleep/NightCard';
import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useLatestSleepEntries } from '@/app/hooks/useSleepEntries';

export function SleepScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayDate } = useFormatters();
  const { child } = useSelectedChild();
  const entries = useLatestSleepEntries(child.id, 30);
  return (
    <Screen
      header={<ChildHeader />}
      footer={
        <Button
          icon="plus"
          label={t('sleep.addNight')}
          onPress={() => navigation.navigate('NightForm', {})}
        />
      }
    >
      <Text role="heading" variant="title">
        {t('common.tabs.Sleep')}
      </Text>
      {entries?.length === 0 && (
        <EmptyState title={t('sleep.empty.title')} message={t('sleep.empty.message')} />
      )}
      {entries?.map((entry) => (
        <NightCard key={entry.id} entry={entry} title={formatWeekdayDate(entry.night)} />
      ))}
    </Screen>
  );
}
