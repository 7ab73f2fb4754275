/** Random writes, limited like the app's screens to what the device currently stores. */

import { v5 as uuidV5 } from 'uuid';

import type { Executor } from '@/app/db/database';
import { deleteRecord, saveRecords } from '@/app/db/localWrites';
import { getVersions, listAllRecords } from '@/app/db/recordStore';
import type { EntityName, Instant, RecordsByEntity, StarEvent } from '@/app/domain/records';
import {
  buildChild,
  buildRoutine,
  buildRun,
  buildSleepEntry,
  buildStarEvent,
  buildStep,
} from '@/test/records';

import type { Random } from './random';

export type AnyRecord = RecordsByEntity[EntityName];

export interface Write {
  entity: EntityName;
  recordId: string;
  updatedAt: Instant;
  /** Null for a delete. */
  record: AnyRecord | null;
}

type MutableEntity = Exclude<EntityName, 'starEvent'>;

/** Few nights, so that devices often write the same one. */
const NIGHTS = ['2027-01-07', '2027-01-08', '2027-01-09'];
/** Repetition is weight. */
const WRITTEN_ENTITIES: EntityName[] = [
  'child',
  'routine',
  'routineRun',
  'starTask',
  'reward',
  ...Array<EntityName>(4).fill('sleepEntry'),
  ...Array<EntityName>(6).fill('starEvent'),
];

function buildRecord(entity: MutableEntity, id: string, childId: string, random: Random) {
  const text = `Text ${random.drawInteger(0, 999_999)}`;
  const steps = [buildStep('bath', { id: random.drawUuid(), title: text })];
  const planItem = { id, childId, title: text, icon: 'star', updatedAt: '' };
  const builders: Record<MutableEntity, () => AnyRecord> = {
    child: () => buildChild({ id, name: text }),
    routine: () => buildRoutine({ id, childId, name: text, steps }),
    routineRun: () => buildRun({ id, childId, routineId: random.drawUuid() }),
    sleepEntry: () => buildSleepEntry({ night: random.drawItem(NIGHTS) }, { childId, note: text }),
    starTask: () => ({ ...planItem, stars: 2 }),
    reward: () => ({ ...planItem, cost: 5 }),
  };
  return builders[entity]();
}

/** Returns an undo or a redemption where the device's balance allows one, or else an award. */
function buildNextStarEvent(events: StarEvent[], childId: string, random: Random): StarEvent {
  const balance = events.reduce((sum, event) => sum + event.delta, 0);
  const undoneIds = new Set(events.map((event) => event.reversedEventId));
  const undoableEvent = random.drawItem(
    events.filter(
      (event) => !event.reversedEventId && !undoneIds.has(event.id) && event.delta <= balance,
    ),
  );
  if (undoableEvent && random.drawBoolean(30)) {
    const { id, delta } = undoableEvent;
    return buildStarEvent({ id: uuidV5('undo', id), childId, delta: -delta, reversedEventId: id });
  }
  const isRedemption = balance > 0 && random.drawBoolean(60);
  const delta = isRedemption ? -Math.min(balance, 5) : random.drawInteger(1, 5);
  return buildStarEvent({ id: random.drawUuid(), childId, delta });
}

async function describeWrite(db: Executor, write: Omit<Write, 'updatedAt'>): Promise<Write> {
  const updatedAt = (await getVersions(db, write.entity, [write.recordId])).get(write.recordId);
  if (!updatedAt) throw new Error(`${write.entity} ${write.recordId} was not stored.`);
  return { ...write, updatedAt, record: write.record && { ...write.record, updatedAt } };
}

export async function performRandomWrite(db: Executor, random: Random, now: Date): Promise<Write> {
  const childId = random.drawItem(await listAllRecords(db, 'child'))?.id ?? '';
  const entity = (childId && random.drawItem(WRITTEN_ENTITIES)) || 'child';

  let record: AnyRecord;
  if (entity === 'starEvent') {
    const events = (await listAllRecords(db, entity)).filter((event) => event.childId === childId);
    record = buildNextStarEvent(events, childId, random);
  } else {
    const candidates = (await listAllRecords(db, entity)).filter(
      (candidate) => !('childId' in candidate) || candidate.childId === childId,
    );
    const storedId = random.drawBoolean(85) ? random.drawItem(candidates)?.id : undefined;
    if (storedId && random.drawBoolean(entity === 'child' ? 15 : 35)) {
      await deleteRecord(db, entity, storedId, now);
      return describeWrite(db, { entity, recordId: storedId, record: null });
    }
    record = buildRecord(entity, storedId ?? random.drawUuid(), childId, random);
  }
  await saveRecords(db, entity, [record], now);
  return describeWrite(db, { entity, recordId: record.id, record });
}
