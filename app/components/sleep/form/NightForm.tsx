import { useCallback, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNightLabels } from '@/app/components/sleep/useNightLabels';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { createResolver } from '@/app/components/ui/createResolver';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Header } from '@/app/components/ui/Header';
import { IconButton } from '@/app/components/ui/IconButton';
import { Screen } from '@/app/components/ui/Screen';
import { useDateTimePicker } from '@/app/components/ui/useDateTimePicker';
import { createNightFormSchema, type NightFormValues } from '@/app/domain/nightForm';
import { getLastNight } from '@/app/domain/nights';
import type { Child, IsoDate } from '@/app/domain/records';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import {
  type InitialNightForm,
  useNewNightReader,
  useSaveSleepEntry,
} from '@/app/hooks/useNightForm';
import { useNow } from '@/app/hooks/useNow';
import { useLoggedNight } from '@/app/hooks/useSleepEntries';

import { NightFields } from './NightFields';

export function NightForm({ child, initial }: { child: Child; initial: InitialNightForm }) {
  const { editedEntry } = initial;
  const { t } = useTranslation();
  const now = useNow();
  const { formatNight } = useNightLabels();
  const { openDatePicker, pickerSheet } = useDateTimePicker();
  const readNewNightValues = useNewNightReader(child);
  const saveEntry = useSaveSleepEntry();
  const schema = useMemo(
    () => createNightFormSchema(child.id, editedEntry, now),
    [child.id, editedEntry, now],
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: createResolver(schema),
    defaultValues: initial.values,
  });
  const { errors, touchedFields, isDirty, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control }) as NightFormValues;
  const isSaved = saveEntry.data === 'saved';
  const isSaving = isSubmitting || saveEntry.isPending || isSaved;
  const discardPrompt = useDiscardPrompt(isDirty, isSaved);
  const storedEntry = useLoggedNight(child.id, values.night);
  const isAlreadyLogged = Boolean(storedEntry) && values.night !== editedEntry?.night && !isSaving;
  const date = formatNight(values.night);
  const hasFailedSubmit = isSubmitted && !formState.isSubmitSuccessful;

  const changeField = useCallback(
    (name: keyof NightFormValues, value: string | number) =>
      setValue(name, value, {
        shouldDirty: true,
        shouldTouch: true,
        shouldValidate: hasFailedSubmit,
      }),
    [setValue, hasFailedSubmit],
  );

  const changeNight = async (night: IsoDate) => {
    changeField('night', night);
    if (editedEntry || values.onset) return;
    const { bedtime, wake } = await readNewNightValues(night);
    if (!touchedFields.bedtime) setValue('bedtime', bedtime);
    if (!touchedFields.wake) setValue('wake', wake);
  };

  const openNightPicker = () =>
    openDatePicker({
      label: t('sleep.form.changeNight'),
      value: values.night,
      max: getLastNight(now),
      onChange: changeNight,
    });

  const submitForm = handleSubmit((entry) =>
    saveEntry.mutate({ entry, editedEntryId: editedEntry?.id ?? null, canReplace: false }),
  );

  return (
    <Screen
      header={
        <Header
          dismissal="close"
          title={t('sleep.form.title', { date })}
          trailing={
            <IconButton
              icon="calendar"
              label={t('sleep.form.changeNight')}
              onPress={openNightPicker}
            />
          }
        />
      }
      footer={
        <>
          {hasFailedSubmit && !schema.safeParse(values).success && (
            <Card className="rounded-control p-2">
              <ErrorText message={t('sleep.form.incomplete')} />
            </Card>
          )}
          <Button label={t('sleep.form.save')} isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <NightFields
        control={control}
        values={values}
        childName={child.name}
        editedEntry={editedEntry}
        isAlreadyLogged={isAlreadyLogged}
        onsetErrorCode={errors.onset?.message}
        qualityErrorCode={errors.quality?.message}
        onChange={changeField}
      />
      {pickerSheet}
      {saveEntry.data === 'conflict' && (
        <ConfirmSheet
          title={t('sleep.replace.title')}
          message={t('sleep.replace.message', { date })}
          confirmLabel={t('sleep.replace.confirm')}
          onConfirm={() => saveEntry.mutate({ ...saveEntry.variables, canReplace: true })}
          onCancel={saveEntry.reset}
        />
      )}
      <DiscardSheet prompt={discardPrompt} />
    </Screen>
  );
}
