import { z } from 'zod/v3';

import {
  createListField,
  flagField,
  idField,
  lineField,
  textField,
  timeField,
} from '@/domain/schemas/fieldSchemas';

/** The portal has sent both PascalCase and camelCase keys, so keys are matched in lower case. */
function createCaselessObject<Fields extends z.ZodRawShape>(fields: Fields) {
  return z.preprocess((value) => {
    const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
    return Object.fromEntries(entries.map(([key, field]) => [key.toLowerCase(), field]));
  }, z.object(fields));
}

/** Geometry has been reported both as an object and as a JSON string. */
function parseEmbeddedJson(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return null;
  }
}

const areaSchema = z.preprocess(
  (value) => (typeof value === 'string' ? { description: value } : value),
  createCaselessObject({
    type: lineField,
    description: lineField,
    coordinate: lineField,
    geometryinformation: z.preprocess(
      parseEmbeddedJson,
      createCaselessObject({ geometry: z.unknown().transform(parseEmbeddedJson) }),
    ),
  }),
);

const linkSchema = createCaselessObject({ text: textField, url: textField });

/** Accepts any value, since nothing may be required of a VMA item. */
export const crisisItemSchema = createCaselessObject({
  identifier: idField.nullable().catch(null),
  headline: textField,
  preamble: textField,
  pushmessage: textField,
  bodytext: textField,
  mobilebody: textField,
  published: timeField,
  updated: timeField,
  web: textField,
  sendername: lineField,
  istest: flagField,
  links: createListField(linkSchema),
  bodylinks: createListField(linkSchema),
  area: createListField(areaSchema),
});

export type CrisisItem = z.output<typeof crisisItemSchema>;
export type CrisisArea = z.output<typeof areaSchema>;
