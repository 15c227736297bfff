import MiniSearch, { type Query, type SearchOptions } from 'minisearch';

import { getCompoundTails, getStems, removeStopWords, splitWords } from './wordForms';
import type { Language } from '../text/language';

/** A shorter stem must match a whole word: "fir", from "fire", must not find "first". */
const MIN_PREFIX_STEM_LENGTH = 4;
const MAX_TYPO_RATIO = 0.25;
const FIELD_BOOSTS = { title: 6, keywords: 4, body: 1, note: 1, compoundTails: 0.4 };

export interface SearchDocument<Target> {
  target: Target;
  title: string;
  keywords: string;
  body: string;
  /** Indexed without compound tails, since it can be long. */
  note?: string;
}

type MatchMode = Pick<SearchOptions, 'combineWith' | 'fuzzy'>;

/** From strict to lenient: all words, all words with typos, any word. */
export const MATCH_MODES: readonly MatchMode[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: MAX_TYPO_RATIO },
  { combineWith: 'OR' },
];

export type SearchFunction<Target> = (query: string, mode: MatchMode) => Target[];

function buildWordQuery(word: string, language: Language): Query {
  return {
    combineWith: 'OR',
    queries: [word, ...getStems(word, language)],
    prefix: (term) => term === word || term.length >= MIN_PREFIX_STEM_LENGTH,
  };
}

function listCompoundTails({ title, body }: SearchDocument<unknown>): string {
  return [...new Set(splitWords(`${title} ${body}`))].flatMap(getCompoundTails).join(' ');
}

/** Indexes `documents` once. The returned function gives the matching targets, best first. */
export function createSearch<Target>(
  documents: readonly SearchDocument<Target>[],
  language: Language,
): SearchFunction<Target> {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitWords,
    searchOptions: { boost: FIELD_BOOSTS },
  });
  index.addAll(
    documents.map((document, id) => ({
      ...document,
      id,
      compoundTails: language === 'sv' ? listCompoundTails(document) : '',
    })),
  );

  return function searchDocuments(query, mode) {
    const words = removeStopWords([...new Set(splitWords(query))], language);
    const queries = words.map((word) => buildWordQuery(word, language));
    return index.search({ ...mode, queries }).flatMap(({ id }) => documents[id]?.target ?? []);
  };
}
