import { eq } from 'drizzle-orm';

import type { Course } from '@/app/domain/course';
import type { Entitlement } from '@/app/domain/entitlement';

import type { Executor } from './database';
import { accountState } from './schema/account';

interface AccountState {
  entitlement: Entitlement;
  course: Course | null;
}

const STATE_KEYS: (keyof AccountState)[] = ['entitlement', 'course'];

export async function getAccountState<Key extends keyof AccountState>(
  db: Executor,
  key: Key,
): Promise<AccountState[Key] | null> {
  const row = await db.select().from(accountState).where(eq(accountState.key, key)).get();
  return (row?.value ?? null) as AccountState[Key] | null;
}

/** Stores the values that `response` carries and that differ from the stored ones. */
export async function saveAccountState(
  db: Executor,
  response: Partial<AccountState>,
): Promise<void> {
  for (const key of STATE_KEYS) {
    const value = response[key];
    if (value === undefined) continue;
    if (JSON.stringify(value) === JSON.stringify(await getAccountState(db, key))) continue;
    await db
      .insert(accountState)
      .values({ key, value })
      .onConflictDoUpdate({ target: accountState.key, set: { value } });
  }
}
