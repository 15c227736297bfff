/** Whitespace before a capital or digit. Issuers also break lines in the middle of a sentence. */
const GAP_PATTERN = /\s+(?=["”“]?[A-ZÅÄÖÉ\d])/g;
const SENTENCE_END_PATTERN = /[.!?…]["”)]?$/;
const ABBREVIATION_PATTERN =
  /(?:^|[\s(])(?:kl|ca|pga|nr|tel|inkl|resp|ev|st|approx|(?:[a-zåäö]{1,2}\.)+[a-zåäö]{1,2})\.$/i;
/** Longer than any abbreviation. */
const TAIL_LENGTH = 12;

/** Each sentence keeps the whitespace that follows it, so that together they equal `text`. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  /** A list that follows a colon belongs to the sentence that introduces it. */
  let isInList = false;

  for (const { 0: gap, index } of text.matchAll(GAP_PATTERN)) {
    const tail = text.slice(Math.max(startIndex, index - TAIL_LENGTH), index);
    const isParagraphBreak = gap.includes('\n\n');
    if (tail.endsWith(':') && gap.includes('\n')) isInList = true;
    else if (isParagraphBreak) isInList = false;

    const isSentenceEnd = SENTENCE_END_PATTERN.test(tail) && !ABBREVIATION_PATTERN.test(tail);
    if (isInList || !(isSentenceEnd || isParagraphBreak)) continue;
    sentences.push(text.slice(startIndex, index + gap.length));
    startIndex = index + gap.length;
  }
  return startIndex < text.length ? [...sentences, text.slice(startIndex)] : sentences;
}
