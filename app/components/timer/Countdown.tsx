import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/app/components/ui/Text';
import { formatCountdown, type Timer } from '@/app/domain/timer';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useRemainingSeconds } from '@/app/hooks/useRemainingSeconds';

interface CountdownProps extends ComponentProps<typeof Text> {
  timer: Timer;
}

/** The remaining time as text. At zero it turns gold, and the screen reader says so. */
export function Countdown({ timer, tone, ...text }: CountdownProps) {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(timer);
  useAnnouncement(seconds === 0 ? t('timer.finished') : undefined);
  return (
    <Text role="timer" tone={seconds === 0 ? 'primary' : tone} {...text}>
      {formatCountdown(seconds)}
    </Text>
  );
}
