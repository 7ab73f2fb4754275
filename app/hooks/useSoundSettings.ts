import { type Setting, useSetting } from '@/app/context/SettingsContext';

const IS_MUTED: Setting<boolean> = { key: 'isMuted', defaultValue: false };
const IS_SPEECH_ENABLED: Setting<boolean> = { key: 'isSpeechEnabled', defaultValue: false };

/** Silences the chime and the speech of every run and timer. The vibration stays. */
export function useIsMuted() {
  return useSetting(IS_MUTED);
}

export function useIsSpeechEnabled() {
  return useSetting(IS_SPEECH_ENABLED);
}
