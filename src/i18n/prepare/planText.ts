import { type Contact, type Plan, PLAN_FIELDS, type PlanField } from '@/domain/prepare/plan';

import type { Translator } from '../translator';
import { formatPlanValue } from './prepareText';

/** Those of `fields` that are filled in. */
export function listPlanFacts(
  plan: Plan,
  fields: readonly PlanField[],
  { t, language }: Translator,
) {
  return fields
    .filter((field) => plan[field])
    .map((field) => ({
      field,
      label: t(`prepare.plan.fields.${field}`),
      value: formatPlanValue(plan, field, language),
    }));
}

export function buildPlanText(
  { plan, contacts }: { plan: Plan; contacts: readonly Contact[] },
  translator: Translator,
): string {
  const { t } = translator;
  const planLines = listPlanFacts(plan, PLAN_FIELDS, translator).map(
    ({ label, value }) => `${label}: ${value}`,
  );
  const contactLines = contacts.map(({ name, phoneNumber }) => `${name}: ${phoneNumber}`);
  return [
    t('prepare.plan.title'),
    ...planLines,
    ...(contacts.length > 0 ? ['', t('prepare.contacts.title'), ...contactLines] : []),
  ].join('\n');
}
