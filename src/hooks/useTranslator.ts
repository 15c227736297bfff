import { use } from 'react';
import { I18nContext } from 'react-i18next';

import { getTranslator, type Translator } from '@/i18n/translator';

/** Each language has its own instance, so the subscriptions of `useTranslation` are not needed. */
export function useTranslator(): Translator {
  return getTranslator(use(I18nContext).i18n.language === 'sv' ? 'sv' : 'en');
}
