import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/ui/Card';
import { createResolver } from '@/app/components/ui/createResolver';
import { IconPicker } from '@/app/components/ui/IconPicker';
import { Stepper } from '@/app/components/ui/Stepper';
import { TextField } from '@/app/components/ui/TextField';
import { TASK_SUGGESTIONS } from '@/app/constants/starSuggestions';
import type { StarTask } from '@/app/domain/records';
import { MAX_TASK_STARS, starTaskFormSchema } from '@/app/domain/stars';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

import { PlanItemFormFrame } from './PlanItemFormFrame';
import { SuggestionChips } from './SuggestionChips';

export function StarTaskForm({ childId, task }: { childId: string; task?: StarTask }) {
  const { t } = useTranslation();
  const saveTask = useSaveRecord('starTask');
  const [newId] = useState(() => randomUUID());
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: createResolver(starTaskFormSchema),
    defaultValues: {
      title: task?.title ?? '',
      icon: task?.icon ?? 'star',
      stars: task?.stars ?? 1,
    },
  });
  const currentTitle = useWatch({ control, name: 'title' });
  const { value: stars, onChange: setStars } = useController({ control, name: 'stars' }).field;
  const { value: icon, onChange: setIcon } = useController({ control, name: 'icon' }).field;

  return (
    <PlanItemFormFrame
      entity="starTask"
      item={task}
      isDirty={formState.isDirty}
      isSaved={saveTask.isSuccess}
      onSubmit={handleSubmit((values) =>
        saveTask.mutate({ id: task?.id ?? newId, childId, ...values }),
      )}
      suggestions={
        <SuggestionChips
          suggestions={TASK_SUGGESTIONS}
          currentTitle={currentTitle}
          onSelect={({ title, icon, starCount }) =>
            reset({ title, icon, stars: starCount }, { keepDefaultValues: true })
          }
        />
      }
    >
      <Card>
        <TextField control={control} name="title" label={t('stars.plan.titleField')} />
        <Stepper
          label={t('stars.task.stars')}
          value={stars}
          min={1}
          max={MAX_TASK_STARS}
          onChange={setStars}
        />
      </Card>
      <Card className="px-2">
        <IconPicker value={icon} onChange={setIcon} />
      </Card>
    </PlanItemFormFrame>
  );
}
