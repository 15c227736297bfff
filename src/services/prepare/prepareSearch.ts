import { createSelector } from '@reduxjs/toolkit';

import { ACTION_CARD_IDS, type ActionCardId } from '@/content/actionCardIds';
import { ACTION_CARDS } from '@/content/actionCards';
import { ADVICE_IDS, ADVICE_SECTIONS, type AdviceId } from '@/content/advice';
import { PHONE_NUMBERS } from '@/content/phoneNumbers';
import { SIGNALS, SIREN_ADVICE } from '@/content/signals';
import type { ChecklistItem } from '@/domain/prepare/checklist';
import type { LocalizedText } from '@/domain/prepare/localizedText';
import {
  createSearch,
  MATCH_MODES,
  type SearchDocument,
  type SearchFunction,
} from '@/domain/prepare/searchIndex';
import type { Language } from '@/domain/text/language';
import type { Translator } from '@/i18n/translator';
import { selectAllItems, selectItemDetails } from '@/redux/prepareSelectors';

export type AdviceHit =
  | { kind: 'section'; id: AdviceId }
  | { kind: 'actionCard'; id: ActionCardId }
  | { kind: 'signals'; id: 'signals' }
  | { kind: 'phoneNumber'; id: string; purpose: string };

/** Titles are searchable in both languages, since a visitor reads "skyddsrum" on a sign. */
function getOtherLanguage(language: Language): Language {
  return language === 'sv' ? 'en' : 'sv';
}

function buildAdviceDocuments({ t, language }: Translator): SearchDocument<AdviceHit>[] {
  const otherLanguage = getOtherLanguage(language);
  const joinTexts = (texts: readonly LocalizedText[], textLanguage = language) =>
    texts.map((text) => text[textLanguage]).join('. ');

  const sections = ADVICE_IDS.map((id): SearchDocument<AdviceHit> => {
    const { title, keywords, points } = ADVICE_SECTIONS[id];
    return {
      target: { kind: 'section', id },
      title: title[language],
      keywords: keywords[language],
      body: `${joinTexts(points)} ${title[otherLanguage]}`,
    };
  });
  const actionCards = ACTION_CARD_IDS.map((id): SearchDocument<AdviceHit> => ({
    target: { kind: 'actionCard', id },
    title: t(`prepare.actionCards.names.${id}`),
    keywords: '',
    body: joinTexts(ACTION_CARDS[id].points),
  }));
  const signalNames = SIGNALS.map(({ name }) => name);
  const signalTexts = SIGNALS.flatMap(({ sound, meaning, points }) => [sound, meaning, ...points]);
  const signals: SearchDocument<AdviceHit> = {
    target: { kind: 'signals', id: 'signals' },
    title: t('prepare.signals.title'),
    keywords: joinTexts([SIREN_ADVICE.keywords, ...signalNames]),
    body: `${joinTexts([...signalTexts, ...SIREN_ADVICE.points])} ${joinTexts(signalNames, otherLanguage)}`,
  };
  const phoneNumbers = PHONE_NUMBERS.map(({ number, purpose }): SearchDocument<AdviceHit> => ({
    target: { kind: 'phoneNumber', id: number, purpose: purpose[language] },
    title: number,
    keywords: '',
    body: purpose[language],
  }));
  return [...sections, ...actionCards, signals, ...phoneNumbers];
}

/** Built at the first search in each language. */
const adviceSearches: Partial<Record<Language, SearchFunction<AdviceHit>>> = {};

/** Rebuilds the index only when an item, a note or the language has changed. */
export const selectItemSearch = createSelector(
  [selectAllItems, selectItemDetails, (_state: unknown, language: Language) => language],
  (items, details, language) => {
    const documents = items.map((item) => ({
      target: item,
      title: item.title[language],
      keywords: item.keywords ?? '',
      body: item.hint?.[language] ?? '',
      note: details[item.id]?.note,
    }));
    return createSearch(documents, language);
  },
);

/** Returns the hits of the strictest match mode that finds any advice or item. */
export function searchPrepare(
  query: string,
  searchItems: SearchFunction<ChecklistItem>,
  translator: Translator,
) {
  const { language } = translator;
  const searchAdvice = (adviceSearches[language] ??= createSearch(
    buildAdviceDocuments(translator),
    language,
  ));
  for (const mode of MATCH_MODES) {
    const adviceHits = searchAdvice(query, mode);
    const itemHits = searchItems(query, mode);
    if (adviceHits.length + itemHits.length > 0) return { adviceHits, itemHits };
  }
  return { adviceHits: [], itemHits: [] };
}
