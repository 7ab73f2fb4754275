import { useNavigation } from '@react-navigation/native';

import { getAccountState } from '@/app/db/accountStateRepository';
import { accountState } from '@/app/db/schema/account';
import { type AccessLevel, type Entitlement, getAccessLevel } from '@/app/domain/entitlement';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useNow } from './useNow';

/** The root navigator keeps this query mounted, so screens never see it loading. */
export function useStoredEntitlement(): Entitlement | null | undefined {
  return useDatabaseQuery({
    key: ['entitlement'],
    tables: [accountState],
    read: (db) => getAccountState(db, 'entitlement'),
  });
}

interface EntitlementState {
  accessLevel: AccessLevel;
  isPro: boolean;
  /** Runs `action` with Pro, and opens the Store without it. */
  requirePro: (action: () => void) => void;
}

export function useEntitlement(): EntitlementState {
  const navigation = useNavigation();
  const accessLevel = getAccessLevel(useStoredEntitlement() ?? null, useNow());
  const isPro = accessLevel === 'pro';
  return {
    accessLevel,
    isPro,
    requirePro: (action) => (isPro ? action() : navigation.navigate('Store')),
  };
}
