import type { Geometry } from 'geojson';

type BilingualText = readonly [sv: string, en: string];

const LEVEL_NAMES = {
  MESSAGE: ['Meddelande', 'Message'],
  YELLOW: ['Gul', 'Yellow'],
  ORANGE: ['Orange', 'Orange'],
  RED: ['Röd', 'Red'],
} as const;

interface WarningOptions {
  id: number;
  time: number;
  startTime?: number;
  endTime?: number;
  code: string;
  name: BilingualText;
  level: keyof typeof LEVEL_NAMES;
  areaName: BilingualText;
  /** County or sea district numbers. */
  areaIds: readonly number[];
  geometry?: Geometry;
  incident: BilingualText;
  effects?: BilingualText;
}

const toText = ([sv, en]: BilingualText) => ({ sv, en });
const toIsoTime = (epochMs: number) => new Date(epochMs).toISOString();

/** A warning with one warning area, as SMHI sends it. */
export function buildWarning(options: WarningOptions) {
  const { id, code, level, geometry, effects } = options;
  const event = { ...toText(options.name), code };
  const descriptions = [
    effects && {
      title: { sv: 'Vad ska jag tänka på?', en: 'What should I think about?', code: 'AFFECT' },
      text: toText(effects),
    },
    {
      title: { sv: 'Händelsebeskrivning', en: 'Description of incident', code: 'INCIDENT' },
      text: toText(options.incident),
    },
  ];
  const warningArea = {
    id: id * 10,
    created: toIsoTime(options.time),
    published: toIsoTime(options.time),
    approximateStart: toIsoTime(options.startTime ?? options.time),
    approximateEnd: options.endTime === undefined ? undefined : toIsoTime(options.endTime),
    warningLevel: { ...toText(LEVEL_NAMES[level]), code: level },
    eventDescription: event,
    areaName: toText(options.areaName),
    affectedAreas: options.areaIds.map((areaId) => ({ id: areaId, ...toText(options.areaName) })),
    descriptions: descriptions.filter(Boolean),
    area: geometry && { type: 'Feature', geometry },
  };
  return { id, normalProbability: true, event, descriptions: [], warningAreas: [warningArea] };
}
