import { z } from 'zod/v3';

import type { Shape } from '@/domain/places/geometry';
import { createListField, flagField, idField, textField } from '@/domain/schemas/fieldSchemas';

import { mapInTimeSlices } from '../../async/timeSlicing';
import { toSourceError } from '../../http/sourceError';
import { readList } from '../listReader';
import type { Source, SourceDependencies } from '../source';
import { readRoadCondition, ROAD_CONDITION_FIELDS, toRoadEventId } from './roadConditionReader';
import { readWktShapes } from './trafficAreas';
import { type ObjectType, sendTrafficQuery } from './trafficQuery';
import { fetchTrafficUpdate } from './trafficSync';

const OBJECT_TYPE: ObjectType = { name: 'RoadCondition', schemaVersion: '1.3' };
/** Without geometry, the whole set of about 800 roads fits one page. */
const CONDITION_PAGE_SIZE = 2000;
/** About 0.8 MB a page. */
const GEOMETRY_PAGE_SIZE = 80;

const roadListSchema = createListField(z.object({ Id: idField, Deleted: flagField }));
const geometryListSchema = createListField(
  z.object({ Id: idField, Geometry: z.object({ WGS84: textField }) }),
);

/** Adds the shapes of roads that have none yet. Shapes hardly change, so each is fetched once. */
async function fetchMissingShapes(
  dependencies: SourceDependencies,
  items: readonly unknown[],
  shapesByEventId: Map<string, readonly Shape[]>,
): Promise<undefined> {
  const roadIds = roadListSchema
    .parse(items)
    .filter(({ Id, Deleted }) => !Deleted && !shapesByEventId.get(toRoadEventId(Id))?.length)
    .map(({ Id }) => Id);

  for (let start = 0; start < roadIds.length; start += GEOMETRY_PAGE_SIZE) {
    const value = roadIds.slice(start, start + GEOMETRY_PAGE_SIZE).join(',');
    const page = await sendTrafficQuery(dependencies, {
      objectType: OBJECT_TYPE,
      fields: ['Id', 'Geometry.WGS84'],
      filter: { operator: 'IN', name: 'Id', value },
      attributes: { limit: GEOMETRY_PAGE_SIZE },
    });
    await mapInTimeSlices(geometryListSchema.parse(page.items), ({ Id, Geometry }) =>
      shapesByEventId.set(toRoadEventId(Id), readWktShapes(Geometry.WGS84)),
    );
    if (page.error) throw page.error;
  }
}

export function createRoadConditionSource(dependencies: SourceDependencies): Source {
  return {
    fetchUpdate(request) {
      async function readItems(items: readonly unknown[]) {
        const shapesByEventId = new Map(request.knownEvents.map(({ id, shapes }) => [id, shapes]));
        const shapeError = await fetchMissingShapes(dependencies, items, shapesByEventId).catch(
          toSourceError,
        );
        const locator = await dependencies.getLocator();
        const { events, error } = await readList(items, (item) =>
          readRoadCondition(item, shapesByEventId, locator),
        );
        return { events, error: error ?? shapeError };
      }

      const plan = {
        sourceId: 'roadCondition' as const,
        objectType: OBJECT_TYPE,
        fields: ROAD_CONDITION_FIELDS,
        pageSize: CONDITION_PAGE_SIZE,
        readItems,
      };
      return fetchTrafficUpdate(dependencies, plan, request);
    },
  };
}
