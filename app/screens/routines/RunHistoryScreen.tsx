import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RunHistoryRow } from '@/app/components/run/RunHistoryRow';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { layout } from '@/app/constants/theme';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useLatestRuns } from '@/app/hooks/useRuns';

const PAGE_SIZE = 60;

export function RunHistoryScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { child } = useSelectedChild();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const runs = useLatestRuns(child.id, limit);

  return (
    <Screen isScrollable={false} header={<Header title={t('run.history.title')} />}>
      {runs && (
        <FlashList
          data={runs}
          keyExtractor={(run) => run.id}
          renderItem={({ item }) => <RunHistoryRow run={item} />}
          onEndReached={() => setLimit(runs.length + PAGE_SIZE)}
          onEndReachedThreshold={2}
          contentContainerStyle={{
            paddingHorizontal: layout.gutter,
            paddingBottom: insets.bottom + layout.gutter,
          }}
          ListEmptyComponent={
            <EmptyState
              title={t('run.history.emptyTitle')}
              message={t('run.history.emptyMessage', { name: child.name })}
            />
          }
        />
      )}
    </Screen>
  );
}
