import { View } from 'react-native';

import { LATENCY_COLOR, SLEEP_COLOR } from '@/app/components/sleep/nightAppearance';
import { getNightSpan } from '@/app/domain/nights';
import type { SleepEntry } from '@/app/domain/records';

// Every bar runs from 18:00 to 09:00, so that the rows of the diary line up.
const AXIS_START_MINUTES = 18 * 60;
const AXIS_LENGTH_MINUTES = 15 * 60;

function toAxisPercent(nightMinutes: number): number {
  const fraction = (nightMinutes - AXIS_START_MINUTES) / AXIS_LENGTH_MINUTES;
  return Math.min(1, Math.max(0, fraction)) * 100;
}

/** Decorative: the text beside the bar must state the same times. */
export function NightSpanBar({ entry }: { entry: SleepEntry }) {
  const span = getNightSpan(entry);
  const bedtime = toAxisPercent(span.bedtime ?? span.onset);
  const onset = toAxisPercent(span.onset);
  const wake = toAxisPercent(span.wake);
  return (
    <View className="h-[10px] rounded-full bg-track">
      <View
        className="absolute inset-y-0 flex-row overflow-hidden rounded-full"
        style={{ left: `${bedtime}%`, width: `${wake - bedtime}%` }}
      >
        <View style={{ flexGrow: onset - bedtime, backgroundColor: LATENCY_COLOR }} />
        <View style={{ flexGrow: wake - onset, backgroundColor: SLEEP_COLOR }} />
      </View>
    </View>
  );
}
