import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

export interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  label: string;
  uses24HourClock: boolean;
  onChange: (value: Date) => void;
}

/** iOS embeds its picker in the app's own sheet; Android opens a system dialog. */
export type DateTimePicker =
  | { presentation: 'inline'; Picker: ComponentType<PickerOptions> }
  | { presentation: 'dialog'; openDialog: (options: PickerOptions) => void };

function IosPicker({ label, onChange, uses24HourClock, ...options }: PickerOptions) {
  return (
    <NativePicker
      {...options}
      aria-label={label}
      display="spinner"
      themeVariant="dark"
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

function openAndroidDialog({ label, onChange, uses24HourClock, ...options }: PickerOptions): void {
  DateTimePickerAndroid.open({
    ...options,
    is24Hour: uses24HourClock,
    onValueChange: (_event, value) => onChange(value),
  });
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', Picker: IosPicker };
