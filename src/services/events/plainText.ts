import { compile } from 'html-to-text';

/** Parsing deeply nested markup is quadratic, so the input is bounded. */
const MAX_FIELD_LENGTH = 60_000;
const TAG_PATTERN =
  /<\/?(?:p|br|div|span|a|b|i|u|em|strong|ul|ol|li|h[1-6]|table|img|script|style)(?:\s[^<>]*)?\/?>/i;
const ENTITY_PATTERN = /&(?:[a-z]{2,8}|#\d{1,7}|#x[\da-f]{1,6});/gi;

let htmlConverter: ReturnType<typeof compile> | undefined;

// Compiled on first use: most replies are plain text, and the library is costly to evaluate.
function convertHtml(html: string): string {
  htmlConverter ??= compile({
    wordwrap: false,
    limits: { maxDepth: 100 },
    selectors: [
      { selector: 'a', options: { linkBrackets: ['(', ')'], hideLinkHrefIfSameAsText: true } },
      { selector: 'img', format: 'skip' },
      { selector: 'ul', options: { itemPrefix: '• ' } },
      ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
      ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
        selector,
        options: { uppercase: false },
      })),
    ],
  });
  return htmlConverter(html);
}

/** Removes stray spaces and surplus blank lines, keeping the line and paragraph breaks. */
export function normalizeParagraphs(text: string): string {
  return text
    .split(/\r\n|\r|\n/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Converts a field that sources send as either HTML or plain text. */
export function toPlainText(field: string): string {
  const text = field.length > MAX_FIELD_LENGTH ? `${field.slice(0, MAX_FIELD_LENGTH)}…` : field;
  const isHtml = TAG_PATTERN.test(text);
  return normalizeParagraphs(
    isHtml
      ? convertHtml(text)
      : text.replace(ENTITY_PATTERN, (entity) => convertHtml(entity) || ' '),
  );
}
