import { ENGLISH_TEXTS } from '@/i18n/en';
import { SWEDISH_TEXTS } from '@/i18n/sv';

function extractPlaceholders(texts) {
  if (typeof texts === 'string') return [...new Set(texts.match(/\{\{.+?\}\}/g))].sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('both languages have the same keys with the same placeholders', () => {
  expect(extractPlaceholders(SWEDISH_TEXTS)).toEqual(extractPlaceholders(ENGLISH_TEXTS));
});
