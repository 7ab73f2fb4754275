import { Text } from '@/app/components/ui/Text';
import { formatCountdown, type Timer } from '@/app/domain/timer';
import { useRemainingSeconds } from '@/app/hooks/useRemainingSeconds';

export function Countdown({ timer }: { timer: Timer }) {
  const seconds = useRemainingSeconds(timer);
  return (
    <Text role="timer" variant="title" tone="secondary">
      {formatCountdown(seconds)}
    </Text>
  );
}
