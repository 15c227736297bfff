import { LANGUAGE_TAGS } from '@/domain/text/language';
import type { ScreenReaderService, SpeechService } from '@/services/services';

export const browserSpeech: SpeechService = {
  speakText: (text, language) =>
    new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = LANGUAGE_TAGS[language];
      utterance.onend = utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    }),
  stopSpeaking: () => speechSynthesis.cancel(),
};

const ANNOUNCEMENT_DURATION_MS = 3000;

export function createBrowserScreenReader(): ScreenReaderService {
  const liveRegion = document.body.appendChild(document.createElement('div'));
  liveRegion.ariaLive = 'assertive';
  liveRegion.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;opacity:0';
  return {
    announceText(text) {
      const line = liveRegion.appendChild(document.createTextNode(text));
      setTimeout(() => line.remove(), ANNOUNCEMENT_DURATION_MS);
    },
    focusView(view) {
      const element = view as unknown as HTMLElement;
      element.tabIndex = -1;
      element.style.outline = 'none';
      element.focus({ preventScroll: true });
    },
  };
}

export async function printInFrame(html: string): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    title: 'Print-out',
    hidden: true,
    srcdoc: html,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

export function keepScreenAwake(): () => void {
  // A hidden or headless page is refused the lock, and a page on plain HTTP has no `wakeLock`.
  const lock = navigator.wakeLock?.request('screen').catch(() => null);
  return () => void lock?.then((sentinel) => sentinel?.release());
}
