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

/** Renders its component only when the number of whole seconds changes. */
export function useRemainingSeconds(timer: Timer): number {
  const getSeconds = useCallback(
    () => Math.ceil(getRemainingMs(timer, Date.now()) / 1000),
    [timer],
  );
  return useSyncExternalStore(addClockListener, getSeconds);
}
