import { compile } from 'html-to-text';

/** Parsing deeply nested markup is quadratic, so the input is bounded. */
export const MAX_FIELD_LENGTH = 60_000;
/** A comment or a well-formed tag, with its name and attributes; otherwise a lone "<". */
const MARKUP_PATTERN = /<(?:![^<>]*>|\/?([a-z][a-z\d:]*)(\s+[\w:-]+\s*=[^<>]*)?\s*\/?>)?/gi;
const COMMON_TAG_NAME_PATTERN =
  /^(?:p|br|hr|div|span|a|b|i|u|em|strong|su[bp]|[uo]l|li|h[1-6]|table|t[dhr]|script|style)$/i;
const ENTITY_PATTERN = /&(?:[a-z]{2,8}|#\d{1,7}|#x[\da-f]{1,6});/gi;

let htmlConverter: ReturnType<typeof compile> | undefined;

// Compiled on first use: most responses are plain text, and the library is costly to evaluate.
function convertHtml(html: string): string {
  htmlConverter ??= compile({
    wordwrap: false,
    limits: { maxDepth: 100 },
    selectors: [
      { selector: 'a', options: { ignoreHref: true } },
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

/** Escapes each "<" that starts no tag. A parser would drop the text after "halten <gränsvärdet". */
function escapeLoneBrackets(text: string): { html: string; hasMarkup: boolean } {
  const closedTagNames = new Set(text.match(/<\/[a-z\d:]+>/gi));
  let hasMarkup = false;
  const html = text.replace(MARKUP_PATTERN, (match, name?: string, attributes?: string) => {
    const isMarkup = name
      ? attributes || COMMON_TAG_NAME_PATTERN.test(name) || closedTagNames.has(`</${name}>`)
      : match !== '<';
    if (!isMarkup) return `&lt;${match.slice(1)}`;
    hasMarkup = true;
    return match;
  });
  return { html, hasMarkup };
}

/** Converts a field that sources send as either HTML or plain text. */
export function toPlainText(field: string): string {
  const text = field.length > MAX_FIELD_LENGTH ? `${field.slice(0, MAX_FIELD_LENGTH)}…` : field;
  const { html, hasMarkup } = escapeLoneBrackets(text);
  return normalizeParagraphs(
    hasMarkup
      ? convertHtml(html)
      : text.replace(ENTITY_PATTERN, (entity) => convertHtml(entity) || ' '),
  );
}
