import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChildFields } from '@/app/components/children/ChildFields';
import { Button } from '@/app/components/ui/Button';
import { Intro } from '@/app/components/ui/Intro';
import { Screen } from '@/app/components/ui/Screen';
import { createChildFormSchema } from '@/app/domain/children';
import { useNow } from '@/app/hooks/useNow';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const saveChild = useSaveRecord('child');
  const [id] = useState(randomUUID);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createChildFormSchema(now)),
    defaultValues: { name: '', birthDate: '', targetBedtime: '19:30' },
  });

  const submitForm = handleSubmit((values) =>
    saveChild.mutate({
      ...values,
      id,
      planGoalBedtime: null,
      planStepStartedOn: null,
      createdAt: new Date().toISOString(),
    }),
  );

  return (
    <Screen footer={<Button label={t('children.onboarding.submit')} onPress={submitForm} />}>
      <Intro title={t('children.onboarding.title')} message={t('children.onboarding.message')} />
      <ChildFields control={control} />
    </Screen>
  );
}
