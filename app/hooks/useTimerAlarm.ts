import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/app/context/ServicesContext';
import type { Timer } from '@/app/domain/timer';

import { useIsMuted } from './useSoundSettings';

/**
 * Chimes and vibrates when `timer` reaches zero in the foreground. In the background a
 * notification marks zero, so a timer that ended there stays silent on return.
 */
export function useTimerAlarm(timer: Timer | null): void {
  const { cues } = useServices();
  const [isMuted] = useIsMuted();
  const endsAtMs = timer?.status === 'running' ? timer.endsAtMs : null;

  useEffect(() => {
    if (endsAtMs === null) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    const playAlarm = () => {
      void cues.vibrate();
      if (!isMuted) void cues.playChime();
    };
    const scheduleAlarm = () => {
      const remainingMs = endsAtMs - Date.now();
      if (remainingMs > 0) timeout = setTimeout(playAlarm, remainingMs);
    };

    scheduleAlarm();
    const subscription = AppState.addEventListener('change', (appState) => {
      clearTimeout(timeout);
      if (appState !== 'background') scheduleAlarm();
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [cues, endsAtMs, isMuted]);
}
