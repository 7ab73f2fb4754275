import { useLocales } from 'expo-localization';

import { type Setting, useSetting } from '@/app/context/SettingsContext';
import { getDeviceLanguage } from '@/app/i18n/i18n';
import type { Language } from '@/app/i18n/resources';

export type LanguagePreference = Language | 'device';

const LANGUAGE_PREFERENCE: Setting<LanguagePreference> = {
  key: 'language',
  defaultValue: 'device',
  scope: 'device',
};

export function useLanguage() {
  const [preference, setPreference] = useSetting(LANGUAGE_PREFERENCE);
  const deviceLanguage = getDeviceLanguage(useLocales());
  const language = preference === 'device' ? deviceLanguage : preference;
  return { language, preference, setPreference };
}
