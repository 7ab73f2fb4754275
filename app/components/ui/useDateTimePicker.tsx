import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/app/context/ServicesContext';
import type { ClockTime, IsoDate } from '@/app/domain/records';
import { combineDateAndTime, toClockTime, toIsoDate } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';
import type { PickerOptions } from '@/app/services/dateTimePicker';

import { Button } from './Button';
import { Sheet } from './Sheet';

/** A date without a clock change in any time zone, so that every clock time exists on it. */
const REFERENCE_DATE = '2001-01-17';

interface PickerRequest<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface DateTimePickerControls {
  openTimePicker: (request: PickerRequest<ClockTime>) => void;
  openDatePicker: (request: PickerRequest<IsoDate> & { min?: IsoDate; max: IsoDate }) => void;
  /** Must be rendered by the caller. */
  pickerSheet: ReactNode;
}

interface PickerSheetProps {
  Picker: ComponentType<PickerOptions>;
  options: PickerOptions;
  onClose: () => void;
}

/** Keeps a draft until Done. */
function PickerSheet({ Picker, options, onClose }: PickerSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(options.value);
  const confirmDraft = () => {
    options.onChange(draft);
    onClose();
  };
  return (
    <Sheet
      title={options.label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmDraft} />}
    >
      <Picker {...options} value={draft} onChange={setDraft} />
    </Sheet>
  );
}

export function useDateTimePicker(): DateTimePickerControls {
  const { dateTimePicker } = useServices();
  const { uses24HourClock } = useFormatters();
  const [options, setOptions] = useState<PickerOptions | null>(null);

  const openPicker = (request: Omit<PickerOptions, 'uses24HourClock'>) => {
    Keyboard.dismiss();
    const showPicker =
      dateTimePicker.presentation === 'dialog' ? dateTimePicker.openDialog : setOptions;
    showPicker({ ...request, uses24HourClock });
  };

  return {
    openTimePicker: ({ label, value, onChange }) =>
      openPicker({
        mode: 'time',
        label,
        value: combineDateAndTime(REFERENCE_DATE, value),
        onChange: (date) => onChange(toClockTime(date)),
      }),
    openDatePicker: ({ label, value, min, max, onChange }) =>
      openPicker({
        mode: 'date',
        label,
        value: combineDateAndTime(value, '12:00'),
        minimumDate: min ? combineDateAndTime(min, '00:00') : undefined,
        maximumDate: combineDateAndTime(max, '23:59'),
        onChange: (date) => onChange(toIsoDate(date)),
      }),
    pickerSheet: options && dateTimePicker.presentation === 'inline' && (
      <PickerSheet
        Picker={dateTimePicker.Picker}
        options={options}
        onClose={() => setOptions(null)}
      />
    ),
  };
}
