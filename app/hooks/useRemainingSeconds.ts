import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getRemainingMs, type Timer } from '@/app/domain/timer';

const POLL_INTERVAL_MS = 200;

function addClockListener(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Renders its component only when the number of whole seconds changes. No timer is 0. */
export function useRemainingSeconds(timer: Timer | null): number {
  const getSeconds = useCallback(
    () => (timer ? Math.ceil(getRemainingMs(timer, Date.now()) / 1000) : 0),
    [timer],
  );
  return useSyncExternalStore(addClockListener, getSeconds);
}
