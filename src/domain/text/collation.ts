import { toNameKey } from './normalization';

// The three characters after "z" in code point order.
const SWEDISH_LETTER_KEYS: Record<string, string> = { å: '{', ä: '|', ö: '}', é: 'e', ü: 'y' };

function toSortKey(text: string): string {
  return toNameKey(text).replace(
    /[åäöéü]|\d+/g,
    (match) => SWEDISH_LETTER_KEYS[match] ?? match.padStart(6, '0'),
  );
}

/**
 * Sorts in Swedish order, with å, ä and ö after z and house numbers by value. `Intl.Collator` is
 * not used because Hermes calls native code for each comparison, and the register needs a million.
 */
export function sortInSwedishOrder<T>(items: readonly T[], getText: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: toSortKey(getText(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}
