import { buildRoutine, buildStep } from '@/test/records';

import {
  completeAllSteps,
  createRun,
  getElapsedMinutes,
  getRoutineDayStart,
  isRunStale,
  moveToStep,
  startStepTimer,
  toggleStep,
  toRoutineRun,
} from '../runs';
import { MS_PER_MINUTE } from '../time';
import { startTimer } from '../timer';

const START = new Date('2027-01-10T19:00:00+01:00');
const bath = buildStep('bath');
const story = buildStep('story');
const routine = buildRoutine({ steps: [bath, buildStep('pyjamas'), story] });
const playRun = createRun('run', routine, START, 'play');
const checklistRun = createRun('run', routine, START, 'checklist');

function getTimeAfter(minutes: number): Date {
  return new Date(START.getTime() + minutes * MS_PER_MINUTE);
}

describe('play mode', () => {
  test('starts the timer of the step that it moves to', () => {
    const now = getTimeAfter(12);

    expect(moveToStep(playRun, 2, now).timer).toEqual(startTimer(10, now.getTime()));
  });

  test('reopens the previous step when it goes back', () => {
    const run = moveToStep(moveToStep(playRun, 2, START), 1, START);

    expect(run.completedStepIds).toEqual([bath.id]);
  });

  test('counts earlier timers in full and the current one in part', () => {
    expect(getElapsedMinutes(moveToStep(playRun, 2, START), 6 * 60)).toBe(14);
  });
});

describe('the checklist', () => {
  test('starts no timer by itself', () => {
    expect(checklistRun.timer).toBeNull();
  });

  test('takes its steps in any order', () => {
    expect(toggleStep(checklistRun, story.id, START).completedStepIds).toEqual([story.id]);
  });

  test('unchecks a checked step', () => {
    const run = toggleStep(toggleStep(checklistRun, bath.id, START), bath.id, START);

    expect(run.completedStepIds).toEqual([]);
  });

  test('stops the timer of the step that is checked', () => {
    expect(toggleStep(startStepTimer(checklistRun, 0, START), bath.id, START).timer).toBeNull();
  });

  test('keeps the timer when another step is checked', () => {
    const run = startStepTimer(checklistRun, 0, START);

    expect(toggleStep(run, story.id, START).timer).toBe(run.timer);
  });
});

test.each([
  [180, false],
  [181, true],
])('staleness of a run %i minutes after its start is %s', (minutes, isStale) => {
  expect(isRunStale(playRun, getTimeAfter(minutes))).toBe(isStale);
});

describe('the record of a run', () => {
  const interruptedRun = moveToStep(playRun, 2, getTimeAfter(12));

  test('is aborted when steps remain', () => {
    expect(toRoutineRun(interruptedRun, getTimeAfter(15))).toMatchObject({
      status: 'aborted',
      stepsDone: 2,
      endedAt: getTimeAfter(15).toISOString(),
    });
  });

  test("ends at the last step's time when the run is stale", () => {
    expect(toRoutineRun(completeAllSteps(interruptedRun), getTimeAfter(720))).toMatchObject({
      status: 'completed',
      stepsDone: 3,
      endedAt: getTimeAfter(12).toISOString(),
    });
  });

  test('does not end before its start when the clock was set back', () => {
    expect(toRoutineRun(playRun, getTimeAfter(-60)).endedAt).toBe(START.toISOString());
  });
});

test.each([
  ['2027-01-11T05:59:00+01:00', '2027-01-10T06:00:00+01:00'],
  ['2027-01-11T06:00:00+01:00', '2027-01-11T06:00:00+01:00'],
  ['2026-03-29T06:30:00+02:00', '2026-03-29T06:00:00+02:00'],
  ['2026-10-25T05:30:00+01:00', '2026-10-24T06:00:00+02:00'],
])('the routine day at %s began at %s', (now, expected) => {
  expect(getRoutineDayStart(new Date(now))).toBe(new Date(expected).toISOString());
});
