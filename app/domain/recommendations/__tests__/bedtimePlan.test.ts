import { shiftIsoDate } from '@/app/domain/time';
import { buildChild } from '@/test/records';
import { buildHistory, buildLatencyDiary, LAST_NIGHT } from '@/test/sleepHistories';

import {
  acceptPlanStep,
  assessPlanProgress,
  finishPlan,
  proposePlan,
  stopPlan,
} from '../bedtimePlan';

const MORNING = new Date('2027-01-10T08:00:00+01:00');
const PLAN_CHILD = buildChild({
  targetBedtime: '20:15',
  planGoalBedtime: '19:30',
  planStepStartedOn: '2027-01-07',
});

describe('with a target bedtime of 19:30', () => {
  function proposeFor(latencies: (number | null)[], bedtime = '19:30') {
    return proposePlan(buildChild(), buildHistory(buildLatencyDiary(latencies, bedtime)));
  }

  test('the plan starts 15 minutes before the median onset', () => {
    expect(proposeFor([40, 50, 60, 70, 200])).toEqual({
      kind: 'planOffer',
      nightCount: 5,
      medianLatencyMinutes: 60,
      medianOnset: '20:30',
      medianWake: '06:30',
      startBedtime: '20:15',
    });
  });

  test('a median of 30 minutes gives no proposal', () => {
    expect(proposeFor([10, 20, 30, 90, 90])).toBeNull();
  });

  test('4 of the last 7 nights give no proposal', () => {
    expect(proposeFor([60, 60, null, 60, null, 60, null, 60])).toBeNull();
  });

  test.each([
    ['19:00', 45, 'keepTarget'],
    ['19:00', 46, 'planOffer'],
    ['19:30', 105, 'planOffer'],
    ['19:30', 106, 'lateOnset'],
    ['23:45', 45, 'lateOnset'],
  ])('in bed at %s and asleep after %i minutes gives %s', (bedtime, latency, expectedKind) => {
    expect(proposeFor(Array<number>(5).fill(latency), bedtime)?.kind).toBe(expectedKind);
  });
});

describe('with a goal of 19:30', () => {
  /** The step started with the first of `latencies`. */
  function assessStep(latencies: (number | null)[], targetBedtime = '20:15') {
    const planStepStartedOn = shiftIsoDate(LAST_NIGHT, 1 - latencies.length);
    const child = { ...PLAN_CHILD, targetBedtime, planStepStartedOn };
    return assessPlanProgress(child, buildHistory(buildLatencyDiary(latencies, targetBedtime)));
  }

  test('three nights within 30 minutes suggest 15 minutes earlier', () => {
    expect(assessStep([30, 20, 10])).toMatchObject({ kind: 'planStepReady', nextBedtime: '20:00' });
  });

  test('a slow night restarts the streak', () => {
    expect(assessStep([20, 20, 31, 20])).toMatchObject({ kind: 'planRunning', streakLength: 1 });
  });

  test('an unlogged night does not restart the streak', () => {
    expect(assessStep([20, null, 20, 20])?.kind).toBe('planStepReady');
  });

  test('nights before the step do not count', () => {
    const child = { ...PLAN_CHILD, planStepStartedOn: LAST_NIGHT };

    const progress = assessPlanProgress(child, buildHistory(buildLatencyDiary([20, 20, 20])));

    expect(progress?.streakLength).toBe(1);
  });

  test('a step never passes the goal', () => {
    expect(assessStep([20, 20, 20], '19:37')?.nextBedtime).toBe('19:30');
  });

  test('a streak at the goal completes the plan', () => {
    expect(assessStep([20, 20, 20], '19:30')?.kind).toBe('planComplete');
  });

  test.each([
    [13, 'planRunning'],
    [14, 'planStalled'],
  ])('%i slow nights give %s', (nightCount, expectedKind) => {
    expect(assessStep(Array<number>(nightCount).fill(50))?.kind).toBe(expectedKind);
  });

  test('14 unlogged nights do not stall the plan', () => {
    expect(assessStep(Array<null>(14).fill(null))?.kind).toBe('planRunning');
  });
});

test('the first step stores the original target as the goal', () => {
  expect(acceptPlanStep(buildChild(), '20:15', MORNING)).toMatchObject({
    targetBedtime: '20:15',
    planGoalBedtime: '19:30',
    planStepStartedOn: '2027-01-10',
  });
});

test('a later step keeps the goal', () => {
  expect(acceptPlanStep(PLAN_CHILD, '20:00', MORNING).planGoalBedtime).toBe('19:30');
});

test('a step that is accepted after bedtime starts with the next night', () => {
  const lateEvening = new Date('2027-01-10T22:00:00+01:00');

  expect(acceptPlanStep(PLAN_CHILD, '20:00', lateEvening).planStepStartedOn).toBe('2027-01-11');
});

test('stopping restores the original target', () => {
  expect(stopPlan(PLAN_CHILD)).toEqual(buildChild({ targetBedtime: '19:30' }));
});

test('finishing keeps the current target', () => {
  expect(finishPlan(PLAN_CHILD)).toEqual(buildChild({ targetBedtime: '20:15' }));
});
