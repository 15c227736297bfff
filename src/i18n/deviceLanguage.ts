import { getLocales, type Locale } from 'expo-localization';

import type { Language } from '@/domain/text/language';

/** Swedish on a Swedish phone and English on any other, unless the user chose a language. */
export function resolveLanguage(
  setting: Language | 'system',
  locales: readonly Locale[] = getLocales(),
): Language {
  if (setting !== 'system') return setting;
  return locales[0]?.languageCode === 'sv' ? 'sv' : 'en';
}
