import { jwtDecode } from 'jwt-decode';

import type { SecureStore } from '@/app/services/secureStore';

import type { Schemas } from './types';

const SESSION_KEY = 'session';

export type Session = Schemas['TokenPair'] & {
  email: string;
  /** True for an Apple account without a password. Setting one ends all earlier sessions. */
  isPasswordless?: boolean;
};

export function getUserId(session: Session): string {
  return jwtDecode<{ user_id: string }>(session.refresh).user_id;
}

export function isAccessTokenExpired(session: Session, now: Date): boolean {
  return jwtDecode<{ exp: number }>(session.access).exp * 1000 <= now.getTime();
}

export async function loadSession(secureStore: SecureStore): Promise<Session | null> {
  // Android cannot decrypt an item after its Keystore key is lost. Signing in replaces the item.
  const serializedSession = await secureStore.getItem(SESSION_KEY).catch(() => null);
  return serializedSession === null ? null : (JSON.parse(serializedSession) as Session);
}

export function saveSession(secureStore: SecureStore, session: Session): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
