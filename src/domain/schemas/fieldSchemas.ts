// Field schemas for responses and stored data. Unless marked required, a wrong value reads as absent.
import { z } from 'zod/v3';

import { collapseWhitespace } from '@/domain/text/normalization';
import { parseTimestamp } from '@/domain/time/timestamps';

const MAX_ID_LENGTH = 100;

export const readText = (value: unknown) => (typeof value === 'string' ? value : '');
export const readLine = (value: unknown) => (value ? collapseWhitespace(readText(value)) : '');
export const readTime = (value: unknown) => (value ? parseTimestamp(readText(value)) : null);
export const readFlag = (value: unknown) =>
  value === true || readText(value).trim().toLowerCase() === 'true';

/** A number or a non-empty string. */
export function readId(value: unknown): string | undefined {
  const id = typeof value === 'number' ? String(value) : readText(value).trim();
  return id !== '' && id.length <= MAX_ID_LENGTH ? id : undefined;
}

export const textField = z.unknown().transform(readText);
export const lineField = z.unknown().transform(readLine);
export const timeField = z.unknown().transform(readTime);
export const flagField = z.unknown().transform(readFlag);

/** Required. */
export const idField = z.preprocess(readId, z.string());

type FieldReaders = Record<string, (value: unknown) => unknown>;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * For objects that arrive by the thousand, where `z.object` spends more on tracking each field than
 * on reading it. The reader throws for a value that is no object.
 */
export function createObjectReader<Readers extends FieldReaders>(readers: Readers) {
  const fields = Object.entries(readers).map(([name, readField]) => ({ name, readField }));
  return (value: unknown) => {
    if (!isObject(value)) throw new TypeError(`Expected an object, received type=${typeof value}`);
    const result: Record<string, unknown> = {};
    for (const { name, readField } of fields) result[name] = readField(value[name]);
    return result as { [Name in keyof Readers]: ReturnType<Readers[Name]> };
  };
}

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
