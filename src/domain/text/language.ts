export const LANGUAGES = ['sv', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** BCP 47 tags for speech engines, screen readers and number formats. */
export const LANGUAGE_TAGS: Record<Language, string> = { sv: 'sv-SE', en: 'en-GB' };
