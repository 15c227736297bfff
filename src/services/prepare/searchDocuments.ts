import { ADVICE_SECTIONS, type AdviceId } from '@/content/advice';
import { ACTION_CARDS } from '@/content/cards';
import type { ActionCardId } from '@/content/cards/cardIds';
import type { CardPart } from '@/content/cards/types';
import { LIBRARY_SUBJECTS, type LibrarySubject } from '@/content/library';
import { PHONE_NUMBERS } from '@/content/phoneNumbers';
import {
  INDOOR_WORDS,
  PLAN_FIELD_KEYWORDS,
  PLAN_KEYWORDS,
  POSITION_KEYWORDS,
  TOOL_KEYWORDS,
  type ToolId,
} from '@/content/searchWords';
import { SIGNALS, SIREN_ADVICE } from '@/content/signals';
import type { Advice } from '@/content/types';
import { type ChecklistItem, includeParts, type ItemDetails } from '@/domain/prepare/checklist';
import type { LocalizedText } from '@/domain/prepare/localizedText';
import { type Contact, type Plan, PLAN_FIELDS, type PlanField } from '@/domain/prepare/plan';
import type { SearchDocument } from '@/domain/search/searchIndex';
import { splitWords } from '@/domain/search/wordForms';
import type { Translator } from '@/i18n/translator';

export type SearchHit =
  | { kind: 'card'; id: ActionCardId; part?: CardPart }
  | { kind: 'section'; id: AdviceId; subject: LibrarySubject }
  | { kind: 'signals'; id: 'signals' }
  | { kind: 'position'; id: 'position' }
  | { kind: 'phoneNumber'; id: string; purpose: LocalizedText }
  | { kind: 'item'; id: string; item: ChecklistItem }
  | { kind: 'tool'; id: ToolId }
  | { kind: 'plan'; id: 'plan' }
  | { kind: 'planField'; id: PlanField }
  | { kind: 'contact'; id: string; contact: Contact };

type HitDocument = SearchDocument<SearchHit>;

function buildSubjectDocuments(
  subject: LibrarySubject,
  { t, language }: Translator,
): HitDocument[] {
  function buildDocument(target: SearchHit, title: string, advice: Advice): HitDocument {
    const { keywords, points, phoneNumbers = [], hasEmergencyCall, isOutdoorDanger } = advice;
    return {
      target,
      keywords: [keywords[language], ...phoneNumbers.map(({ number }) => number)].join(),
      title: [title, subject.searchTerms?.[language]].join(),
      body: [...points, ...phoneNumbers.map(({ purpose }) => purpose), subject.title]
        .map((text) => text[language])
        .join(),
      isUrgent: hasEmergencyCall,
      contraryWords: isOutdoorDanger ? INDOOR_WORDS[language] : undefined,
    };
  }

  const cards = subject.cardIds.flatMap((id) => {
    const card = ACTION_CARDS[id];
    return [
      buildDocument({ kind: 'card', id }, t(`prepare.actionCards.names.${id}`), card),
      ...(card.parts ?? []).map((part) =>
        buildDocument({ kind: 'card', id, part }, part.title[language], { ...card, ...part }),
      ),
    ];
  });
  const sections = subject.adviceIds.map((id) =>
    buildDocument(
      { kind: 'section', id, subject },
      ADVICE_SECTIONS[id].title[language],
      ADVICE_SECTIONS[id],
    ),
  );
  if (!subject.hasSignals) return [...cards, ...sections];

  const signalTexts = SIGNALS.flatMap(({ name, sound, meaning }) => [name, sound, meaning]);
  const signals = buildDocument({ kind: 'signals', id: 'signals' }, t('prepare.signals.title'), {
    ...SIREN_ADVICE,
    points: [...signalTexts, ...SIREN_ADVICE.points],
  });
  return [...cards, signals, ...sections];
}

export function buildAdviceDocuments(translator: Translator): HitDocument[] {
  const { language } = translator;
  return [
    ...LIBRARY_SUBJECTS.flatMap((subject) => buildSubjectDocuments(subject, translator)),
    ...PHONE_NUMBERS.map(({ number, purpose }): HitDocument => ({
      target: { kind: 'phoneNumber', id: number, purpose },
      keywords: number,
      title: '',
      body: purpose[language],
    })),
    {
      target: { kind: 'position', id: 'position' },
      keywords: POSITION_KEYWORDS[language],
      title: '',
      body: '',
    },
    ...(Object.keys(TOOL_KEYWORDS) as ToolId[]).map((id): HitDocument => ({
      target: { kind: 'tool', id },
      keywords: TOOL_KEYWORDS[id][language],
      title: '',
      body: '',
    })),
  ];
}

export function buildItemDocuments(
  items: readonly ChecklistItem[],
  details: Record<string, ItemDetails>,
  { t, language }: Translator,
): HitDocument[] {
  return includeParts(items).map((item) => ({
    target: { kind: 'item', id: item.id, item },
    keywords: item.keywords?.[language] ?? '',
    title: [
      item.title[language],
      item.bundle ? '' : t(`prepare.needs.${item.need}`),
      details[item.id]?.note,
    ].join(),
    body: item.hint?.[language] ?? '',
  }));
}

export function buildPlanDocuments(
  plan: Plan,
  contacts: readonly Contact[],
  { t, language }: Translator,
): HitDocument[] {
  return [
    {
      target: { kind: 'plan', id: 'plan' },
      keywords: PLAN_KEYWORDS[language],
      title: t('prepare.plan.title'),
      body: '',
    },
    ...PLAN_FIELDS.map((field): HitDocument => ({
      target: { kind: 'planField', id: field },
      keywords: PLAN_FIELD_KEYWORDS[field]?.[language] ?? '',
      title: [t(`prepare.plan.fields.${field}`), plan[field]].join(),
      body: '',
    })),
    ...contacts.map((contact): HitDocument => ({
      target: { kind: 'contact', id: contact.id, contact },
      keywords: splitWords(contact.name).join(),
      title: [contact.name, contact.phoneNumber, t('prepare.contacts.title')].join(),
      body: t('common.callNumber', { number: '' }),
    })),
  ];
}
