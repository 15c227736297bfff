import { createSelector } from '@reduxjs/toolkit';

import { createSearch } from '@/domain/search/searchIndex';
import type { Language } from '@/domain/text/language';
import { getTranslator } from '@/i18n/translator';
import { selectAllItems, selectItemDetails } from '@/redux/prepareSelectors';
import type { RootState } from '@/redux/rootReducer';

import {
  buildAdviceDocuments,
  buildItemDocuments,
  buildPlanDocuments,
  type SearchHit,
} from './searchDocuments';

/** Builds a language's index at its first search, and again only when the user's texts change. */
export const selectSearch = createSelector(
  [
    selectAllItems,
    selectItemDetails,
    (state: RootState) => state.prepare.plan,
    (state: RootState) => state.prepare.contacts,
    (_state: RootState, language: Language) => language,
  ],
  (items, details, plan, contacts, language) => {
    const translator = getTranslator(language);
    const documents = [
      ...buildAdviceDocuments(translator),
      ...buildPlanDocuments(plan, contacts, translator),
      ...buildItemDocuments(items, details, translator),
    ];
    return createSearch(documents, language);
  },
);

/**
 * Uses the other language when it knows more of the words: a visitor reads "skyddsrum" on a sign,
 * and many Swedes keep their phone in English.
 */
export function searchPrepare(query: string, state: RootState, language: Language): SearchHit[] {
  const { hits, unknownWordCount } = selectSearch(state, language)(query);
  if (hits.length > 0 && unknownWordCount === 0) return hits;
  const otherResult = selectSearch(state, language === 'sv' ? 'en' : 'sv')(query);
  return otherResult.unknownWordCount < Math.max(unknownWordCount, 1) ? otherResult.hits : hits;
}
