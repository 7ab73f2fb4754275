import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { layout } from '@/app/constants/theme';
import type { IsoDate } from '@/app/domain/records';
import { useSleepDiary } from '@/app/hooks/useSleepEntries';

import { NightRow } from './NightRow';

interface SleepDiaryProps {
  childId: string;
  /** Scrolls with the list. */
  header: ReactNode;
  onSelectNight: (night: IsoDate) => void;
}

export function SleepDiary({ childId, header, onSelectNight }: SleepDiaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, loadNextPage } = useSleepDiary(childId);
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <NightRow entry={item} onSelectNight={onSelectNight} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Otherwise a newly added night is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: layout.gutter }}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={
        entries && (
          <EmptyState title={t('sleep.empty.title')} message={t('sleep.empty.message')}>
            <Button
              variant="secondary"
              size="compact"
              label={t('sleep.empty.import')}
              onPress={() => navigation.navigate('SleepImport')}
            />
          </EmptyState>
        )
      }
    />
  );
}
