import { type PropsWithChildren, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DurationPicker } from '@/app/components/timer/DurationPicker';
import { Button } from '@/app/components/ui/Button';
import { createResolver } from '@/app/components/ui/createResolver';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { IconPicker } from '@/app/components/ui/IconPicker';
import { Sheet } from '@/app/components/ui/Sheet';
import { SwitchRow } from '@/app/components/ui/SwitchRow';
import { TextField } from '@/app/components/ui/TextField';
import type { RoutineStep } from '@/app/domain/records';
import { stepFormSchema } from '@/app/domain/routines';

const DEFAULT_TIMER_MINUTES = 5;

interface StepSheetProps extends PropsWithChildren {
  title: string;
  step: RoutineStep;
  /** False for a catalog step, and for a custom step without Pro: only the timer can change. */
  canCustomize: boolean;
  onSubmit: (step: RoutineStep) => void;
  onClose: () => void;
}

/** Keeps a draft of `step` until Done. `children` are further actions below the timer. */
export function StepSheet(props: StepSheetProps) {
  const { title, step, canCustomize, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(stepFormSchema),
    defaultValues: { title: step.title, icon: step.icon, timerMinutes: step.timerMinutes },
  });
  const icon = useController({ control, name: 'icon' }).field;
  const timerMinutes = useController({ control, name: 'timerMinutes' }).field;
  const [isDiscarding, setIsDiscarding] = useState(false);

  const submitForm = handleSubmit((values) => {
    onSubmit({ ...step, ...values });
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={formState.isDirty ? () => setIsDiscarding(true) : onClose}
      footer={<Button label={t('common.done')} onPress={submitForm} />}
    >
      <View className="gap-4">
        {canCustomize && (
          <TextField
            control={control}
            name="title"
            label={t('routines.stepTitle')}
            placeholder={t('routines.stepTitleExample')}
            returnKeyType="done"
          />
        )}
        <SwitchRow
          title={t('timer.title')}
          value={timerMinutes.value !== null}
          onChange={(hasTimer) => timerMinutes.onChange(hasTimer ? DEFAULT_TIMER_MINUTES : null)}
        />
        {timerMinutes.value !== null && (
          <DurationPicker minutes={timerMinutes.value} onChange={timerMinutes.onChange} />
        )}
        {children}
        {canCustomize && <IconPicker value={icon.value} onChange={icon.onChange} />}
      </View>
      <DiscardSheet
        prompt={{
          isOpen: isDiscarding,
          onConfirm: onClose,
          onCancel: () => setIsDiscarding(false),
        }}
      />
    </Sheet>
  );
}
