export const LANGUAGES = ['sv', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** BCP 47 tags for speech engines, screen readers and number formats. */
export const LANGUAGE_TAGS: Record<Language, string> = { sv: 'sv-SE', en: 'en-GB' };

/** Swedish on a Swedish phone and English on any other, unless the user chose a language. */
export function resolveLanguage(setting: Language | 'system', deviceLanguageTag: string): Language {
  if (setting !== 'system') return setting;
  return /^sv\b/i.test(deviceLanguageTag) ? 'sv' : 'en';
}
