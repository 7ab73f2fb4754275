import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { createResolver } from '@/app/components/ui/createResolver';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Header } from '@/app/components/ui/Header';
import { IconButton } from '@/app/components/ui/IconButton';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { TextField } from '@/app/components/ui/TextField';
import type { Routine } from '@/app/domain/records';
import { routineFormSchema, type RoutineFormValues } from '@/app/domain/routines';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

import { StepList } from './StepList';
import { summarizeSteps } from './summarizeSteps';

interface RoutineFormProps {
  childId: string;
  /** Undefined for a new routine, and after sync has deleted the edited one. */
  routine?: Routine;
  isDeleted: boolean;
}

export function RoutineForm({ childId, routine, isDeleted }: RoutineFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requirePro } = useEntitlement();
  const { describeFieldError } = useErrorMessages();
  const saveAndClose = useSaveRecord('routine');
  const saveAndStay = useSaveRecord('routine');
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: createResolver(routineFormSchema),
    defaultValues: {
      name: routine?.name ?? t('routines.defaultName'),
      steps: routine?.steps ?? [],
    },
  });
  const { value: steps, onChange: setSteps } = useController({ control, name: 'steps' }).field;
  const discardPrompt = useDiscardPrompt(formState.isDirty, saveAndClose.isSuccess);
  const [newRoutineId] = useState(() => randomUUID());
  const [isConfirmingPrint, setIsConfirmingPrint] = useState(false);
  const routineId = routine?.id ?? newRoutineId;

  const buildDraft = (values: RoutineFormValues) => ({
    ...(routine ?? { childId, isArchived: false, createdAt: new Date().toISOString() }),
    ...values,
    id: routineId,
  });
  const submitForm = handleSubmit((values) => saveAndClose.mutate(buildDraft(values)));

  const openBoard = () => navigation.navigate('Board', { routineId });
  const requestBoard = () => (formState.isDirty ? setIsConfirmingPrint(true) : openBoard());
  const saveAndOpenBoard = handleSubmit((values) =>
    saveAndStay.mutate(buildDraft(values), {
      onSuccess: () => {
        reset(values);
        openBoard();
      },
    }),
  );

  const printButton = routine && (
    <IconButton
      icon="printer-outline"
      label={t('routines.printBoard')}
      onPress={() => requirePro(requestBoard)}
    />
  );

  const listHeader = (
    <View className="gap-3 pb-2">
      {isDeleted && <Banner icon="information" message={t('routines.deletedElsewhere')} />}
      <Card className="p-3.5">
        <TextField control={control} name="name" label={t('routines.name')} returnKeyType="done" />
      </Card>
      {steps.length > 0 ? (
        <Text variant="overline" tone="secondary">
          {summarizeSteps(steps, t)}
        </Text>
      ) : (
        <Banner icon="lightbulb-on" message={t('routines.noStepsHint')} />
      )}
      <ErrorText message={describeFieldError(formState.errors.steps?.message)} />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t(routine ? 'routines.editTitle' : 'routines.newTitle')}
          trailing={printButton}
        />
      }
      footer={<Button label={t('routines.save')} onPress={submitForm} />}
    >
      <StepList steps={steps} header={listHeader} onChange={setSteps} />
      {isConfirmingPrint && (
        <ConfirmSheet
          title={t('routines.saveBeforePrint.title')}
          message={t('routines.saveBeforePrint.message')}
          confirmLabel={t('routines.saveBeforePrint.confirm')}
          onConfirm={() => {
            setIsConfirmingPrint(false);
            void saveAndOpenBoard();
          }}
          onCancel={() => setIsConfirmingPrint(false)}
        />
      )}
      <DiscardSheet prompt={discardPrompt} />
    </Screen>
  );
}
