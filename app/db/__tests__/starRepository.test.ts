import { randomUUID } from 'node:crypto';

import type { Database } from '@/app/db/database';
import { countOps } from '@/app/db/opQueue';
import { storeRecords } from '@/app/db/recordStore';
import { appendStarEvent, getStarBalance, listLatestStarEvents } from '@/app/db/starRepository';
import type { Draft, StarEvent } from '@/app/domain/records';
import { buildAward, buildRedemption, buildUndo } from '@/app/domain/stars';
import { openTestDatabase } from '@/test/memorySqlite';
import { buildReward, buildStarEvent, buildStarTask, CHILD_ID } from '@/test/records';

const NOW = new Date('2027-01-10T18:00:00Z');

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

const storeEvents = (...events: StarEvent[]) =>
  database.write((db) => storeRecords(db, 'starEvent', events));
const appendEvent = (event: Draft<StarEvent>) =>
  database.write((db) => appendStarEvent(db, event, NOW));
const readBalance = () => database.read((db) => getStarBalance(db, CHILD_ID));
const createRedemption = (cost: number) =>
  buildRedemption(randomUUID(), buildReward({ cost }), NOW);

test('the balance leaves out the stars of a sibling', async () => {
  await storeEvents(buildStarEvent({ delta: 3 }), buildStarEvent({ childId: randomUUID() }));

  expect(await readBalance()).toBe(3);
});

test('a negative sum reads as a balance of 0', async () => {
  await storeEvents(buildStarEvent({ delta: -5 }));

  expect(await readBalance()).toBe(0);
});

test('a redemption with too few stars is refused and queues nothing', async () => {
  await storeEvents(buildStarEvent({ delta: 4 }));

  expect(await appendEvent(createRedemption(5))).toBe('notEnoughStars');
  expect(await database.read(countOps)).toBe(0);
});

test.each([
  [6, 1],
  [10, 5],
])('a redemption of 5 sent twice takes a balance of %i to %i', async (delta, expectedBalance) => {
  await storeEvents(buildStarEvent({ delta }));
  const redemption = createRedemption(5);

  await Promise.all([appendEvent(redemption), appendEvent(redemption)]);

  expect(await readBalance()).toBe(expectedBalance);
});

test('the undo of an award that was spent is refused', async () => {
  const award = buildStarEvent({ delta: 5 });
  await storeEvents(award, buildStarEvent({ delta: -5 }));

  expect(await appendEvent(buildUndo(award, NOW))).toBe('notEnoughStars');
});

test('an event is undone once', async () => {
  const redemption = buildStarEvent({ delta: -5 });
  await storeEvents(buildStarEvent({ delta: 5 }), redemption);

  await appendEvent(buildUndo(redemption, NOW));
  await appendEvent(buildUndo(redemption, NOW));

  expect(await readBalance()).toBe(5);
});

test('the latest event is an award with the title of its task', async () => {
  await storeEvents(buildStarEvent());

  await appendEvent(buildAward(randomUUID(), buildStarTask({ title: 'Tidied up' }), NOW));

  const events = await database.read((db) => listLatestStarEvents(db, CHILD_ID, 1));
  expect(events).toMatchObject([{ reason: 'Tidied up' }]);
});
