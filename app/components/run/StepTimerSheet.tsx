import { useTranslation } from 'react-i18next';

import { getStepAppearance } from '@/app/components/routines/stepAppearance';
import { TimerFace } from '@/app/components/timer/TimerFace';
import { useDiscSize } from '@/app/components/timer/useDiscSize';
import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { TapGuard } from '@/app/components/ui/TapGuard';
import type { RoutineStep } from '@/app/domain/records';
import type { Timer } from '@/app/domain/timer';

interface StepTimerSheetProps {
  step: RoutineStep;
  timer: Timer;
  onTogglePause: () => void;
  onDone: () => void;
  onClose: () => void;
}

/** The timer of one checklist step. It keeps running when the sheet closes. */
export function StepTimerSheet(props: StepTimerSheetProps) {
  const { step, timer, onTogglePause, onDone, onClose } = props;
  const { t } = useTranslation();
  const { title, color } = getStepAppearance(step, t);
  const discSize = useDiscSize(380);
  const isPaused = timer.status === 'paused';
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'timer.resume' : 'timer.pause')}
            onPress={onTogglePause}
          />
          <TapGuard>
            <Button icon="check-bold" label={t('common.done')} onPress={onDone} />
          </TapGuard>
        </>
      }
    >
      <TimerFace timer={timer} color={color} size={discSize} />
    </Sheet>
  );
}
