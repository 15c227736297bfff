// Schema builders for stored state, in which one damaged field or entry falls back alone.
import { z } from 'zod/v3';

import { isMunicipalityCode } from '@/domain/places/municipalities';

function toObject(value: unknown): object {
  return typeof value === 'object' && value !== null && !Array.isArray(value) ? value : {};
}

/** Every field needs a `.catch()` default. Parsing `undefined` gives the initial state. */
export function createStoredObject<Fields extends Record<string, z.ZodTypeAny>>(fields: Fields) {
  return z.preprocess(toObject, z.object(fields));
}

export function createStoredRecord<Schema extends z.ZodTypeAny>(valueSchema: Schema) {
  return z.unknown().transform((value): Record<string, z.output<Schema>> => {
    const entries = Object.entries(toObject(value)).flatMap(([key, entry]) => {
      const result = valueSchema.safeParse(entry);
      return result.success ? [[key, result.data]] : [];
    });
    return Object.fromEntries(entries);
  });
}

export const municipalityCodeSchema = z.string().refine(isMunicipalityCode);
