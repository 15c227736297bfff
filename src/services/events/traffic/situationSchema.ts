import {
  createObjectReader,
  isObject,
  readFlag,
  readId,
  readLine,
  readText,
  readTime,
} from '@/domain/schemas/fieldSchemas';

import { readCountyCodes } from './trafficAreas';

/** Recorded situations have a handful. The work of classifying grows with the square of the count. */
const MAX_DEVIATION_COUNT = 100;

interface RawGeometry {
  WGS84?: unknown;
  Point?: RawGeometry | null;
  Line?: RawGeometry | null;
}

/** The WKT of the point and of the line. */
function readGeometry(value: unknown): string[] {
  const geometry = value as RawGeometry | null | undefined;
  return [geometry?.Point?.WGS84 ?? geometry?.WGS84, geometry?.Line?.WGS84].map(readText);
}

const DEVIATION_READERS = {
  Id: readId,
  MessageType: readLine,
  MessageTypeValue: readLine,
  MessageCode: readLine,
  MessageCodeValue: readLine,
  IconId: readLine,
  Header: readLine,
  Message: readText,
  LocationDescriptor: readLine,
  TemporaryLimit: readLine,
  RoadNumber: readLine,
  RoadName: readLine,
  CountyNo: readCountyCodes,
  StartTime: readTime,
  EndTime: readTime,
  ValidUntilFurtherNotice: readFlag,
  CreationTime: readTime,
  VersionTime: readTime,
  Suspended: readFlag,
  Geometry: readGeometry,
};

const readDeviation = createObjectReader(DEVIATION_READERS);

/** Throws for a malformed list, which makes the whole situation unreadable. */
function readDeviations(value: unknown = []): Deviation[] {
  if (!Array.isArray(value) || value.length > MAX_DEVIATION_COUNT) {
    throw new Error(`Deviation is not an array of at most ${MAX_DEVIATION_COUNT} items`);
  }
  return value.map(readDeviation);
}

export const parseSituation = createObjectReader({ Id: readId, Deviation: readDeviations });

/** The readable deviations of a situation that `parseSituation` rejects. */
export function salvageDeviations(rawItem: unknown): Deviation[] {
  const value = isObject(rawItem) && rawItem.Deviation;
  return Array.isArray(value) ? value.filter(isObject).map(readDeviation) : [];
}

export type Deviation = ReturnType<typeof readDeviation>;

/** Derived from the readers, so that the request asks for exactly what the reader uses. */
export const SITUATION_FIELDS = [
  'Id',
  'Deleted',
  ...Object.keys(DEVIATION_READERS)
    .flatMap((name) => (name === 'Geometry' ? [`${name}.Point.WGS84`, `${name}.Line.WGS84`] : name))
    .map((name) => `Deviation.${name}`),
];
