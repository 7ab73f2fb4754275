import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { RunHistoryEntry } from '@/app/db/runRepository';
import { getMinutesBetween, toClockTime } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';

export function RunHistoryRow({ run }: { run: RunHistoryEntry }) {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatClockTime, formatDuration } = useFormatters();
  const isCompleted = run.status === 'completed';
  const minutes = getMinutesBetween(run.startedAt, run.endedAt);
  const details = [
    isCompleted ? t('run.history.completed') : t('run.history.aborted', { count: run.stepsDone }),
    minutes > 0 && formatDuration(minutes),
    run.countsForCourse && t('run.history.countsForCourse'),
  ];

  return (
    <View accessible className="mb-2 flex-row items-center gap-3 rounded-card bg-surface p-3.5">
      <IconDisc
        icon={isCompleted ? 'check' : 'stop'}
        color={isCompleted ? colors.accent1 : colors.textSecondary}
        size={40}
      />
      <View className="flex-1">
        <Text variant="overline" tone="secondary">
          {formatWeekdayDate(run.startedAt)} ·{' '}
          {formatClockTime(toClockTime(new Date(run.startedAt)))}
        </Text>
        <Text variant="label" tone={run.routineName === null ? 'secondary' : 'default'}>
          {run.routineName ?? t('run.history.deletedRoutine')}
        </Text>
        <Text variant="caption" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
