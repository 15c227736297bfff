import { z } from 'zod/v3';

import {
  type Event,
  EVENT_KINDS,
  HAZARDS,
  INITIAL_LIFECYCLE,
  OPTIONAL_FIELD_DEFAULTS,
  SEVERITIES,
  SOURCE_IDS,
  WEATHER_LEVELS,
} from '@/domain/events/event';
import { compactAreaCodes, expandAreaCodes } from '@/domain/places/municipalities';
import { timestampSchema } from '@/domain/schemas/fieldSchemas';

import { readShapes } from './shapeReader';

const FIELD_DEFAULTS = { ...OPTIONAL_FIELD_DEFAULTS, ...INITIAL_LIFECYCLE };

const classificationSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  severity: z.enum(SEVERITIES),
  headline: z.string(),
  body: z.string().default(''),
  isRoutine: z.boolean().default(false),
  isFerryCancelled: z.boolean().default(false),
});

const wordingSchema = z.object({ headline: z.string(), body: z.string() });

const optionalFieldsSchema = z.object({
  summary: z.string(),
  areaLabel: z.string(),
  english: wordingSchema.extend({ summary: z.string(), areaLabel: z.string() }),
  uncertainAreas: z.array(z.string()),
  sender: z.string(),
  isTest: z.boolean(),
  startsAt: timestampSchema,
  expiresAt: timestampSchema,
  countyCode: z.string(),
  shapes: z.array(z.unknown()).transform((shapes) => shapes.flatMap(readShapes)),
  isApproximate: z.boolean(),
  isMapOnly: z.boolean(),
  url: z.string(),
  links: z.array(z.object({ text: z.string(), url: z.string() })),
  weather: z.object({
    level: z.enum(WEATHER_LEVELS).nullable(),
    hazards: z.array(z.enum(HAZARDS)),
    code: z.string(),
    isAtSea: z.boolean(),
  }),
  laterPhases: z.array(
    z.object({ startsAt: timestampSchema, classification: classificationSchema.nullable() }),
  ),
  status: z.enum(['active', 'updated', 'ended']),
  endedAt: timestampSchema,
  missingSince: timestampSchema,
  earlierWordings: z.array(
    wordingSchema.extend({ english: wordingSchema.nullable(), updatedAt: timestampSchema }),
  ),
  previousVersion: wordingSchema.extend({
    english: wordingSchema.nullable(),
    areaLabel: z.string(),
    areas: z.array(z.string()),
    replacedAt: timestampSchema,
  }),
  pushedAt: timestampSchema,
});

const storedEventSchema = classificationSchema.merge(optionalFieldsSchema.partial()).extend({
  id: z.string(),
  source: z.enum(SOURCE_IDS),
  issuedAt: timestampSchema,
  updatedAt: timestampSchema,
  sourceUpdatedAt: timestampSchema,
  areas: z.array(z.string()).transform(expandAreaCodes),
});

/** JSON without the fields that hold their default, and with whole counties as one code. */
export function encodeEvent(event: Event): string {
  const stored: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(event)) {
    const isDefault = Array.isArray(value)
      ? value.length === 0
      : value === FIELD_DEFAULTS[field as keyof typeof FIELD_DEFAULTS];
    if (!isDefault) stored[field] = value;
  }
  return JSON.stringify({ ...stored, areas: compactAreaCodes(event.areas) });
}

export function decodeEvent(stored: unknown): Event | null {
  const result = storedEventSchema.safeParse(stored);
  return result.success ? { ...FIELD_DEFAULTS, ...result.data } : null;
}
