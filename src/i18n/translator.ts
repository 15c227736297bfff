import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from '@/domain/text/language';

import { ENGLISH_TEXTS } from './en';
import { SWEDISH_TEXTS } from './sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_TEXTS };
  }
}

export interface Translator {
  t: TFunction;
  language: Language;
}

type InstanceTranslator = Translator & { instance: i18n };

const translators: Partial<Record<Language, InstanceTranslator>> = {};

function createTranslator(language: Language): InstanceTranslator {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: language === 'sv' ? SWEDISH_TEXTS : ENGLISH_TEXTS } },
    initAsync: false,
    // Translations are shown as plain text. The print-out escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return { t: instance.t, language, instance };
}

/** One instance per language, so that only the language in use is loaded. */
export function getTranslator(language: Language): InstanceTranslator {
  return (translators[language] ??= createTranslator(language));
}
