// All words here are search keys: lower case, without accents.
import type { Language } from '../text/language';
import { toSearchKey } from '../text/normalization';

/** Digits and the letters of any script, since own items can be in any language. */
const WORD_PATTERN = /[a-z\d\u00df-\u1fff\u3040-\ud7ff]+/g;
const MIN_STEM_LENGTH = 3;
const MIN_COMPOUND_HEAD_LENGTH = 2;
const MIN_COMPOUND_TAIL_LENGTH = 4;
/** The tails of a word take quadratic space, and a note can be one very long word. */
const MAX_COMPOUND_LENGTH = 30;

const SUFFIXES: Record<Language, string[]> = {
  sv: 'ningarna ningar ningen ning arna erna orna ande ade ens ets ar er or en et at na a e n s t'.split(
    ' ',
  ),
  en: 'ations ation ions ion ing ies ren es ed e s y'.split(' '),
};

const STOP_WORDS: Record<Language, string[]> = {
  sv: 'ar att av de den det du en ett for gor gora hur i inga ingen inget inte jag man med min nar och om pa ska som till vad vi vid'.split(
    ' ',
  ),
  en: 'a an and are at do for how i if in is it my no not of on or s should the to we what when with'.split(
    ' ',
  ),
};

/** Digit groups are joined, so that "113 13" and "11313" are the same word. */
export function splitWords(text: string): string[] {
  return (
    toSearchKey(text)
      .replace(/(\d) (?=\d)/g, '$1')
      .match(WORD_PATTERN) ?? []
  );
}

/** Keeps the stop words when there are no others, since they may be the start of a longer word. */
export function removeStopWords(words: string[], language: Language): string[] {
  const significantWords = words.filter((word) => !STOP_WORDS[language].includes(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Every stem that `word` could be an inflection of. A wrong guess matches nothing. */
export function getStems(word: string, language: Language): string[] {
  const stems = SUFFIXES[language]
    .filter((suffix) => word.endsWith(suffix))
    .map((suffix) => word.slice(0, -suffix.length))
    .flatMap((stem) => [
      stem,
      // A doubled consonant: "skyddsrummet", "stopping".
      stem.replace(/([mnp])\1$/, '$1'),
      // A dropped vowel, in either direction: "vattnet" and "vatten", "nyckel" and "nycklar".
      stem.replace(/([^aeiouy])([lnr])$/, '$1e$2'),
    ])
    .concat(word.replace(/e([lr])$/, '$1'));
  return [...new Set(stems)].filter((stem) => stem !== word && stem.length >= MIN_STEM_LENGTH);
}

/** The possible last parts of a Swedish compound, so that "vatten" finds "dricksvatten". */
export function getCompoundTails(word: string): string[] {
  const tailCount = word.length - MIN_COMPOUND_HEAD_LENGTH - MIN_COMPOUND_TAIL_LENGTH + 1;
  if (word.length > MAX_COMPOUND_LENGTH) return [];
  return Array.from({ length: tailCount }, (_, index) =>
    word.slice(MIN_COMPOUND_HEAD_LENGTH + index),
  );
}
