import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QualityPicker } from '@/app/components/sleep/QualityPicker';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { Stepper } from '@/app/components/ui/Stepper';
import { Text } from '@/app/components/ui/Text';
import { TextField } from '@/app/components/ui/TextField';
import { useDateTimePicker } from '@/app/components/ui/useDateTimePicker';
import { ValueRow } from '@/app/components/ui/ValueRow';
import type { ScreenProps } from '@/app/constants/routes';
import { colors } from '@/app/constants/theme';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import {
  createNightFormSchema,
  MAX_WAKING_COUNT,
  type NightFormValues,
} from '@/app/domain/nightForm';
import { getLastNight, getTotalSleepMinutes, resolveNight } from '@/app/domain/nights';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNow } from '@/app/hooks/useNow';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

const TIME_FIELDS = [
  { name: 'bedtime', icon: 'bed', color: colors.accent5 },
  { name: 'onset', icon: 'sleep', color: colors.accent2 },
  { name: 'wake', icon: 'weather-sunset-up', color: colors.primary },
] as const;

const EDIT_OPTIONS = { shouldDirty: true };

export function NightFormScreen({ route }: ScreenProps<'NightForm'>) {
  const { t } = useTranslation();
  const now = useNow();
  const { child } = useSelectedChild();
  const { formatClockTime, formatDuration, formatWeekdayDate } = useFormatters();
  const { describeFieldError } = useErrorMessages();
  const { openTimePicker, pickerSheet } = useDateTimePicker();
  const saveEntry = useSaveRecord('sleepEntry');
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createNightFormSchema(child.id, now)),
    defaultValues: {
      night: route.params.night ?? getLastNight(now),
      bedtime: child.targetBedtime,
      onset: '',
      wake: '06:30',
      wakings: 0,
      quality: 0,
      note: '',
    },
  });
  const values = useWatch({ control }) as NightFormValues;
  const discardPrompt = useDiscardPrompt(formState.isDirty, saveEntry.isSuccess);
  const resolution = values.onset ? resolveNight(values, now) : null;
  const editOptions = { ...EDIT_OPTIONS, shouldValidate: formState.isSubmitted };

  return (
    <Screen
      header={
        <Header
          dismissal="close"
          title={t('sleep.form.title', { date: formatWeekdayDate(values.night) })}
        />
      }
      footer={
        <Button
          label={t('sleep.form.save')}
          onPress={handleSubmit((entry) => saveEntry.mutate(entry))}
        />
      }
    >
      {resolution?.isValid && (
        <Text variant="figure" tone="primary" className="text-center">
          {formatDuration(getTotalSleepMinutes(resolution.instants))}
        </Text>
      )}
      <Card className="gap-2 p-3">
        {TIME_FIELDS.map(({ name, icon, color }) => (
          <ValueRow
            key={name}
            icon={icon}
            color={color}
            label={t(`sleep.form.${name}`)}
            value={values[name] && formatClockTime(values[name])}
            error={describeFieldError(formState.errors[name]?.message)}
            onPress={() =>
              openTimePicker({
                label: t(`sleep.form.${name}`),
                value: values[name] || values.bedtime,
                onChange: (time) => setValue(name, time, editOptions),
              })
            }
          />
        ))}
      </Card>
      <Card className="py-3">
        <Stepper
          label={t('sleep.form.wakings')}
          value={values.wakings}
          min={0}
          max={MAX_WAKING_COUNT}
          onChange={(wakings) => setValue('wakings', wakings, editOptions)}
        />
      </Card>
      <Card>
        <Text variant="label">{t('sleep.form.quality')}</Text>
        <View className="gap-2">
          <QualityPicker
            value={values.quality}
            onChange={(quality) => setValue('quality', quality, editOptions)}
          />
          <ErrorText message={describeFieldError(formState.errors.quality?.message)} />
        </View>
      </Card>
      <Card>
        <TextField control={control} name="note" label={t('sleep.form.note')} multiline />
      </Card>
      {pickerSheet}
      <DiscardSheet prompt={discardPrompt} />
    </Screen>
  );
}
