import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Language } from '@/domain/text/language';

import { useServices } from '../useRuntime';

/** Speech stops when the screen loses focus. */
export function useSpeech() {
  const { speech } = useServices();
  const [isSpeaking, setIsSpeaking] = useState(false);
  useFocusEffect(useCallback(() => () => speech.stopSpeaking(), [speech]));

  async function toggleSpeech({ text, language }: { text: string; language: Language }) {
    // Also ends a reading that another button started, which would otherwise be queued ahead.
    speech.stopSpeaking();
    if (isSpeaking) return;
    setIsSpeaking(true);
    await speech.speakText(text, language).finally(() => setIsSpeaking(false));
  }

  return { isSpeaking, toggleSpeech };
}
