import type { Language } from '../text/language';

export type LocalizedText = Readonly<Record<Language, string>>;

/** For names, addresses and the user's own words. */
export function createUntranslatedText(text: string): LocalizedText {
  return { sv: text, en: text };
}
