import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Translator } from '@/i18n/translator';

export function useTranslator(): Translator {
  const { i18n } = useTranslation();
  return useMemo(() => ({ t: i18n.t, language: i18n.language === 'sv' ? 'sv' : 'en' }), [i18n]);
}
