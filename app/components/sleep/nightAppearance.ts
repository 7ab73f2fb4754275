import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

export const LATENCY_COLOR = colors.accent5;
export const SLEEP_COLOR = colors.accent2;

export const TIME_FIELDS = [
  { name: 'bedtime', icon: 'bed', color: LATENCY_COLOR },
  { name: 'onset', icon: 'sleep', color: SLEEP_COLOR },
  { name: 'wake', icon: 'weather-sunset-up', color: colors.primary },
] as const;

export const QUALITIES = [
  { quality: 1, icon: 'emoticon-cry-outline' },
  { quality: 2, icon: 'emoticon-sad-outline' },
  { quality: 3, icon: 'emoticon-neutral-outline' },
  { quality: 4, icon: 'emoticon-happy-outline' },
  { quality: 5, icon: 'emoticon-excited-outline' },
] as const satisfies { quality: number; icon: IconName }[];

export function findQualityOption(quality: number | null) {
  return QUALITIES.find((option) => option.quality === quality);
}
