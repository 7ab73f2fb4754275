import type { Child } from '@/app/domain/records';
import { buildChild } from '@/test/records';
import { buildHistory, buildLatencyDiary, COMPLETED_RUN } from '@/test/sleepHistories';

import { listRecommendations } from '../recommendations';

const NOW = new Date('2027-01-10T08:00:00+01:00');

/** Five fast nights with a routine, then a slow week without one. Bedtime never varies. */
const HISTORY = buildHistory(
  buildLatencyDiary([...Array<number>(5).fill(15), ...Array<number>(7).fill(60)]).map(
    (entry, index) => ({ ...entry, run: index < 5 ? COMPLETED_RUN : null }),
  ),
);

function listKinds(overrides: Partial<Child>) {
  return listRecommendations(buildChild(overrides), HISTORY, NOW).map(({ kind }) => kind);
}

test('the plan comes first, and a steady bedtime last', () => {
  expect(listKinds({})).toEqual(['planOffer', 'routineEffect', 'steadyBedtime']);
});

test.each([
  ['2025-07-10', true],
  ['2025-07-11', false],
])('the plan needs 18 months: a child born on %s is offered it: %s', (birthDate, isOffered) => {
  expect(listKinds({ birthDate }).includes('planOffer')).toBe(isOffered);
});

test('a child under 6 months gets no recommendation', () => {
  expect(listKinds({ birthDate: '2026-07-11' })).toEqual([]);
});

test('a running plan replaces the offer and the regularity', () => {
  const kinds = listKinds({ planGoalBedtime: '19:00', planStepStartedOn: '2027-01-08' });

  expect(kinds).toEqual(['planRunning', 'routineEffect']);
});
