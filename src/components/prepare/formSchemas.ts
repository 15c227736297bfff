import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { CalendarDate } from '@/domain/prepare/calendarDate';
import { DATE_KINDS } from '@/domain/prepare/checklist';
import { parseDateInput } from '@/domain/prepare/dateInput';
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH, MAX_QUANTITY } from '@/domain/prepare/limits';
import { parsePhoneNumber, parseRadioFrequency, type PlanField } from '@/domain/prepare/plan';
import { parseQuantity } from '@/domain/prepare/quantityInput';
import type { Measure } from '@/domain/prepare/stock';
import { collapseWhitespace } from '@/domain/text/normalization';

function createTextSchema(limit: number, t: TFunction) {
  return z.string().trim().max(limit, t('common.tooLong', { limit }));
}

function createNameSchema(t: TFunction) {
  return createTextSchema(MAX_LINE_LENGTH, t)
    .min(1, t('prepare.item.nameRequired'))
    .transform(collapseWhitespace);
}

/** Outputs the parsed text, or fails with `message`. Empty text passes as it is. */
function createParsedSchema(
  schema: z.ZodString,
  parseText: (text: string) => string | null,
  message: string,
) {
  return schema.transform((text) => text && parseText(text)).pipe(z.string({ message }));
}

/** Outputs the quantity to store. Empty text is zero. */
function createQuantitySchema(t: TFunction, measure: Measure) {
  const message = t('supplies.stock.invalid', {
    unit: t(`supplies.stock.unitNames.${measure.unit}`),
  });
  const limitMessage = t('prepare.household.limitReached', { limit: MAX_QUANTITY });
  return createTextSchema(MAX_LINE_LENGTH, t)
    .transform((text) => (text ? parseQuantity(text, measure) : 0))
    .pipe(z.number({ message }).max(MAX_QUANTITY, limitMessage))
    .transform((quantity) => quantity * measure.scale);
}

/** `measure` is null for an item without an amount. */
export function createItemSchema(t: TFunction, exampleDate: CalendarDate, measure: Measure | null) {
  const dateMessage = t('prepare.dates.invalid', { example: exampleDate });
  return z.object({
    title: createNameSchema(t),
    quantity: measure ? createQuantitySchema(t, measure) : z.string().transform(() => 0),
    note: createTextSchema(MAX_NOTE_LENGTH, t),
    date: createParsedSchema(createTextSchema(MAX_LINE_LENGTH, t), parseDateInput, dateMessage),
    dateKind: z.enum(DATE_KINDS),
  });
}

export function createContactSchema(t: TFunction) {
  const message = t('prepare.contacts.invalidPhoneNumber');
  const requiredLine = createTextSchema(MAX_LINE_LENGTH, t).min(1, message);
  return z.object({
    name: createNameSchema(t),
    phoneNumber: createParsedSchema(requiredLine, parsePhoneNumber, message),
  });
}

function createPlanValueSchema(field: PlanField, t: TFunction): z.ZodType<string> {
  if (field === 'notes') return createTextSchema(MAX_NOTE_LENGTH, t);
  const line = createTextSchema(MAX_LINE_LENGTH, t);
  return field === 'radioFrequency'
    ? createParsedSchema(line, parseRadioFrequency, t('prepare.plan.invalidFrequency'))
    : line.transform(collapseWhitespace);
}

export function createPlanFieldSchema(field: PlanField, t: TFunction) {
  return z.object({ value: createPlanValueSchema(field, t) });
}
