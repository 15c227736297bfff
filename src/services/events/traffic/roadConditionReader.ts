import type { IncomingEvent, Severity } from '@/domain/events/event';
import { createIncomingEvent } from '@/domain/events/incomingEvent';
import type { Shape } from '@/domain/places/geometry';
import type { MunicipalityLocator } from '@/domain/places/locator';
import {
  createObjectReader,
  readFlag,
  readId,
  readLine,
  readTime,
} from '@/domain/schemas/fieldSchemas';

import type { RoadShapeScope } from '../source';
import { findTrafficAreas, readCountyCodes, TRAFFIC_PAGE_URL } from './trafficAreas';

const NORMAL_CONDITION_CODE = '1';
/** Code 4, ice- and snow-covered, is an ordinary winter road and not the worst level. */
const SEVERITY_BY_CONDITION_CODE = new Map<string, Severity>([
  ['2', 'moderate'],
  ['3', 'severe'],
]);

function readWordList(value: unknown): string {
  return (Array.isArray(value) ? value : []).map(readLine).filter(Boolean).join(', ');
}

const ROAD_CONDITION_READERS = {
  Id: readId,
  Deleted: readFlag,
  ConditionCode: readId,
  ConditionText: readLine,
  ConditionInfo: readWordList,
  Warning: readWordList,
  Cause: readWordList,
  Measure: readWordList,
  LocationText: readLine,
  CountyNo: readCountyCodes,
  StartTime: readTime,
  EndTime: readTime,
  ModifiedTime: readTime,
};

const parseRoadCondition = createObjectReader(ROAD_CONDITION_READERS);

export const ROAD_CONDITION_FIELDS = Object.keys(ROAD_CONDITION_READERS);

export function toRoadEventId(roadId: string): string {
  return `roadCondition-${roadId}`;
}

export function isShapeInScope(conditionCode: string, scope: RoadShapeScope): boolean {
  if (scope === 'alerts') return SEVERITY_BY_CONDITION_CODE.get(conditionCode) === 'severe';
  return scope === 'all' || conditionCode !== NORMAL_CONDITION_CODE;
}

/** Null for a normal road without a shape, which can be neither listed nor drawn. */
export function readRoadCondition(
  rawItem: unknown,
  shapesByEventId: ReadonlyMap<string, readonly Shape[]>,
  locator: MunicipalityLocator,
): IncomingEvent | null {
  const road = parseRoadCondition(rawItem);
  if (!road.Id) throw new Error('Road condition has no Id');
  if (!road.ConditionCode) throw new Error(`Road condition Id=${road.Id} has no ConditionCode`);

  const id = toRoadEventId(road.Id);
  const shapes = shapesByEventId.get(id) ?? [];
  const isMapOnly = road.ConditionCode === NORMAL_CONDITION_CODE;
  if (isMapOnly && shapes.length === 0) return null;
  const severity = SEVERITY_BY_CONDITION_CODE.get(road.ConditionCode) ?? 'info';
  // The labels are Swedish because the values are, and the text is marked as Swedish as a whole.
  const details = {
    Väglag: road.ConditionInfo,
    Varning: road.Warning,
    Orsak: road.Cause,
    Åtgärd: road.Measure,
  };

  return createIncomingEvent({
    id,
    source: 'roadCondition',
    kind: 'roadCondition',
    severity,
    isRoutine: severity !== 'severe',
    isMapOnly,
    headline: [road.ConditionText, road.LocationText].filter(Boolean).join(': '),
    body: Object.entries(details)
      .flatMap(([label, words]) => (words ? `${label}: ${words}` : []))
      .join('\n'),
    issuedAt: road.StartTime,
    updatedAt: road.ModifiedTime,
    expiresAt: road.EndTime,
    areas: findTrafficAreas(shapes, road.CountyNo, locator),
    shapes,
    url: TRAFFIC_PAGE_URL,
  });
}
