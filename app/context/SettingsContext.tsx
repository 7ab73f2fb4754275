import AsyncStorage from '@react-native-async-storage/async-storage';
import { type PropsWithChildren, useCallback, useEffect, useMemo, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useRethrow } from './useRethrow';

/** A small value that stays on this device. Declare each one once, beside the hook that uses it. */
export interface Setting<T> {
  key: string;
  defaultValue: T;
  /** An `account` setting, the default, is removed at sign-out. */
  scope?: 'account' | 'device';
}

interface Settings {
  /** By storage key. */
  values: Record<string, unknown>;
  setValue: (storageKey: string, value: unknown) => void;
  clearAccountSettings: () => Promise<void>;
}

const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

const KEY_PREFIXES = { account: 'setting.', device: 'deviceSetting.' };

const isAccountKey = (storageKey: string) => storageKey.startsWith(KEY_PREFIXES.account);
const isDeviceKey = (storageKey: string) => storageKey.startsWith(KEY_PREFIXES.device);

async function loadValues(): Promise<Settings['values']> {
  const allKeys = await AsyncStorage.getAllKeys();
  const keys = allKeys.filter((key) => isAccountKey(key) || isDeviceKey(key));
  const entries = await AsyncStorage.multiGet(keys);
  return Object.fromEntries(entries.map(([key, value]) => [key, JSON.parse(value ?? 'null')]));
}

export function SettingsProvider({ children }: PropsWithChildren) {
  const [values, setValues] = useState<Settings['values']>();
  const rethrow = useRethrow();

  useEffect(() => {
    loadValues().then(setValues, rethrow);
  }, [rethrow]);

  const setValue = useCallback((storageKey: string, value: unknown) => {
    setValues((current) => ({ ...current, [storageKey]: value }));
    void AsyncStorage.setItem(storageKey, JSON.stringify(value));
  }, []);

  const clearAccountSettings = useCallback(async () => {
    setValues((current = {}) =>
      Object.fromEntries(Object.entries(current).filter(([key]) => isDeviceKey(key))),
    );
    const accountKeys = (await AsyncStorage.getAllKeys()).filter(isAccountKey);
    // Android's `multiRemove` rejects an empty array.
    if (accountKeys.length > 0) await AsyncStorage.multiRemove(accountKeys);
  }, []);

  const settings = useMemo(
    () => values && { values, setValue, clearAccountSettings },
    [values, setValue, clearAccountSettings],
  );
  return settings ? <SettingsContext value={settings}>{children}</SettingsContext> : null;
}

export function useSetting<T>(setting: Setting<T>): [T, (value: T) => void] {
  const { values, setValue } = useSettings();
  const storageKey = KEY_PREFIXES[setting.scope ?? 'account'] + setting.key;
  const setSetting = useCallback((value: T) => setValue(storageKey, value), [storageKey, setValue]);
  return [(values[storageKey] as T | null | undefined) ?? setting.defaultValue, setSetting];
}

export function useClearAccountSettings(): () => Promise<void> {
  return useSettings().clearAccountSettings;
}
