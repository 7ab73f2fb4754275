import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/ui/Card';
import { createResolver } from '@/app/components/ui/createResolver';
import { IconPicker } from '@/app/components/ui/IconPicker';
import { TextField } from '@/app/components/ui/TextField';
import { REWARD_SUGGESTIONS } from '@/app/constants/starSuggestions';
import type { Reward } from '@/app/domain/records';
import { rewardFormSchema } from '@/app/domain/stars';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

import { PlanItemFormFrame } from './PlanItemFormFrame';
import { SuggestionChips } from './SuggestionChips';

const DEFAULT_COST = 10;

export function RewardForm({ childId, reward }: { childId: string; reward?: Reward }) {
  const { t } = useTranslation();
  const saveReward = useSaveRecord('reward');
  const [newId] = useState(() => randomUUID());
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: createResolver(rewardFormSchema),
    defaultValues: {
      title: reward?.title ?? '',
      icon: reward?.icon ?? 'gift',
      cost: String(reward?.cost ?? DEFAULT_COST),
    },
  });
  const currentTitle = useWatch({ control, name: 'title' });
  const { value: icon, onChange: setIcon } = useController({ control, name: 'icon' }).field;

  return (
    <PlanItemFormFrame
      entity="reward"
      item={reward}
      isDirty={formState.isDirty}
      isSaved={saveReward.isSuccess}
      onSubmit={handleSubmit((values) =>
        saveReward.mutate({ id: reward?.id ?? newId, childId, ...values }),
      )}
      suggestions={
        <SuggestionChips
          suggestions={REWARD_SUGGESTIONS}
          currentTitle={currentTitle}
          onSelect={({ title, icon, starCount }) =>
            reset({ title, icon, cost: String(starCount) }, { keepDefaultValues: true })
          }
        />
      }
    >
      <Card>
        <TextField control={control} name="title" label={t('stars.plan.titleField')} />
        <TextField
          control={control}
          name="cost"
          label={t('stars.reward.cost')}
          hint={t('stars.reward.costHint')}
          keyboardType="number-pad"
        />
      </Card>
      <Card className="px-2">
        <IconPicker value={icon} onChange={setIcon} />
      </Card>
    </PlanItemFormFrame>
  );
}
