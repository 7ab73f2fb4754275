import { randomUUID } from 'node:crypto';

import type { Session } from '@/app/api/sessionStore';
import type { Schemas } from '@/app/api/types';

import { API_URL, TIME_ZONE } from './environment';

/** The password that the dev server gives every test account. */
export const TEST_PASSWORD = 'sleepy-test-password';

export async function postJson<T>(path: string, body: object, session?: Session): Promise<T> {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.access}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path}: ${response.status} ${await response.text()}`);
  return (await response.json()) as T;
}

export function createTestEmail(): string {
  return `parent-${randomUUID().slice(0, 8)}@moonstep.test`;
}

/** Creates an account from one of the templates in server/dev/account_templates.py. */
export async function createAccount(
  template: string,
  history?: { historyDays: number; seed: number },
): Promise<Session> {
  const email = createTestEmail();
  const body = { template, email, timeZone: TIME_ZONE, ...history };
  return { ...(await postJson<Schemas['TokenPair']>('/dev/accounts', body)), email };
}
