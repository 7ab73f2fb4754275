/** Builders of valid records. */

import { randomUUID } from 'node:crypto';

import { type CatalogKey, STEP_CATALOG } from '@/app/constants/stepCatalog';
import { deriveSleepEntryId, type NightClockTimes, resolveNight } from '@/app/domain/nights';
import type {
  Child,
  Reward,
  Routine,
  RoutineRun,
  RoutineStep,
  SleepEntry,
  StarEvent,
  StarTask,
} from '@/app/domain/records';

export const CHILD_ID = '6f1f8f5e-3c0a-4c56-9d0e-2a7b8c9d0e1f';
export const UPDATED_AT = '2027-01-09T10:00:00.000Z';

export function buildChild(overrides: Partial<Child> = {}): Child {
  return {
    id: CHILD_ID,
    name: 'Mia',
    birthDate: '2023-05-01',
    targetBedtime: '19:30',
    planGoalBedtime: null,
    planStepStartedOn: null,
    createdAt: UPDATED_AT,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildStep(
  catalogKey: CatalogKey,
  overrides: Partial<RoutineStep> = {},
): RoutineStep {
  const { icon, timerMinutes } = STEP_CATALOG[catalogKey];
  return { id: randomUUID(), title: catalogKey, icon, catalogKey, timerMinutes, ...overrides };
}

function buildChildRecord() {
  return { id: randomUUID(), childId: CHILD_ID, updatedAt: UPDATED_AT };
}

export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    ...buildChildRecord(),
    name: 'School night',
    isArchived: false,
    createdAt: UPDATED_AT,
    steps: [buildStep('bath'), buildStep('pyjamas'), buildStep('story')],
    ...overrides,
  };
}

export function buildRun(overrides: Partial<RoutineRun> = {}): RoutineRun {
  return {
    ...buildChildRecord(),
    routineId: randomUUID(),
    startedAt: '2027-01-09T18:00:00.000Z',
    endedAt: '2027-01-09T18:25:00.000Z',
    status: 'completed',
    stepsDone: 3,
    countsForCourse: false,
    ...overrides,
  };
}

export function buildSleepEntry(
  times: Partial<NightClockTimes> = {},
  overrides: Partial<SleepEntry> = {},
): SleepEntry {
  const clockTimes = {
    night: '2027-01-09',
    bedtime: '20:00',
    onset: '20:25',
    wake: '06:30',
    ...times,
  };
  const resolution = resolveNight(clockTimes, new Date('2100-01-01'));
  if (!resolution.isValid) throw new Error(`times are invalid: ${resolution.error}`);
  return {
    ...buildChildRecord(),
    id: deriveSleepEntryId(overrides.childId ?? CHILD_ID, clockTimes.night),
    night: clockTimes.night,
    ...resolution.instants,
    wakings: 1,
    quality: 4,
    note: '',
    ...overrides,
  };
}

export function buildStarTask(overrides: Partial<StarTask> = {}): StarTask {
  return { ...buildChildRecord(), title: 'Stayed in bed', icon: 'bed', stars: 2, ...overrides };
}

export function buildReward(overrides: Partial<Reward> = {}): Reward {
  return { ...buildChildRecord(), title: 'Ice cream', icon: 'ice-cream', cost: 5, ...overrides };
}

export function buildStarEvent(overrides: Partial<StarEvent> = {}): StarEvent {
  return {
    ...buildChildRecord(),
    delta: 2,
    reason: 'Stayed in bed',
    taskId: null,
    rewardId: null,
    reversedEventId: null,
    at: UPDATED_AT,
    ...overrides,
  };
}
