import { randomUUID } from 'node:crypto';

import type { RoutineStep } from '@/app/domain/records';

const ICONS = ['cup-water', 'music', 'lamp', 'bed', 'rabbit', 'hand-wash', 'heart'];

/** Returns `stepCount` custom steps that cycle through `titles`. */
export function buildCustomSteps(stepCount: number, titles: string[]): RoutineStep[] {
  return Array.from({ length: stepCount }, (_, index) => ({
    id: randomUUID(),
    title: String(titles[index % titles.length]),
    icon: String(ICONS[index % ICONS.length]),
    catalogKey: null,
    timerMinutes: null,
  }));
}

export const USUAL_TITLES = [
  'A sip of water',
  'Lullaby',
  'Night light on',
  'Into bed',
  'Find Bunny',
];
