import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { SKIP_REASONS, type SkippedRow } from '@/app/domain/sleepCsv/types';
import { EXCLUSION_REASONS, type ImportPlan } from '@/app/domain/sleepImportPlan';

const LISTED_ROW_COUNT = 5;
const MAX_VALUE_LENGTH = 30;

/** Returns text such as "4, 7 (n/a), 9, …". */
function formatRowList(rows: SkippedRow[]): string {
  const items = rows
    .slice(0, LISTED_ROW_COUNT)
    .map(({ rowNumber, value }) =>
      value ? `${rowNumber} (${[...value].slice(0, MAX_VALUE_LENGTH).join('')})` : `${rowNumber}`,
    );
  return (rows.length > items.length ? [...items, '…'] : items).join(', ');
}

interface SkippedCardProps {
  skippedRows: SkippedRow[];
  excludedCounts: ImportPlan['excludedCounts'];
}

/** Lists what an import leaves out, by reason. Renders nothing if it leaves out nothing. */
export function SkippedCard({ skippedRows, excludedCounts }: SkippedCardProps) {
  const { t } = useTranslation();
  const excludedGroups = EXCLUSION_REASONS.map((reason) => {
    const count = excludedCounts[reason];
    return { reason, count, detail: t('documents.nightCount', { count }) };
  });
  const skippedGroups = SKIP_REASONS.map((reason) => {
    const rows = skippedRows.filter((row) => row.reason === reason);
    const count = rows.length;
    const detail = t('sleepImport.preview.rows', { count, rows: formatRowList(rows) });
    return { reason, count, detail };
  });
  const groups = [...excludedGroups, ...skippedGroups].filter(({ count }) => count > 0);
  if (groups.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="overline" tone="secondary">
        {t('sleepImport.preview.skipped')}
      </Text>
      {groups.map(({ reason, count, detail }) => (
        <View key={reason} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text className="font-strong">{t(`sleepImport.reasons.${reason}`)}</Text>
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          </View>
          <View className="min-w-8 items-center rounded-full bg-surfaceControl px-2.5 py-1">
            <Text className="font-heavy">{count}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
