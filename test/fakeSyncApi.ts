import { ApiClient, createTransport } from '@/app/api/client';
import type { Schemas } from '@/app/api/types';
import type { EntityName } from '@/app/domain/records';

import { createFakeAdapter, type FakeServer } from './fakeHttp';

export const EPOCH = 'epoch-1';

type SyncRequest = Schemas['SyncRequest'];
export type SyncResponder = (request: SyncRequest) => ReturnType<FakeServer>;

export function buildChange(entity: EntityName, { id, ...payload }: { id: string }) {
  return { entity, recordId: id, op: 'upsert', payload } as Schemas['Change'];
}

export function buildDeletion(entity: EntityName, recordId: string, updatedAt: string) {
  return { entity, recordId, op: 'delete', payload: { updatedAt } } as Schemas['Change'];
}

/** Answers with `overrides`, and gives every op `result`, which defaults to `applied`. */
export function respondWith(
  overrides: Partial<Schemas['SyncResponse']> = {},
  result: Partial<Schemas['OpResult']> = {},
): SyncResponder {
  return ({ ops, cursor }) => {
    const results = ops.map(({ id }) => ({ id, status: 'applied', ...result }));
    return { body: { results, changes: [], epoch: EPOCH, cursor, hasMore: false, ...overrides } };
  };
}

export function refuseWith(status: number): SyncResponder {
  return () => ({ status, body: { code: 'refused', message: 'Refused.' } });
}

/** Each responder answers one request, in order. Later requests succeed without changes. */
export function createFakeSyncApi(...responders: SyncResponder[]) {
  const requests: SyncRequest[] = [];
  const adapter = createFakeAdapter(({ body }) => {
    const respond = responders[requests.length] ?? respondWith();
    requests.push(body);
    return respond(body);
  });
  return { api: new ApiClient(createTransport('http://api.invalid', adapter)), requests };
}
