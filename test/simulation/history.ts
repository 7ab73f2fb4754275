import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { Schemas } from '@/app/api/types';

import type { AnyRecord, Write } from './writes';

function getDelta(record: object | null): number {
  return record && 'delta' in record ? Number(record.delta) : 0;
}

export function toRecords(changes: Schemas['Change'][]): AnyRecord[] {
  return changes.flatMap((change) =>
    change.op === 'upsert' ? [{ ...change.payload, id: change.recordId }] : [],
  );
}

/** `serverRecords` are in the order of their revisions, so every intermediate balance counts. */
export function assertNoNegativeBalance(serverRecords: AnyRecord[]): void {
  const balances = new Map<string, number>();
  for (const record of serverRecords) {
    if (!('delta' in record)) continue;
    const balance = (balances.get(record.childId) ?? 0) + record.delta;
    assert.ok(balance >= 0, `Event ${record.id} takes a balance to ${balance}.`);
    balances.set(record.childId, balance);
  }
}

/** Every write that the devices made, from which the expected final state follows. */
export class History {
  private readonly writesByRecordId = new Map<string, Write[]>();
  private readonly rejectedIds = new Set<string>();
  private readonly acceptedIds = new Set<string>();
  private hasRestored = false;
  private hasNewSpendAfterRestore = false;

  addWrite(write: Write): void {
    this.writesByRecordId.set(write.recordId, [...this.getWrites(write.recordId), write]);
  }

  addRestore(): void {
    this.hasRestored = true;
  }

  /** Records what the server answered, whether or not the response reaches the device. */
  addResults(ops: Schemas['OpRequest'][], results: Schemas['OpResult'][]): void {
    results.forEach(({ status }, index) => {
      const { recordId, payload } = ops[index] as Schemas['OpRequest'];
      if (status === 'rejected') this.rejectedIds.add(recordId);
      if (status !== 'applied' || this.acceptedIds.has(recordId)) return;
      this.acceptedIds.add(recordId);
      if (this.hasRestored && getDelta(payload) < 0) this.hasNewSpendAfterRestore = true;
    });
  }

  assertWritesSurvived(serverRecords: AnyRecord[]): void {
    const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
    for (const recordId of new Set([...this.writesByRecordId.keys(), ...recordsById.keys()])) {
      const actual = recordsById.get(recordId) ?? null;
      const allowed = this.listAllowedVersions(recordId);
      assert.ok(
        allowed.some((version) => isDeepStrictEqual(version, actual)),
        `Record ${recordId} is ${JSON.stringify(actual)}, not one of ${JSON.stringify(allowed)}.`,
      );
    }
  }

  private getWrites(recordId: string): Write[] {
    return this.writesByRecordId.get(recordId) ?? [];
  }

  private wasDeleted(recordId: string): boolean {
    return this.getWrites(recordId).some((write) => write.record === null);
  }

  /** Returns the versions that may be final; null stands for an absent record. */
  private listAllowedVersions(recordId: string): (AnyRecord | null)[] {
    const writes = this.getWrites(recordId);
    const [{ entity, record } = { entity: null, record: null }] = writes;
    if (!record || ('childId' in record && this.wasDeleted(record.childId))) return [null];
    if (entity !== 'sleepEntry' && this.wasDeleted(recordId)) return [null];
    if (entity === 'starEvent') {
      const versions = writes.map((write) => write.record);
      return this.mayBeRefused(record) ? [...versions, null] : versions;
    }

    const latestMs = Math.max(...writes.map((write) => Date.parse(write.updatedAt)));
    const versions = writes
      .filter((write) => Date.parse(write.updatedAt) === latestMs)
      .map((write) => write.record);
    return versions.includes(null) ? [null] : versions;
  }

  /** A restore may cost an accepted event only if another event has since spent its stars. */
  private mayBeRefused(event: AnyRecord): boolean {
    const isAward = getDelta(event) > 0 && 'reversedEventId' in event && !event.reversedEventId;
    if (isAward || !this.rejectedIds.has(event.id)) return false;
    return !this.acceptedIds.has(event.id) || this.hasNewSpendAfterRestore;
  }
}
