import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { TextField } from '@/app/components/ui/TextField';
import { layout } from '@/app/constants/theme';
import type { Routine } from '@/app/domain/records';
import { MAX_STEP_COUNT, routineFormSchema } from '@/app/domain/routines';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

import { AddStepSheet } from './AddStepSheet';
import { EditStepSheet } from './EditStepSheet';
import { StepRow } from './StepRow';
import { summarizeSteps } from './summarizeSteps';

export function RoutineForm({ childId, routine }: { childId: string; routine?: Routine }) {
  const { t } = useTranslation();
  const { describeFieldError } = useErrorMessages();
  const saveRoutine = useSaveRecord('routine');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routineFormSchema),
    defaultValues: {
      name: routine?.name ?? t('routines.defaultName'),
      steps: routine?.steps ?? [],
    },
  });
  const { value: steps, onChange: setSteps } = useController({ control, name: 'steps' }).field;
  const discardPrompt = useDiscardPrompt(formState.isDirty, saveRoutine.isSuccess);
  const [newRoutineId] = useState(randomUUID);
  const [isAddingStep, setIsAddingStep] = useState(false);
  const [editedStepId, setEditedStepId] = useState<string | null>(null);
  const editedStep = steps.find((step) => step.id === editedStepId);

  const submitForm = handleSubmit((values) => {
    const createdAt = new Date().toISOString();
    const base = routine ?? { id: newRoutineId, childId, isArchived: false, createdAt };
    saveRoutine.mutate({ ...base, ...values });
  });

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t(routine ? 'routines.editTitle' : 'routines.newTitle')} />}
      footer={<Button label={t('routines.save')} onPress={submitForm} />}
    >
      <ReorderableList
        data={steps}
        keyExtractor={(step) => step.id}
        shouldUpdateActiveItem
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: layout.gutter }}
        onReorder={({ from, to }) => setSteps(reorderItems(steps, from, to))}
        renderItem={({ item }) => <StepRow step={item} onPress={() => setEditedStepId(item.id)} />}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <Card>
              <TextField control={control} name="name" label={t('routines.name')} />
            </Card>
            <Text variant="overline" tone="secondary">
              {summarizeSteps(steps, t)}
            </Text>
            <ErrorText message={describeFieldError(formState.errors.steps?.message)} />
          </View>
        }
        ListFooterComponent={
          <Button
            variant="surface"
            icon="plus"
            label={t('routines.addStep')}
            isDisabled={steps.length >= MAX_STEP_COUNT}
            onPress={() => setIsAddingStep(true)}
          />
        }
      />
      {isAddingStep && (
        <AddStepSheet
          onAdd={(step) => setSteps([...steps, step])}
          onClose={() => setIsAddingStep(false)}
        />
      )}
      {editedStep && (
        <EditStepSheet
          step={editedStep}
          onChange={(next) => setSteps(steps.map((step) => (step === editedStep ? next : step)))}
          onRemove={() => setSteps(steps.filter((step) => step !== editedStep))}
          onClose={() => setEditedStepId(null)}
        />
      )}
      <DiscardSheet prompt={discardPrompt} />
    </Screen>
  );
}
