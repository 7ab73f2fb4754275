import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/app/components/ui/TextField';
import { useDateTimePicker } from '@/app/components/ui/useDateTimePicker';
import { ValueRow } from '@/app/components/ui/ValueRow';
import { colors } from '@/app/constants/theme';
import { type ChildFormValues, getEarliestBirthDate } from '@/app/domain/children';
import { shiftIsoDate, toIsoDate } from '@/app/domain/time';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNow } from '@/app/hooks/useNow';

/** The date picker opens at a typical age. */
const SUGGESTED_AGE_DAYS = 3 * 365;

/** Digits only, so that the date fits beside its label on a narrow phone. */
const DATE_FORMAT = { day: '2-digit', month: '2-digit', year: 'numeric' } as const;

interface ChildFieldProps {
  control: Control<ChildFormValues>;
}

export function NameField({ control, onSubmit }: ChildFieldProps & { onSubmit?: () => void }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="name"
      label={t('children.name')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}

export function BirthDateField({ control }: ChildFieldProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDateWith } = useFormatters();
  const { describeFieldError } = useErrorMessages();
  const { openDatePicker, pickerSheet } = useDateTimePicker();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const label = t('children.birthDate');
  return (
    <>
      <ValueRow
        icon="cake-variant"
        color={colors.accent4}
        label={label}
        value={field.value && formatDateWith(field.value, DATE_FORMAT)}
        error={describeFieldError(fieldState.error?.message)}
        onPress={() =>
          openDatePicker({
            label,
            value: field.value || shiftIsoDate(toIsoDate(now), -SUGGESTED_AGE_DAYS),
            min: getEarliestBirthDate(now),
            max: toIsoDate(now),
            onChange: field.onChange,
          })
        }
      />
      {pickerSheet}
    </>
  );
}

export function BedtimeField({ control }: ChildFieldProps) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { openTimePicker, pickerSheet } = useDateTimePicker();
  const { value, onChange } = useController({ control, name: 'targetBedtime' }).field;
  const label = t('children.targetBedtime');
  return (
    <>
      <ValueRow
        icon="weather-night"
        color={colors.accent2}
        label={label}
        value={formatClockTime(value)}
        onPress={() => openTimePicker({ label, value, onChange })}
      />
      {pickerSheet}
    </>
  );
}
