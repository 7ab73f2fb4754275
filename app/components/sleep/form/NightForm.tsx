import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NightTotal } from '@/app/components/sleep/NightTotal';
import { useNightLabels } from '@/app/components/sleep/useNightLabels';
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
import { Stepper } from '@/app/components/ui/Stepper';
import { TextField } from '@/app/components/ui/TextField';
import { useDateTimePicker } from '@/app/components/ui/useDateTimePicker';
import {
  createNightFormSchema,
  MAX_WAKING_COUNT,
  type NightFormValues,
  resolveFormTimes,
} from '@/app/domain/nightForm';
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

import { NightTimeFields } from './NightTimeFields';
import { QualityField } from './QualityField';

export function NightForm({ child, initial }: { child: Child; initial: InitialNightForm }) {
  const { editedEntry } = initial;
  const { t } = useTranslation();
  const now = useNow();
  const { formatNight } = useNightLabels();
  const { openDatePicker, pickerSheet } = useDateTimePicker();
  const readNewNightValues = useNewNightReader(child);
  const saveEntry = useSaveSleepEntry();
  const schema = createNightFormSchema(child.id, editedEntry, now);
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
  const editOptions = { shouldDirty: true, shouldTouch: true, shouldValidate: isSubmitted };
  const date = formatNight(values.night);

  // The order of the times is checked on every change, because it spans several fields.
  const resolution = values.onset ? resolveFormTimes(values, editedEntry, now) : null;
  const timeErrorCodes =
    resolution?.isValid === false
      ? { [resolution.field]: resolution.error }
      : { onset: resolution ? undefined : errors.onset?.message };

  const changeNight = async (night: IsoDate) => {
    setValue('night', night, editOptions);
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
          {isSubmitted && !schema.safeParse(values).success && (
            <Card className="rounded-control p-2">
              <ErrorText message={t('sleep.form.incomplete')} />
            </Card>
          )}
          <Button label={t('sleep.form.save')} isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <NightTotal
        instants={resolution?.isValid ? resolution.instants : null}
        hint={
          resolution ? t('sleep.form.timesHint') : t('sleep.form.onsetHint', { name: child.name })
        }
      />
      {isAlreadyLogged && <Banner icon="information" message={t('sleep.form.alreadyLogged')} />}
      <NightTimeFields
        times={values}
        errorCodes={timeErrorCodes}
        onChange={(field, time) => setValue(field, time, editOptions)}
      />
      <Card className="py-3">
        <Stepper
          label={t('sleep.form.wakings')}
          value={values.wakings}
          min={0}
          max={MAX_WAKING_COUNT}
          onChange={(wakings) => setValue('wakings', wakings, editOptions)}
        />
      </Card>
      <QualityField
        value={values.quality}
        errorCode={errors.quality?.message}
        onChange={(quality) => setValue('quality', quality, editOptions)}
      />
      <Card>
        <TextField multiline control={control} name="note" label={t('sleep.form.note')} />
      </Card>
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
