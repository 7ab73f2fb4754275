import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { Routine } from '@/app/domain/records';
import { toClockTime } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useRecordBoardRun, useRunCompletedToday } from '@/app/hooks/useRuns';

/** "Done with the board". Once the routine is completed for today, it shows when instead. */
export function BoardRunButton({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const completedRun = useRunCompletedToday(routine);
  const recordRun = useRecordBoardRun();
  const [isConfirming, setIsConfirming] = useState(false);

  if (completedRun === undefined) return <View className="min-h-11" />;
  if (completedRun) {
    const time = formatClockTime(toClockTime(new Date(completedRun.endedAt)));
    return (
      <View className="min-h-11 flex-row items-center justify-center gap-2">
        <Icon name="check-circle" size={20} color={colors.accent1} />
        <Text variant="label" tone="success" className="shrink text-[16px]">
          {t('run.finishedAt', { time })}
        </Text>
      </View>
    );
  }

  return (
    <>
      <Button
        variant="plain"
        size="compact"
        icon="clipboard-check-outline"
        label={t('run.board.button')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('run.board.title')}
          message={t('run.board.message', { name: routine.name })}
          confirmLabel={t('run.board.confirm')}
          onConfirm={() => {
            setIsConfirming(false);
            recordRun.mutate(routine);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
