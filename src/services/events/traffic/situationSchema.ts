import { z } from 'zod/v3';

import {
  createLenientObject,
  createListField,
  idField,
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

const deviationSchema = createLenientObject(DEVIATION_READERS);

export const situationSchema = z.object({
  Id: idField.optional(),
  Deviation: z.array(deviationSchema).max(MAX_DEVIATION_COUNT).optional(),
});

/** What can be read of a situation that `situationSchema` rejects. */
export const partialSituationSchema = z.object({ Deviation: createListField(deviationSchema) });

export type Deviation = z.output<typeof deviationSchema>;

/** Derived from the schema, so that the request asks for exactly what the reader uses. */
export const SITUATION_FIELDS = [
  'Id',
  'Deleted',
  ...Object.keys(DEVIATION_READERS)
    .flatMap((name) => (name === 'Geometry' ? [`${name}.Point.WGS84`, `${name}.Line.WGS84`] : name))
    .map((name) => `Deviation.${name}`),
];
