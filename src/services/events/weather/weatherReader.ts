import { z } from 'zod/v3';

import {
  type EventText,
  type Hazard,
  type IncomingEvent,
  SEVERITY_BY_LEVEL,
  WEATHER_LEVELS,
} from '@/domain/events/event';
import { createIncomingEvent } from '@/domain/events/incomingEvent';
import type { Shape } from '@/domain/places/geometry';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { expandAreaCodes, findCounty, getCountyCode } from '@/domain/places/municipalities';
import {
  createListField,
  idField,
  lineField,
  textField,
  timeField,
} from '@/domain/schemas/fieldSchemas';
import type { Language } from '@/domain/text/language';

import { normalizeParagraphs } from '../plainText';
import { readShapes, simplifyShapes } from '../shapeReader';

/** Warnings carry no link of their own. */
const WARNINGS_PAGE_URL =
  'https://www.smhi.se/vader/varningar-och-brandrisk/varningar-och-meddelanden/varningar';
const SHAPE_TOLERANCE_DEGREES = 0.004;
const FIRST_SEA_DISTRICT_ID = 41;
const LAST_SEA_DISTRICT_ID = 58;
const SEA_EVENT_CODES = ['WIND_SEA', 'ICE_ACCRETION', 'LOW_SEA_LEVEL'];

const HAZARDS_BY_CODE = new Map<string, Hazard[]>([
  ['WIND', ['wind']],
  ['WIND_MOUNTAINS', ['wind']],
  ['WIND_MOUNTAINS_SNOW', ['wind', 'snow']],
  ['WIND_SNOW', ['snow', 'wind']],
  ['SNOW', ['snow']],
  ['BLACK_ICE', ['slippery']],
  ['RAIN', ['rain']],
  ['FIRE', ['wildfire']],
  ['HIGH_TEMPERATURES', ['heat']],
]);

const SUMMARY_DESCRIPTION_CODE = 'INCIDENT';

const codeField = lineField.transform((code) => code.toUpperCase());
const codedTextField = z
  .object({ sv: lineField, en: lineField, code: codeField })
  .catch({ sv: '', en: '', code: '' });
const descriptionsField = createListField(
  z.object({ title: codedTextField, text: z.object({ sv: textField, en: textField }) }),
);

const affectedAreasField = createListField(z.object({ id: idField, sv: lineField, en: lineField }));

const warningAreaSchema = z.object({
  warning: z.object({
    id: idField,
    event: codedTextField,
    areaName: codedTextField,
    descriptions: descriptionsField,
  }),
  area: z.object({
    id: idField,
    created: timeField,
    published: timeField,
    approximateStart: timeField,
    approximateEnd: timeField,
    warningLevel: codedTextField,
    eventDescription: codedTextField,
    areaName: codedTextField,
    affectedAreas: affectedAreasField,
    descriptions: descriptionsField,
    area: z.unknown().transform(readShapes),
  }),
});
type WarningArea = z.output<typeof warningAreaSchema>;

const warningSchema = z.object({ warningAreas: z.array(z.unknown()) }).passthrough();

/** One item per warning area. A malformed warning stays as one item, which the reader rejects. */
export function splitIntoWarningAreas(rawWarning: unknown): unknown[] {
  const result = warningSchema.safeParse(rawWarning);
  if (!result.success) return [rawWarning];
  const { warningAreas, ...warning } = result.data;
  return warningAreas.map((area) => ({ warning, area }));
}

const affectedAreasSchema = z.object({
  area: z.object({ affectedAreas: z.array(z.object({ id: idField })).nonempty() }),
});

function toCountyCodes(affectedAreas: readonly { id: string }[]): string[] {
  return affectedAreas.map(({ id }) => id.padStart(2, '0')).filter(findCounty);
}

