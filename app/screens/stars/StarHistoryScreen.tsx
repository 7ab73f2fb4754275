import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StarHistoryRow } from '@/app/components/stars/StarHistoryRow';
import { UndoSheet } from '@/app/components/stars/UndoSheet';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { layout } from '@/app/constants/theme';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useStarHistory } from '@/app/hooks/useStarPlan';

const PAGE_SIZE = 100;

export function StarHistoryScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { child } = useSelectedChild();
  const { isPro } = useEntitlement();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [undoEventId, setUndoEventId] = useState<string | null>(null);
  const entries = useStarHistory(child.id, limit);
  const undoEvent = entries?.find(({ event }) => event.id === undoEventId)?.event;

  return (
    <Screen isScrollable={false} header={<Header title={t('stars.history.title')} />}>
      {entries && (
        <FlashList
          data={entries}
          keyExtractor={({ event }) => event.id}
          // By default, the list would keep a newly inserted first row out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: layout.gutter,
            paddingBottom: insets.bottom + layout.gutter,
          }}
          renderItem={({ item }) => (
            <StarHistoryRow
              entry={item}
              onUndo={isPro ? () => setUndoEventId(item.event.id) : undefined}
            />
          )}
          onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
          ListEmptyComponent={
            <EmptyState
              icon="star"
              title={t('stars.history.emptyTitle')}
              message={t('stars.history.emptyMessage', { name: child.name })}
            />
          }
        />
      )}
      {undoEvent && (
        <UndoSheet name={child.name} event={undoEvent} onClose={() => setUndoEventId(null)} />
      )}
    </Screen>
  );
}
