import { randomUUID } from 'node:crypto';

import type { Session } from '@/app/api/sessionStore';
import type { Schemas } from '@/app/api/types';
import { deriveSleepEntryId } from '@/app/domain/nights';
import type { Child, EntityName, IsoDate, SleepEntry } from '@/app/domain/records';
import { MS_PER_MINUTE, shiftIsoDate } from '@/app/domain/time';

import { createAccount, postJson } from './accounts';
import type { Device } from './device';
import { TIME_ZONE } from './environment';

/** A night from 19:30 to 06:30. `daysAgo` is 1 for last night. */
export interface SeedNight {
  daysAgo: number;
  latencyMinutes: number;
  overrides?: Partial<SleepEntry>;
}

interface DiarySeed {
  template?: string;
  child?: Partial<Child>;
  nights: SeedNight[];
}

export function getDateDaysAgo(daysAgo: number): IsoDate {
  // The Swedish locale formats a date as YYYY-MM-DD.
  return shiftIsoDate(new Date().toLocaleDateString('sv', { timeZone: TIME_ZONE }), -daysAgo);
}

/** Returns consecutive nights that end with last night. `latencies` are oldest first. */
export function buildRecentNights(latencies: number[]): SeedNight[] {
  return latencies.map((latencyMinutes, index) => ({
    daysAgo: latencies.length - index,
    latencyMinutes,
  }));
}

function buildOp(entity: EntityName, recordId: string, payload: object) {
  // Later than the template's records, which the op must supersede.
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  return {
    id: randomUUID(),
    entity,
    recordId,
    op: 'upsert',
    payload: { ...payload, updatedAt },
    queuedAt: updatedAt,
  };
}

function buildNightOp(childId: string, { daysAgo, latencyMinutes, overrides }: SeedNight) {
  const night = getDateDaysAgo(daysAgo);
  const bedtime = `${night}T19:30:00.000Z`;
  return buildOp('sleepEntry', deriveSleepEntryId(childId, night), {
    childId,
    night,
    bedtime,
    bedtimeUtcOffset: 0,
    onsetAt: new Date(Date.parse(bedtime) + latencyMinutes * MS_PER_MINUTE).toISOString(),
    onsetUtcOffset: 0,
    wakeAt: `${shiftIsoDate(night, 1)}T06:30:00.000Z`,
    wakeUtcOffset: 0,
    wakings: 0,
    quality: 4,
    note: '',
    ...overrides,
  });
}

function postSync(session: Session, ops: object[]): Promise<Schemas['SyncResponse']> {
  return postJson('/sync', { epoch: null, cursor: 0, ops }, session);
}

/** Starts the app on Home, with one child whose target bedtime is 19:30 and a synced diary. */
export async function launchWithDiary(device: Device, seed: DiarySeed): Promise<void> {
  const session = await createAccount(seed.template ?? 'pro');
  const { changes } = await postSync(session, []);
  const child = changes.find((change) => change.entity === 'child');
  if (!child) throw new Error(`template ${seed.template} has no child`);

  const { results } = await postSync(session, [
    buildOp('child', child.recordId, { ...child.payload, ...seed.child }),
    ...seed.nights.map((night) => buildNightOp(child.recordId, night)),
  ]);
  const failure = results.find((result) => result.status !== 'applied');
  if (failure) throw new Error(`A seed op was not applied: ${JSON.stringify(failure)}`);
  await device.launchApp(session);
}
