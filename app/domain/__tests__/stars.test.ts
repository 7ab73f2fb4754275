import {
  buildUndo,
  findNextReward,
  rewardFormSchema,
  starTaskFormSchema,
  toStarHistory,
} from '@/app/domain/stars';
import { buildReward, buildStarEvent, UPDATED_AT } from '@/test/records';

const NOW = new Date('2027-01-10T18:00:00Z');

const parseCost = (cost: string) => rewardFormSchema.safeParse({ title: 'Zoo', icon: 'paw', cost });

test.each(['-5', '0', '101', '2.5', '1e1', ''])('refuses the cost "%s"', (cost) => {
  expect(parseCost(cost).error?.issues[0]?.message).toBe('rewardCost');
});

test.each([1, 100])('accepts the cost %i', (cost) => {
  expect(parseCost(String(cost)).data?.cost).toBe(cost);
});

test.each([0, 6])('refuses a task worth %i stars', (stars) => {
  expect(starTaskFormSchema.safeParse({ title: 'Bed', icon: 'bed', stars }).success).toBe(false);
});

test('an undo has the id that the server derives', () => {
  const event = buildStarEvent({ id: '6f1f8f5e-3c0a-4c56-9d0e-2a7b8c9d0e1f' });

  expect(buildUndo(event, NOW).id).toBe('de1ef914-0776-5954-9682-69ecbce39ab8');
});

test('an undo is later than its event on a device whose clock is behind', () => {
  const event = buildStarEvent({ at: '2027-01-11T09:00:00.000Z' });

  expect(buildUndo(event, NOW).at).toBe('2027-01-11T09:00:00.001Z');
});

test('the history marks an event that was undone', () => {
  const award = buildStarEvent();
  const undo = { ...buildUndo(award, NOW), updatedAt: UPDATED_AT };

  expect(toStarHistory([undo, award])).toMatchObject([
    { kind: 'undo', isUndone: false },
    { kind: 'award', isUndone: true },
  ]);
});

test('the next reward is the cheapest one that the balance does not cover', () => {
  const rewards = [5, 10, 20].map((cost) => buildReward({ cost }));

  expect(findNextReward(rewards, 5)?.cost).toBe(10);
});
