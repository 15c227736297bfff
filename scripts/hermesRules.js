// ESLint rules against the built-ins that Node and Chromium have and Hermes lacks.
const message = 'Hermes lacks this built-in, so it would throw on a phone.';

const ITERATOR_CALL =
  'CallExpression:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name=matchAll])';

const HERMES_RULES = {
  'no-restricted-globals': ['error', { name: 'Iterator', message }],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: `MemberExpression[property.name!=next] > ${ITERATOR_CALL}.object`, message },
    { selector: 'Literal[regex.flags=/v/]', message },
    { selector: '[callee.name=RegExp][arguments.1.value=/v/]', message },
  ],
};

module.exports = { HERMES_RULES };
