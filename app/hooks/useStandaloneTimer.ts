import { type Setting, useSetting } from '@/app/context/SettingsContext';
import type { Timer } from '@/app/domain/timer';

const STANDALONE_TIMER: Setting<Timer | null> = { key: 'standaloneTimer', defaultValue: null };

/** The timer outside a routine. It stays `running` at zero, until it is reset. */
export function useStandaloneTimer() {
  return useSetting(STANDALONE_TIMER);
}
