import { randomUUID } from 'node:crypto';

import { buildRoutine, buildStep } from '@/test/records';

import {
  canEditRoutine,
  duplicateRoutine,
  routineFormSchema,
  selectTonightRoutine,
  stepFormSchema,
  sumTimerMinutes,
} from '../routines';

const oldest = buildRoutine();
const newest = buildRoutine({ name: 'Weekend' });

test('total minutes is the sum of the step timers', () => {
  expect(sumTimerMinutes([buildStep('bath'), buildStep('pyjamas'), buildStep('cuddle')])).toBe(13);
});

test.each([
  [0, false],
  [1, true],
  [20, true],
  [21, false],
])('validity of a routine with %i steps is %s', (length, isValid) => {
  const steps = Array.from({ length }, () => buildStep('story'));

  expect(routineFormSchema.safeParse({ name: 'Bedtime', steps }).success).toBe(isValid);
});

test.each([
  [null, true],
  [0, false],
  [1, true],
  [60, true],
  [61, false],
])('validity of a step timer of %s minutes is %s', (timerMinutes, isValid) => {
  const step = { title: 'Song', icon: 'music', timerMinutes };

  expect(stepFormSchema.safeParse(step).success).toBe(isValid);
});

describe("tonight's routine", () => {
  test('is the one last started', () => {
    expect(selectTonightRoutine([oldest, newest], newest.id)).toBe(newest);
  });

  test('is the oldest when none was started', () => {
    expect(selectTonightRoutine([oldest, newest], null)).toBe(oldest);
  });

  test('is never an archived one', () => {
    expect(selectTonightRoutine([{ ...oldest, isArchived: true }, newest], oldest.id)).toBe(newest);
  });
});

describe('editing', () => {
  const routines = [oldest, newest];

  test('is limited to the oldest routine without Pro', () => {
    expect(routines.filter((routine) => canEditRoutine(routine, routines, false))).toEqual([
      oldest,
    ]);
  });

  test('is open for every routine with Pro', () => {
    expect(routines.filter((routine) => canEditRoutine(routine, routines, true))).toEqual(routines);
  });
});

describe('a duplicate', () => {
  test('has new step ids', () => {
    const copy = duplicateRoutine(oldest, '(copy)', randomUUID, new Date());

    expect(new Set([...oldest.steps, ...copy.steps].map((step) => step.id)).size).toBe(6);
  });

  test('has a name within the length limit, cut between code points', () => {
    const routine = buildRoutine({ name: '🌙'.repeat(40) });

    const copy = duplicateRoutine(routine, '(copy)', randomUUID, new Date());

    expect(copy.name).toBe(`${'🌙'.repeat(33)} (copy)`);
  });
});
