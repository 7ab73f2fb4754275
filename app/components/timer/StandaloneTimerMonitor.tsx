import type { Timer } from '@/app/domain/timer';
import { useRemainingSeconds } from '@/app/hooks/useRemainingSeconds';
import { useStandaloneTimer } from '@/app/hooks/useStandaloneTimer';
import { useTimerAlarm } from '@/app/hooks/useTimerAlarm';

import { KeepAwake } from './KeepAwake';

function KeepAwakeUntilZero({ timer }: { timer: Timer }) {
  return useRemainingSeconds(timer) > 0 ? <KeepAwake /> : null;
}

/** Mounted beside the navigator, so that the standalone timer rings on every screen. */
export function StandaloneTimerMonitor() {
  const [timer] = useStandaloneTimer();
  useTimerAlarm(timer);
  return timer?.status === 'running' ? <KeepAwakeUntilZero timer={timer} /> : null;
}
