import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import type { Timer } from '@/app/domain/timer';
import { useRemainingSeconds } from '@/app/hooks/useRemainingSeconds';

import { Countdown } from './Countdown';
import { TimerDisc } from './TimerDisc';

interface TimerFaceProps {
  timer: Timer;
  color: string;
  size: number;
}

function TimerStatus({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const isFinished = useRemainingSeconds(timer) === 0;
  return <Text tone="secondary">{t(`timer.${isFinished ? 'finished' : timer.status}`)}</Text>;
}

/** The shrinking disc, with the remaining time and the timer's status below it. */
export function TimerFace({ timer, color, size }: TimerFaceProps) {
  return (
    <View className="items-center">
      <TimerDisc shape="disc" timer={timer} color={color} size={size} />
      <Countdown timer={timer} variant="figure" className="mt-4" />
      <TimerStatus timer={timer} />
    </View>
  );
}
