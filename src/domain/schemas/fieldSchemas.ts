// Field schemas for responses and stored data. Unless marked required, a wrong value reads as absent.
import { z } from 'zod/v3';

import { collapseWhitespace } from '@/domain/text/normalization';
import { parseTimestamp } from '@/domain/time/timestamps';

const MAX_ID_LENGTH = 100;

const toText = (value: unknown) => (typeof value === 'string' ? value : '');

export const textField = z.unknown().transform(toText);
export const lineField = z.unknown().transform((value) => collapseWhitespace(toText(value)));
export const timeField = z.unknown().transform((value) => parseTimestamp(toText(value)));

export const flagField = z
  .unknown()
  .transform((value) => value === true || toText(value).trim().toLowerCase() === 'true');

/** Required: a number or a non-empty string. */
export const idField = z.union([
  z.string().trim().min(1).max(MAX_ID_LENGTH),
  z.number().transform(String),
]);

/** Required: a `Timestamp` that the app wrote itself. */
export const timestampSchema = z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

/** A list that drops its invalid items. */
export function createListField<Schema extends z.ZodTypeAny>(itemSchema: Schema) {
  return z.unknown().transform((value): z.output<Schema>[] =>
    (Array.isArray(value) ? value : []).flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}
