export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Case-insensitive key for exact name lookup. Accents are significant: Håbo is not Habo. */
export function toNameKey(name: string): string {
  return collapseWhitespace(name).normalize('NFC').toLowerCase();
}

/** Case- and accent-insensitive form, for search only. */
export function toSearchKey(text: string): string {
  return collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Shortens `text` to one line of about `maxLength` characters, at a word boundary. */
export function truncateText(text: string, maxLength: number): string {
  const line = collapseWhitespace(text);
  if (line.length <= maxLength) return line;
  const boundaryIndex = line.lastIndexOf(' ', maxLength);
  return `${line.slice(0, boundaryIndex > 0 ? boundaryIndex : maxLength)}…`;
}

/** Joins fragments into text that a screen reader or speech engine reads with pauses. */
export function joinSentences(fragments: readonly (string | false | null | undefined)[]): string {
  return fragments
    .filter((fragment): fragment is string => Boolean(fragment))
    .map((fragment) => (/[.!?…:]$/.test(fragment) ? fragment : `${fragment}.`))
    .join(' ');
}
