import AsyncStorage from '@react-native-async-storage/async-storage';
import { type PropsWithChildren, useCallback, useEffect, useMemo, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';

/** A small value that stays on this device. Declare each one once, beside the hook that uses it. */
export interface Setting<T> {
  key: string;
  defaultValue: T;
}

interface Settings {
  values: Record<string, unknown>;
  setValue: (key: string, value: unknown) => void;
}

const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

const KEY_PREFIX = 'setting.';

async function loadValues(): Promise<Settings['values']> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  return Object.fromEntries(
    entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), JSON.parse(value ?? 'null')]),
  );
}

export function SettingsProvider({ children }: PropsWithChildren) {
  const [values, setValues] = useState<Settings['values']>();

  useEffect(() => {
    void loadValues().then(setValues);
  }, []);

  const setValue = useCallback((key: string, value: unknown) => {
    setValues((current) => ({ ...current, [key]: value }));
    void AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
  }, []);

  const settings = useMemo(() => values && { values, setValue }, [values, setValue]);
  return settings ? <SettingsContext value={settings}>{children}</SettingsContext> : null;
}

export function useSetting<T>({ key, defaultValue }: Setting<T>): [T, (value: T) => void] {
  const { values, setValue } = useSettings();
  const setSetting = useCallback((value: T) => setValue(key, value), [key, setValue]);
  return [(values[key] as T | null | undefined) ?? defaultValue, setSetting];
}
