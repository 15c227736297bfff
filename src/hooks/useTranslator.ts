import { createContext, use } from 'react';

import type { Language } from '@/domain/text/language';
import { getTranslator, type Translator } from '@/i18n/translator';

export const LanguageContext = createContext<Language>('en');

export function useTranslator(): Translator {
  return getTranslator(use(LanguageContext));
}
