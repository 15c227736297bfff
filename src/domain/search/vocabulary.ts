import SearchableMap from 'minisearch/SearchableMap';

import { getStem, isStopWord, splitWords } from './wordForms';
import type { Language } from '../text/language';

const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 5;
const MIN_TWO_TYPO_LENGTH = 9;
const MIN_COMPOUND_HEAD_LENGTH = 2;
const MIN_COMPOUND_TAIL_LENGTH = 3;
/** A shorter word occurs inside unrelated ones: "mat" in "automat". */
const MIN_LONE_PART_LENGTH = 4;

/** How a typed word relates to an indexed term. `part` is one part of a compound term. */
export type MatchKind = 'exact' | 'stem' | 'guess' | 'part';

export interface QueryWord {
  text: string;
  isStopWord: boolean;
  matches: Map<string, MatchKind>;
}

const sortLetters = (word: string) => [...word].sort().join('');

function isLikelyTypo(word: string, term: string, editDistance: number): boolean {
  if (word[0] !== term[0] || /\d/.test(word)) return false;
  const minLength = editDistance === 1 ? MIN_TYPO_LENGTH : MIN_TWO_TYPO_LENGTH;
  return word.length >= minLength || sortLetters(word) === sortLetters(term);
}

/**
 * Returns a function that maps each word of a query to the indexed `terms` that it may mean. Only
 * `headwords` are guessed at, since running text has a near miss for almost any word.
 */
export function createQueryParser(
  terms: ReadonlySet<string>,
  headwords: ReadonlySet<string>,
  language: Language,
) {
  const headwordTree = SearchableMap.from([...headwords].map((term) => [term, true]));
  const termsByStem = new Map<string, string[]>();
  for (const term of terms) {
    const stem = getStem(term, language);
    termsByStem.set(stem, [...(termsByStem.get(stem) ?? []), term]);
  }

  const findInflections = (word: string) => termsByStem.get(getStem(word, language)) ?? [];
  const isKnownWord = (word: string) =>
    !isStopWord(word, language) && findInflections(word).length > 0;

  /** "ström avbrott" becomes "strömavbrott". */
  function joinCompounds(words: readonly string[]): string[] {
    const joinedWords: string[] = [];
    for (const word of words) {
      const previousWord = joinedWords.at(-1);
      const isTail =
        previousWord &&
        !isStopWord(previousWord, language) &&
        word.length >= MIN_COMPOUND_TAIL_LENGTH &&
        getStem(previousWord + word, language).length > previousWord.length &&
        isKnownWord(previousWord + word);
      joinedWords.push(isTail ? joinedWords.pop() + word : word);
    }
    return joinedWords;
  }

  /** "lägenhetsbrand" becomes "lägenhet" and "brand". The tail carries the meaning, so it must be known. */
  function splitCompound(word: string): string[] | undefined {
    const splits: [head: string, tail: string][] = [];
    for (
      let index = MIN_COMPOUND_HEAD_LENGTH;
      index <= word.length - MIN_COMPOUND_TAIL_LENGTH;
      index++
    ) {
      const [head, tail] = [word.slice(0, index), word.slice(index)];
      if (isKnownWord(tail)) splits.push([head, tail], [head.replace(/s$/, ''), tail]);
    }
    return (
      splits.find(([head]) => isKnownWord(head)) ??
      splits.find((parts) => parts.every(({ length }) => length >= MIN_LONE_PART_LENGTH))
    );
  }

  function guessTerms(word: string, mayBeUnfinished: boolean): string[] {
    const completions = mayBeUnfinished ? [...headwordTree.atPrefix(word).keys()] : [];
    if (completions.length > 0 || isStopWord(word, language)) return completions;
    return [...headwordTree.fuzzyGet(word, 2)]
      .filter(([term, [, editDistance]]) => isLikelyTypo(word, term, editDistance))
      .map(([term]) => term);
  }

  function findCompounds(word: string): string[] {
    if (language !== 'sv' || word.length < MIN_LONE_PART_LENGTH || isStopWord(word, language))
      return [];
    return [...headwords].filter((term) => term.startsWith(word) || term.endsWith(word));
  }

  function parseWord(word: string, mayBeUnfinished: boolean): QueryWord[] {
    const inflections = findInflections(word);
    const guesses = inflections.length === 0 ? guessTerms(word, mayBeUnfinished) : [];
    const matches = new Map<string, MatchKind>();
    for (const term of findCompounds(word)) matches.set(term, 'part');
    for (const term of guesses) matches.set(term, 'guess');
    for (const term of inflections) matches.set(term, term === word ? 'exact' : 'stem');

    const parts = language === 'sv' && matches.size === 0 && splitCompound(word);
    if (parts) return parts.flatMap((part) => parseWord(part, false));
    return [{ text: word, isStopWord: isStopWord(word, language), matches }];
  }

  return function parseQuery(query: string): QueryWord[] {
    const words = [...new Set(joinCompounds(splitWords(query)))];
    return words.flatMap((word, index) => {
      const isPlausiblePrefix = word.length >= MIN_PREFIX_LENGTH && !isStopWord(word, language);
      return parseWord(
        word,
        words.length === 1 || (index === words.length - 1 && isPlausiblePrefix),
      );
    });
  };
}
