import { Linter } from 'eslint';

import { HERMES_RULES } from '../../scripts/hermesRules';

const countErrors = (code) => new Linter().verify(code, { rules: HERMES_RULES }).length;

test.each([
  'rows.toSorted()',
  'Object.groupBy(rows, getKey)',
  'Map.groupBy(rows, getKey)',
  'Array.fromAsync(rows)',
  'Iterator.from(rows)',
  'rowsById.values().map(getKey)',
  'text.matchAll(pattern).toArray()',
  '/[a--b]/v',
  'new RegExp(source, "gv")',
  'new Intl.ListFormat()',
])('lint rejects %s', (code) => {
  expect(countErrors(code)).toBe(1);
});

test.each([
  'Object.values(rows).map(getKey)',
  '[...rowsById.values()].map(getKey)',
  'rowsById.keys().next()',
  'new Intl.Collator()',
])('lint accepts %s', (code) => {
  expect(countErrors(code)).toBe(0);
});
