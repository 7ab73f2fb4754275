import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { Stepper } from '@/app/components/ui/Stepper';
import { SwitchRow } from '@/app/components/ui/SwitchRow';
import type { RoutineStep } from '@/app/domain/records';
import { MAX_TIMER_MINUTES } from '@/app/domain/routines';

import { getStepAppearance } from './stepAppearance';

const DEFAULT_TIMER_MINUTES = 5;

interface EditStepSheetProps {
  step: RoutineStep;
  onChange: (step: RoutineStep) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function EditStepSheet({ step, onChange, onRemove, onClose }: EditStepSheetProps) {
  const { t } = useTranslation();
  const setTimerMinutes = (timerMinutes: number | null) => onChange({ ...step, timerMinutes });
  return (
    <Sheet
      title={getStepAppearance(step, t).title}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <Button variant="plainDanger" label={t('routines.removeStep')} onPress={onRemove} />
        </>
      }
    >
      <SwitchRow
        title={t('routines.timer')}
        value={step.timerMinutes !== null}
        onChange={(hasTimer) => setTimerMinutes(hasTimer ? DEFAULT_TIMER_MINUTES : null)}
      />
      {step.timerMinutes !== null && (
        <Stepper
          label={t('routines.timerMinutes')}
          value={step.timerMinutes}
          min={1}
          max={MAX_TIMER_MINUTES}
          onChange={setTimerMinutes}
        />
      )}
    </Sheet>
  );
}
