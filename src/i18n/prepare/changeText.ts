import { type ChecklistItem, includeParts } from '@/domain/prepare/checklist';
import type { PrepareData } from '@/domain/prepare/entries';
import { CARE_FLAGS, HOME_FLAGS, type Household } from '@/domain/prepare/household';
import { PLAN_FIELDS } from '@/domain/prepare/plan';
import { getMeasure, getRecordedQuantity } from '@/domain/prepare/stock';

import type { Translator } from '../translator';
import { describeDueDate, describeHousehold, formatPlanValue } from './prepareText';
import { describeQuantity } from './stockText';

/** A text is empty where the entry is absent. */
export interface Change {
  key: string;
  title: string;
  previousText: string;
  nextText: string;
}

const joinFacts = (facts: readonly (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

function describeAnswers(household: Household, translator: Translator): string {
  const { t } = translator;
  return joinFacts([
    describeHousehold(household, translator),
    household.homeKind && t(`prepare.household.homeKinds.${household.homeKind}`),
    ...[...HOME_FLAGS, ...CARE_FLAGS].map(
      (flag) => household[flag] && t(`prepare.household.flags.${flag}`),
    ),
  ]);
}

function describeRecords(item: ChecklistItem, data: PrepareData, translator: Translator): string {
  const { t } = translator;
  const { id } = item;
  const isTicked = id in data.ticks;
  const quantity = getMeasure(item, data.household) ? getRecordedQuantity(id, data) : 0;
  const { date, dateKind = 'checkBy', note } = data.details[id] ?? {};
  // A typed amount has a tick of its own, which need not make the item done.
  const tickText =
    id in data.quantities
      ? !isTicked && t('transfer.preview.notTicked')
      : isTicked && t('transfer.preview.ticked');
  return joinFacts([
    tickText,
    quantity > 0 && describeQuantity(item, quantity, data.household, translator),
    date && describeDueDate({ date, dateKind }, date, translator),
    note,
  ]);
}

/**
 * What differs between `previous` and `next`, entry by entry. `items` are those of `next`, so own
 * items and contacts that it lacks are not listed.
 */
export function describeChanges(
  previous: PrepareData,
  next: PrepareData,
  items: readonly ChecklistItem[],
  translator: Translator,
): Change[] {
  const { t, language } = translator;
  const compareEntry = (key: string, title: string, describe: (data: PrepareData) => string) => {
    const [previousText, nextText] = [describe(previous), describe(next)];
    return previousText === nextText ? [] : [{ key, title, previousText, nextText }];
  };
  const previousTitles = new Map(previous.ownItems.map(({ id, title }) => [id, title]));

  function compareItem(item: ChecklistItem): Change[] {
    const title = item.title[language];
    // One household for both, so that an amount in days differs only when it was edited.
    const describe = (data: PrepareData) =>
      describeRecords(item, { ...data, household: next.household }, translator);
    const previousTitle = item.need === 'own' ? previousTitles.get(item.id) : title;
    if (previousTitle === undefined) {
      return [{ key: item.id, title, previousText: '', nextText: describe(next) }];
    }
    if (previousTitle === title) return compareEntry(item.id, title, describe);
    return compareEntry(item.id, title, (data) =>
      joinFacts([data === previous ? previousTitle : title, describe(data)]),
    );
  }

  return [
    ...compareEntry('household', t('prepare.household.title'), ({ household }) =>
      describeAnswers(household, translator),
    ),
    ...PLAN_FIELDS.flatMap((field) =>
      compareEntry(field, t(`prepare.plan.fields.${field}`), ({ plan }) =>
        formatPlanValue(plan, field, language),
      ),
    ),
    ...next.contacts.flatMap(({ id }) =>
      compareEntry(id, t('prepare.contacts.single'), ({ contacts }) => {
        const contact = contacts.find((candidate) => candidate.id === id);
        return joinFacts([contact?.name, contact?.phoneNumber]);
      }),
    ),
    ...includeParts(items).flatMap(compareItem),
  ];
}
