import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import chimeAssetId from '@/assets/chime.wav';

/** The sounds and the vibration of a routine or a timer. */
export interface Cues {
  playChime: () => Promise<void>;
  vibrate: () => Promise<void>;
  /** `language` is a bare code such as `de`, because Android does not parse a region. */
  speakText: (text: string, language: string) => Promise<void>;
  stopSpeech: () => Promise<void>;
}

/** Created on first use, and kept for the life of the app. */
let chimePlayer: AudioPlayer | undefined;

/** Phones are often on silent at bedtime, and a lullaby from another app must keep playing. */
function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

export const nativeCues: Cues = {
  async playChime() {
    await configureAudioSession();
    if (chimePlayer) await chimePlayer.seekTo(0);
    chimePlayer ??= createAudioPlayer(chimeAssetId);
    chimePlayer.play();
  },
  vibrate: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  async speakText(text, language) {
    await configureAudioSession();
    Speech.speak(text, { language, rate: 0.9 });
  },
  stopSpeech: Speech.stop,
};
