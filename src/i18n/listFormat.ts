import type { Translator } from './translator';

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(names: readonly string[], { t }: Translator): string {
  if (names.length < 2) return names.join('');
  return t('common.list', { leading: names.slice(0, -1).join(', '), last: names.at(-1) });
}
