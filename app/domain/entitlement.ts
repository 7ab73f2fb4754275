import type { Instant } from './records';

export interface Entitlement {
  tier: 'basic' | 'pro';
  source: 'subscription' | 'course' | 'none';
  /** In the Basic tier, the end of the last Pro period, or null if there was none. */
  expiresAt: Instant | null;
}

/** `expired` is Basic after a Pro period: Pro data stays readable, and editing it is locked. */
export type AccessLevel = 'basic' | 'pro' | 'expired';

export function getAccessLevel(entitlement: Entitlement | null, now: Date): AccessLevel {
  if (!entitlement?.expiresAt) return 'basic';
  const isCurrent = entitlement.tier === 'pro' && Date.parse(entitlement.expiresAt) > now.getTime();
  return isCurrent ? 'pro' : 'expired';
}
