import type { IconName } from './icons';
import { colors } from './theme';

/** The topics in reading order, by the `category` that the server gives articles and quizzes. */
export const TOPICS = {
  'how-children-sleep': { icon: 'sleep', color: colors.accent2 },
  'bedtime-routines': { icon: 'weather-night', color: colors.accent3 },
  'room-and-daytime': { icon: 'lamp', color: colors.accent5 },
  'falling-asleep': { icon: 'teddy-bear', color: colors.accent4 },
  'night-wakings': { icon: 'owl', color: colors.accent1 },
  'fears-and-nightmares': { icon: 'ghost', color: colors.accent2 },
  'keeping-it-up': { icon: 'hand-heart', color: colors.accent3 },
} as const satisfies Record<string, { icon: IconName; color: string }>;

export type TopicId = keyof typeof TOPICS;

export const TOPIC_IDS = Object.keys(TOPICS) as TopicId[];
