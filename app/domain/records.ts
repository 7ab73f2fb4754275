/** A UTC timestamp in the format of `Date.toISOString`, which sorts as a string. */
export type Instant = string;
/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;
/** A time of day as `HH:MM`. */
export type ClockTime = string;

interface SyncedRecord {
  id: string;
  updatedAt: Instant;
}

interface ChildRecord extends SyncedRecord {
  childId: string;
}

export interface Child extends SyncedRecord {
  name: string;
  birthDate: IsoDate;
  targetBedtime: ClockTime;
  /** Null unless a bedtime plan runs, like `planStepStartedOn`. */
  planGoalBedtime: ClockTime | null;
  planStepStartedOn: IsoDate | null;
  createdAt: Instant;
}

export interface RoutineStep {
  id: string;
  title: string;
  icon: string;
  catalogKey: string | null;
  timerMinutes: number | null;
}

export interface Routine extends ChildRecord {
  name: string;
  isArchived: boolean;
  createdAt: Instant;
  steps: RoutineStep[];
}

export interface RoutineRun extends ChildRecord {
  routineId: string;
  startedAt: Instant;
  endedAt: Instant;
  status: 'completed' | 'aborted';
  stepsDone: number;
  /** Set by the server. */
  countsForCourse: boolean;
}

/** UTC offsets are in minutes. `bedtime` and `quality` are null only in imported nights. */
export interface SleepEntry extends ChildRecord {
  night: IsoDate;
  bedtime: Instant | null;
  bedtimeUtcOffset: number | null;
  onsetAt: Instant;
  onsetUtcOffset: number;
  wakeAt: Instant;
  wakeUtcOffset: number;
  wakings: number;
  quality: number | null;
  note: string;
}

export interface StarTask extends ChildRecord {
  title: string;
  icon: string;
  stars: number;
}

export interface Reward extends ChildRecord {
  title: string;
  icon: string;
  cost: number;
}

export interface StarEvent extends ChildRecord {
  delta: number;
  reason: string;
  taskId: string | null;
  rewardId: string | null;
  reversedEventId: string | null;
  at: Instant;
}

export interface RecordsByEntity {
  child: Child;
  routine: Routine;
  routineRun: RoutineRun;
  sleepEntry: SleepEntry;
  starTask: StarTask;
  reward: Reward;
  starEvent: StarEvent;
}

export type EntityName = keyof RecordsByEntity;

/** A record before it is saved; saving sets `updatedAt`. */
export type Draft<T> = Omit<T, 'updatedAt'>;
