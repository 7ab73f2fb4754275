import { RunningTimer } from '@/app/components/timer/RunningTimer';
import { TimerSetup } from '@/app/components/timer/TimerSetup';
import { useStandaloneTimer } from '@/app/hooks/useStandaloneTimer';

export function TimerScreen() {
  const [timer, setTimer] = useStandaloneTimer();
  return timer ? (
    <RunningTimer timer={timer} onChange={setTimer} />
  ) : (
    <TimerSetup onStart={setTimer} />
  );
}
