import { createQueryParser, type MatchKind, type QueryWord } from './vocabulary';
import { getStem, isStopWord, splitWords } from './wordForms';
import type { Language } from '../text/language';

const KEYWORD_WEIGHT = 1;
const PHRASE_WORD_WEIGHT = 0.8;
const PHRASE_STOP_WORD_WEIGHT = 0.25;
const TITLE_WEIGHT = 0.5;
const BODY_WEIGHT = 0.2;
/** The share that a weaker field adds to a term that a stronger one holds too. */
const TIE_BREAK_RATIO = 0.1;
const MATCH_FACTORS: Record<MatchKind, number> = { exact: 1, stem: 0.9, guess: 0.75, part: 0.7 };
const URGENCY_FACTOR = 1.2;
const CONTRARY_FACTOR = 0.35;
/** A hit that scores less than this share of the best one is noise. */
const MIN_SCORE_RATIO = 0.28;

export interface SearchDocument<Target> {
  target: Target;
  /** Words and phrases that name the topic, separated by commas. */
  keywords: string;
  title: string;
  body: string;
  /** Ranks above an equally good hit. */
  isUrgent?: boolean;
  /** Words that suggest another situation. A query with one of them ranks the document lower. */
  contraryWords?: string;
}

interface SearchResult<Target> {
  /** Best first. */
  hits: Target[];
  unknownWordCount: number;
}

interface IndexedDocument<Target> extends SearchDocument<Target> {
  termWeights: Map<string, number>;
  phrases: string[][];
  contraryStems: string[];
}

function indexDocument<Target>(
  document: SearchDocument<Target>,
  language: Language,
): IndexedDocument<Target> {
  const keywords = document.keywords.split(',').map(splitWords);
  const phrases = keywords.filter(({ length }) => length > 1);
  const termWeights = new Map<string, number>();
  function addTerms(terms: string[], weight: number) {
    for (const term of new Set(terms)) {
      if (weight < KEYWORD_WEIGHT && isStopWord(term, language)) continue;
      const strongerWeight = termWeights.get(term);
      termWeights.set(term, strongerWeight ? strongerWeight + weight * TIE_BREAK_RATIO : weight);
    }
  }
  addTerms(keywords.filter(({ length }) => length === 1).flat(), KEYWORD_WEIGHT);
  addTerms(splitWords(document.title), TITLE_WEIGHT);
  addTerms([...splitWords(document.body), ...phrases.flat()], BODY_WEIGHT);
  const contraryStems = splitWords(document.contraryWords ?? '').map((word) =>
    getStem(word, language),
  );
  return { ...document, termWeights, phrases, contraryStems };
}

/** Returns a function that lists the query words that form any of its `phrases`, in any order. */
function createPhraseMatcher(words: readonly QueryWord[]) {
  const wordsByTerm = new Map<string, QueryWord>();
  for (const word of words) {
    for (const [term, kind] of word.matches) if (kind !== 'part') wordsByTerm.set(term, word);
  }
  const isInQuery = (term: string) => wordsByTerm.has(term);
  return (phrases: readonly string[][]) =>
    phrases
      .filter((phrase) => phrase.every(isInQuery))
      .flat()
      .flatMap((term) => wordsByTerm.get(term) ?? []);
}

function scoreWord(word: QueryWord, termWeights: Map<string, number>, mayBeKeyword: boolean) {
  let [score, bestWeight] = [0, 0];
  for (const [term, kind] of word.matches) {
    const termWeight = termWeights.get(term) ?? 0;
    const weight =
      mayBeKeyword && kind !== 'part' ? termWeight : Math.min(termWeight, TITLE_WEIGHT);
    score = Math.max(score, weight * MATCH_FACTORS[kind]);
    bestWeight = Math.max(bestWeight, weight);
  }
  return { score, weight: bestWeight };
}

/**
 * Zero unless the query is about the document. `claimedWords` belong to some document's phrase, and
 * are not keywords on their own: "alarm" in "care alarm" does not mean the sirens.
 */
function scoreDocument(
  { termWeights, isUrgent }: IndexedDocument<unknown>,
  words: readonly QueryWord[],
  phraseWords: readonly QueryWord[],
  claimedWords: ReadonlySet<QueryWord>,
): number {
  let [totalScore, bestWeight, matchCount, missCount] = [0, 0, 0, 0];
  for (const word of words) {
    const { score, weight } = scoreWord(word, termWeights, !claimedWords.has(word));
    const phraseWeight = word.isStopWord ? PHRASE_STOP_WORD_WEIGHT : PHRASE_WORD_WEIGHT;
    totalScore += phraseWords.includes(word) ? phraseWeight + score * TIE_BREAK_RATIO : score;
    bestWeight = Math.max(bestWeight, weight);
    if (score > 0) matchCount++;
    else if (!word.isStopWord) missCount++;
  }

  const isNamed = phraseWords.length > 0 || bestWeight >= KEYWORD_WEIGHT;
  if (isNamed) return totalScore * (isUrgent ? URGENCY_FACTOR : 1);
  // Running text answers only a lookup of exact words. A question shares some with it by chance.
  const isCovered =
    bestWeight >= TITLE_WEIGHT
      ? matchCount > missCount
      : words.every((word) => termWeights.has(word.text));
  return isCovered ? totalScore : 0;
}

/** Indexes `documents` once. The returned function ranks them for a query. */
export function createSearch<Target>(
  documents: readonly SearchDocument<Target>[],
  language: Language,
) {
  const indexedDocuments = documents.map((document) => indexDocument(document, language));
  const terms = new Set(indexedDocuments.flatMap(({ phrases }) => phrases.flat()));
  const headwords = new Set(terms);
  for (const { termWeights } of indexedDocuments) {
    termWeights.forEach((weight, term) => {
      terms.add(term);
      if (weight >= TITLE_WEIGHT) headwords.add(term);
    });
  }
  const parseQuery = createQueryParser(terms, headwords, language);

  return function searchDocuments(query: string): SearchResult<Target> {
    const words = parseQuery(query);
    const stems = new Set(words.map(({ text }) => getStem(text, language)));
    const findPhraseWords = createPhraseMatcher(words);
    const candidates = indexedDocuments.map((document) => ({
      document,
      phraseWords: findPhraseWords(document.phrases),
      isContrary: document.contraryStems.some((stem) => stems.has(stem)),
    }));
    const claimedWords = new Set(
      candidates.flatMap(({ phraseWords, isContrary }) => (isContrary ? [] : phraseWords)),
    );
    const hits = candidates
      .map(({ document, phraseWords, isContrary }) => {
        const score = scoreDocument(document, words, phraseWords, claimedWords);
        return { target: document.target, score: isContrary ? score * CONTRARY_FACTOR : score };
      })
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score);
    const minScore = (hits[0]?.score ?? 0) * MIN_SCORE_RATIO;
    return {
      hits: hits.filter(({ score }) => score >= minScore).map(({ target }) => target),
      unknownWordCount: words.filter((word) => !word.isStopWord && word.matches.size === 0).length,
    };
  };
}
