import { z } from 'zod/v3';

import type { Shape } from '@/domain/places/geometry';
import { createListField, idField, textField } from '@/domain/schemas/fieldSchemas';

import { mapInTimeSlices } from '../../async/timeSlicing';
import { type SourceError, toSourceError } from '../../http/sourceError';
import { readList } from '../listReader';
import {
  ROAD_SHAPE_SCOPES,
  type RoadShapeScope,
  type Source,
  type SourceDependencies,
} from '../source';
import {
  isShapeInScope,
  readRoadCondition,
  ROAD_CONDITION_FIELDS,
  toRoadEventId,
} from './roadConditionReader';
import { readWktShapes } from './trafficAreas';
import { type ObjectType, sendTrafficQuery, type TrafficConnection } from './trafficQuery';
import { fetchTrafficUpdate } from './trafficSync';

const OBJECT_TYPE: ObjectType = { name: 'RoadCondition', schemaVersion: '1.3' };
/** Without geometry, the whole set of about 800 roads fits one page. */
const CONDITION_PAGE_SIZE = 2000;
/** About 0.8 MB a page. */
const GEOMETRY_PAGE_SIZE = 80;

const roadListSchema = createListField(z.object({ Id: idField, ConditionCode: idField }));
const geometryListSchema = createListField(
  z.object({ Id: idField, Geometry: z.object({ WGS84: textField }) }),
);

/** Adds the shapes of roads that have none yet. Shapes hardly change, so each is fetched once. */
async function fetchMissingShapes(
  connection: TrafficConnection,
  items: readonly unknown[],
  scope: RoadShapeScope,
  shapesByEventId: Map<string, readonly Shape[]>,
): Promise<undefined> {
  const roadIds = roadListSchema
    .parse(items)
    .filter(({ ConditionCode }) => isShapeInScope(ConditionCode, scope))
    .filter(({ Id }) => !shapesByEventId.get(toRoadEventId(Id))?.length)
    .map(({ Id }) => Id);

  for (let start = 0; start < roadIds.length; start += GEOMETRY_PAGE_SIZE) {
    const value = roadIds.slice(start, start + GEOMETRY_PAGE_SIZE).join(',');
    const page = await sendTrafficQuery(connection, {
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
    async fetchUpdate(request) {
      const connection = { ...request, trafficApiKey: dependencies.trafficApiKey };
      const scope = dependencies.getRoadShapeScope();
      let shapeError: SourceError | undefined;

      async function readItems(items: readonly unknown[]) {
        const shapesByEventId = new Map(request.knownEvents.map(({ id, shapes }) => [id, shapes]));
        shapeError = await fetchMissingShapes(connection, items, scope, shapesByEventId).catch(
          toSourceError,
        );
        const locator = await dependencies.getLocator();
        return readList(items, (item) => readRoadCondition(item, shapesByEventId, locator));
      }

      const plan = {
        sourceId: 'roadCondition' as const,
        objectType: OBJECT_TYPE,
        fields: ROAD_CONDITION_FIELDS,
        pageSize: CONDITION_PAGE_SIZE,
        readItems,
      };
      // A delta names only changed roads, so a wider scope needs a full listing.
      const isScopeWider =
        ROAD_SHAPE_SCOPES.indexOf(scope) >
        ROAD_SHAPE_SCOPES.indexOf(request.sync.roadShapeScope ?? 'alerts');
      const sync = isScopeWider ? {} : request.sync;
      const update = await fetchTrafficUpdate(plan, { ...connection, sync });

      // After a failure the previous state is kept, so that the same roads are fetched again.
      const error = update.error ?? shapeError;
      if (error) return { ...update, error, sync: request.sync };
      return { ...update, sync: { ...update.sync, roadShapeScope: scope } };
    },
  };
}
