import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { TIME_FIELDS } from '@/app/components/sleep/nightAppearance';
import { Card } from '@/app/components/ui/Card';
import { useDateTimePicker } from '@/app/components/ui/useDateTimePicker';
import { ValueRow } from '@/app/components/ui/ValueRow';
import type { ClockTime } from '@/app/domain/records';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';
import { useFormatters } from '@/app/hooks/useFormatters';

import { LatencyChoices } from './LatencyChoices';

type TimeField = (typeof TIME_FIELDS)[number]['name'];

interface NightTimeFieldsProps {
  times: Record<TimeField, ClockTime>;
  errorCodes: Partial<Record<TimeField, string>>;
  onChange: (field: TimeField, time: ClockTime) => void;
}

export function NightTimeFields({ times, errorCodes, onChange }: NightTimeFieldsProps) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { describeFieldError } = useErrorMessages();
  const { openTimePicker, pickerSheet } = useDateTimePicker();

  const openPicker = (field: TimeField) =>
    openTimePicker({
      label: t(`sleep.form.${field}`),
      // At most one of bedtime and onset is empty, and its picker starts at the other.
      value: times[field] || times.bedtime || times.onset,
      onChange: (time) => onChange(field, time),
    });

  return (
    <Card className="gap-2 p-3">
      {TIME_FIELDS.map(({ name, icon, color }) => (
        <Fragment key={name}>
          <ValueRow
            icon={icon}
            color={color}
            label={t(`sleep.form.${name}`)}
            value={times[name] && formatClockTime(times[name])}
            error={describeFieldError(errorCodes[name])}
            onPress={() => openPicker(name)}
          />
          {name === 'onset' && times.bedtime !== '' && (
            <LatencyChoices
              bedtime={times.bedtime}
              onset={times.onset}
              onChangeOnset={(onset) => onChange('onset', onset)}
            />
          )}
        </Fragment>
      ))}
      {pickerSheet}
    </Card>
  );
}
