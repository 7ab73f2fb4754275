import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/app/context/ServicesContext';

import { useIsMuted, useIsSpeechEnabled } from './useSoundSettings';

/** Speaks `text` with the device's voice when it appears, if speech is on and sound is not muted. */
export function useSpokenText(text: string): void {
  const { cues } = useServices();
  const { language } = useTranslation().i18n;
  const [isMuted] = useIsMuted();
  const [isSpeechEnabled] = useIsSpeechEnabled();
  const shouldSpeak = isSpeechEnabled && !isMuted;

  useEffect(() => {
    if (!shouldSpeak) return;
    void cues.speakText(text, language);
    return () => void cues.stopSpeech();
  }, [cues, text, language, shouldSpeak]);
}
