import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/ui/Card';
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

export function ChildFields({ control }: { control: Control<ChildFormValues> }) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatClockTime, formatDate } = useFormatters();
  const { describeFieldError } = useErrorMessages();
  const { openDatePicker, openTimePicker, pickerSheet } = useDateTimePicker();
  const birthDate = useController({ control, name: 'birthDate' });
  const bedtime = useController({ control, name: 'targetBedtime' });

  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label={t('children.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ValueRow
        icon="cake-variant"
        color={colors.accent4}
        label={t('children.birthDate')}
        value={birthDate.field.value && formatDate(birthDate.field.value)}
        error={describeFieldError(birthDate.fieldState.error?.message)}
        onPress={() =>
          openDatePicker({
            label: t('children.birthDate'),
            value: birthDate.field.value || shiftIsoDate(toIsoDate(now), -SUGGESTED_AGE_DAYS),
            min: getEarliestBirthDate(now),
            max: toIsoDate(now),
            onChange: birthDate.field.onChange,
          })
        }
      />
      <ValueRow
        icon="weather-night"
        color={colors.accent2}
        label={t('children.targetBedtime')}
        value={formatClockTime(bedtime.field.value)}
        onPress={() =>
          openTimePicker({
            label: t('children.targetBedtime'),
            value: bedtime.field.value,
            onChange: bedtime.field.onChange,
          })
        }
      />
      {pickerSheet}
    </Card>
  );
}
