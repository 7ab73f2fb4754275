import { colors, fonts } from '@/app/constants/theme';
import { combineDateAndTime, toClockTime, toIsoDate } from '@/app/domain/time';
import type { DateTimePicker, PickerOptions } from '@/app/services/dateTimePicker';

const INPUT_STYLE = {
  padding: 16,
  border: 0,
  borderRadius: 14,
  background: colors.surfaceInset,
  color: colors.textPrimary,
  colorScheme: 'dark',
  fontFamily: fonts.strong,
  fontSize: 24,
};

function BrowserPicker({ mode, label, value, onChange }: PickerOptions) {
  const parseInput = (text: string) =>
    mode === 'date'
      ? combineDateAndTime(text, '12:00')
      : combineDateAndTime(toIsoDate(value), text);
  return (
    <input
      type={mode}
      aria-label={label}
      style={INPUT_STYLE}
      defaultValue={mode === 'date' ? toIsoDate(value) : toClockTime(value)}
      onChange={({ target }) => target.value && onChange(parseInput(target.value))}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Picker: BrowserPicker,
};