/** The counties of an otherwise unreadable item; empty at sea. Null unless every area is known. */
export function readWarningCounties(rawItem: unknown): string[] | null {
  const affectedAreas = affectedAreasSchema.safeParse(rawItem).data?.area.affectedAreas;
  if (!affectedAreas) return null;
  const landAreas = affectedAreas.filter(({ id }) => !isSeaDistrictId(id));
  const countyCodes = toCountyCodes(landAreas);
  return countyCodes.length === landAreas.length ? countyCodes : null;
}

export function readWarningArea(rawItem: unknown, locator: MunicipalityLocator): IncomingEvent {
  const item = warningAreaSchema.parse(rawItem);
  const { warning, area } = item;
  const { code } = warning.event;
  const level =
    WEATHER_LEVELS.find((name) => name === area.warningLevel.code.toLowerCase()) ?? null;

  const countyCodes = toCountyCodes(area.affectedAreas);
  const isAtSea =
    countyCodes.length === 0 &&
    (SEA_EVENT_CODES.includes(code) || area.affectedAreas.some(({ id }) => isSeaDistrictId(id)));
  const areas = isAtSea ? [] : findMunicipalities(area.area, countyCodes, locator);
  if (!isAtSea && areas.length === 0) {
    throw new Error(`Warning area id=${area.id} has no usable shape or county`);
  }

  const hasEnglish = Boolean(area.eventDescription.en || warning.event.en);
  return createIncomingEvent({
    ...readText(item, 'sv'),
    english: hasEnglish ? readText(item, 'en') : null,
    id: `weather-${warning.id}-${area.id}`,
    source: 'weather',
    kind: 'weatherWarning',
    severity: level ? SEVERITY_BY_LEVEL[level] : 'moderate',
    weather: { level, hazards: HAZARDS_BY_CODE.get(code) ?? ['other'], code, isAtSea },
    isRoutine: isAtSea || (code === 'WATER_SHORTAGE' && level === 'message'),
    issuedAt: area.created,
    updatedAt: area.published,
    startsAt: area.approximateStart,
    // An end before the start is a fault, and must not make the warning look expired.
    expiresAt:
      (area.approximateEnd ?? '') > (area.approximateStart ?? '') ? area.approximateEnd : null,
    areas,
    shapes: simplifyShapes(area.area, SHAPE_TOLERANCE_DEGREES),
    url: WARNINGS_PAGE_URL,
  });
}

function isSeaDistrictId(id: string): boolean {
  return Number(id) >= FIRST_SEA_DISTRICT_ID && Number(id) <= LAST_SEA_DISTRICT_ID;
}

/** A listed county may be barely touched, so the shape decides wherever there is one. */
function findMunicipalities(
  shapes: readonly Shape[],
  countyCodes: readonly string[],
  locator: MunicipalityLocator,
): readonly string[] {
  const codes = locator
    .findInShapes(shapes)
    .filter((code) => countyCodes.length === 0 || countyCodes.includes(getCountyCode(code)));
  return codes.length > 0 ? codes : expandAreaCodes(countyCodes);
}

/** The body is one paragraph per description, with SMHI's title on its first line. */
function readText({ warning, area }: WarningArea, language: Language): EventText {
  const selectText = (text: Record<Language, string>) => text[language] || text.sv;
  const descriptions = [...warning.descriptions, ...area.descriptions]
    .map(({ title, text }) => ({
      title,
      // Flood warnings have held a literal backslash and "n" in place of a line break.
      text: normalizeParagraphs(selectText(text).replace(/\\n/g, '\n')).replace(/\n+/g, '\n'),
    }))
    .filter(({ text }) => text);
  const paragraphs = descriptions.map(({ title, text }) => `${selectText(title)}\n${text}`.trim());
  const summary =
    descriptions.find(({ title }) => title.code === SUMMARY_DESCRIPTION_CODE) ?? descriptions[0];
  const areaNames = [warning.areaName, area.areaName].map(selectText).filter(Boolean);

  return {
    headline: selectText(area.eventDescription) || selectText(warning.event),
    body: paragraphs.join('\n\n'),
    summary: summary?.text ?? '',
    areaLabel: (areaNames.length > 0 ? areaNames : area.affectedAreas.map(selectText)).join(', '),
  };
}
