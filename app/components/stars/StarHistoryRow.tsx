import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { IconButton } from '@/app/components/ui/IconButton';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { StarHistoryEntry } from '@/app/domain/stars';
import { toClockTime } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';

import { StarCount } from './StarCount';

const DELTA_COLORS = {
  award: colors.primary,
  redemption: colors.accent1,
  undo: colors.textSecondary,
};

interface StarHistoryRowProps {
  entry: StarHistoryEntry;
  /** Undefined while the history is read-only. */
  onUndo?: () => void;
}

export function StarHistoryRow({ entry: { event, kind, isUndone }, onUndo }: StarHistoryRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatters();
  const isInEffect = kind !== 'undo' && !isUndone;
  const time = `${formatDate(event.at)}, ${formatClockTime(toClockTime(parseISO(event.at)))}`;
  const status = t(`stars.history.${isUndone ? 'undone' : kind}`);

  return (
    <Card className="mb-2 flex-row items-center p-3">
      <View className="min-h-11 min-w-[58px] items-center justify-center rounded-control bg-surfaceInset px-1">
        <StarCount
          text={`${event.delta > 0 ? '+' : '−'}${Math.abs(event.delta)}`}
          color={isUndone ? colors.textSecondary : DELTA_COLORS[kind]}
        />
      </View>
      <View accessible className="flex-1">
        <Text
          variant="label"
          tone={isInEffect ? 'default' : 'secondary'}
          className={`text-[16px] ${isUndone ? 'line-through' : ''}`}
        >
          {event.reason}
        </Text>
        <Text variant="caption" tone="secondary" className="text-[13px]">
          {`${status} · ${time}`}
        </Text>
      </View>
      {onUndo && isInEffect && (
        <IconButton
          icon="undo-variant"
          label={t('stars.history.undoLabel', { title: event.reason })}
          onPress={onUndo}
        />
      )}
    </Card>
  );
}
