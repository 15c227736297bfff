import { maxSpeechInputLength, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { LANGUAGE_TAGS } from '@/domain/text/language';

import type { SpeechService } from '../services';

/** Android refuses longer utterances, so long texts are queued in parts, split between words. */
function splitIntoUtterances(text: string): string[] {
  const maxLength = Math.min(maxSpeechInputLength, 3000) - 1;
  return text.match(new RegExp(`[^]{1,${maxLength}}(?:\\s|$)|[^]{${maxLength}}`, 'g')) ?? [''];
}

export const deviceSpeech: SpeechService = {
  speakText: (text, language) =>
    new Promise((resolve, reject) => {
      splitIntoUtterances(text).forEach((utterance, index, utterances) =>
        speak(utterance, {
          // Android does not parse a region, and would fall back to the phone's default voice.
          language: Platform.OS === 'android' ? language : LANGUAGE_TAGS[language],
          // iOS mutes the app's own audio session with the silent switch.
          useApplicationAudioSession: false,
          onDone: index === utterances.length - 1 ? () => resolve() : undefined,
          onStopped: () => resolve(),
          onError: reject,
        }),
      );
    }),
  stopSpeaking: () => void stop(),
};
