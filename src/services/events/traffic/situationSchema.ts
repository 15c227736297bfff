import { z } from 'zod/v3';

import {
  createListField,
  flagField,
  idField,
  lineField,
  textField,
  timeField,
} from '@/domain/schemas/fieldSchemas';

import { countyCodesField } from './trafficAreas';

/** Recorded situations have a handful. The work of classifying grows with the square of the count. */
const MAX_DEVIATION_COUNT = 100;

const wktField = z.object({ WGS84: textField }).optional().catch(undefined);

const deviationSchema = z.object({
  Id: idField.optional().catch(undefined),
  MessageType: lineField,
  MessageTypeValue: lineField,
  MessageCode: lineField,
  MessageCodeValue: lineField,
  IconId: lineField,
  Header: lineField,
  Message: textField,
  LocationDescriptor: lineField,
  TemporaryLimit: lineField,
  RoadNumber: lineField,
  RoadName: lineField,
  CountyNo: countyCodesField,
  StartTime: timeField,
  EndTime: timeField,
  ValidUntilFurtherNotice: flagField,
  CreationTime: timeField,
  VersionTime: timeField,
  Suspended: flagField,
  Geometry: z
    .object({ Point: wktField, Line: wktField, WGS84: textField })
    .optional()
    .catch(undefined),
});

export const situationSchema = z.object({
  Id: idField.optional(),
  Deleted: flagField,
  Deviation: z.array(deviationSchema).max(MAX_DEVIATION_COUNT).optional(),
});

/** What can be read of a situation that `situationSchema` rejects. */
export const partialSituationSchema = z.object({ Deviation: createListField(deviationSchema) });

export type Deviation = z.output<typeof deviationSchema>;

/** Derived from the schema, so that the request asks for exactly what the reader uses. */
export const SITUATION_FIELDS = [
  'Id',
  'Deleted',
  ...Object.keys(deviationSchema.shape)
    .flatMap((name) => (name === 'Geometry' ? [`${name}.Point.WGS84`, `${name}.Line.WGS84`] : name))
    .map((name) => `Deviation.${name}`),
];
