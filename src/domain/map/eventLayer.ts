import KDBush from 'kdbush';

import { type Cluster, createClusterer, type PointSet, type Viewport } from './clustering';
import {
  type Event,
  type EventKind,
  getSeverityRank,
  SEVERITIES,
  type Severity,
} from '../events/event';
import type { FeedItem } from '../events/ranking';
import { isWarningSource } from '../events/sourcePolicies';
import {
  type BoundingBox,
  doBoxesIntersect,
  getBoundingBox,
  getBoxCenter,
  getDistanceMeters,
  getPaths,
  type Position,
  toPointShape,
  toPosition,
} from '../places/geometry';
import { findMunicipality } from '../places/municipalities';

/** Past this count the least severe shapes are left out until the user zooms in. */
const MAX_SHAPE_ITEM_COUNT = 200;

interface MapFilters {
  hiddenKinds: readonly EventKind[];
  minSeverity: Severity;
  /** Shelters follow only this switch, since they have no severity. */
  showsShelters: boolean;
}

export function countActiveFilters({
  hiddenKinds,
  minSeverity,
  showsShelters,
}: MapFilters): number {
  return hiddenKinds.length + Number(minSeverity !== 'info') + Number(!showsShelters);
}

/** The ongoing items that pass the filters, most severe first and otherwise in the given order. */
export function filterMapItems(items: readonly FeedItem[], filters: MapFilters): FeedItem[] {
  const shownItems = items.filter(
    ({ event, isEnded }) => !isEnded && !filters.hiddenKinds.includes(event.kind),
  );
  return SEVERITIES.slice(getSeverityRank(filters.minSeverity))
    .reverse()
    .flatMap((severity) => shownItems.filter(({ event }) => event.severity === severity));
}

/** The seat nearest the middle of the event's municipalities, which is always inside them. */
function findCentralSeat(event: Event): Position | undefined {
  const seats = event.areas.flatMap((code) => findMunicipality(code) ?? []);
  const center = getBoxCenter(getBoundingBox(seats.map(toPointShape)));
  const distances = seats.map((seat) => getDistanceMeters(seat, center));
  return seats[distances.indexOf(Math.min(...distances))];
}

/** A road condition is only a line, and a police event with only a county has no position. */
function findMarkerPosition(event: Event, box: BoundingBox): Position | undefined {
  const [shape] = event.shapes;
  if (event.source === 'roadCondition') return undefined;
  if (!shape) return event.source === 'police' ? undefined : findCentralSeat(event);
  if (shape.type === 'Polygon') return getBoxCenter(box);
  const path = getPaths(shape)[0] ?? [];
  return path.slice(Math.floor(path.length / 2)).map(toPosition)[0];
}

const placementCache = new WeakMap<Event, { box: BoundingBox; position?: Position }>();

function getPlacement(event: Event) {
  let placement = placementCache.get(event);
  if (!placement) {
    const box = getBoundingBox(event.shapes);
    placement = { box, position: findMarkerPosition(event, box) };
    placementCache.set(event, placement);
  }
  return placement;
}

/** A wide warning without a shape is marked at home, so that it is in the view the map opens on. */
function getHomePlacement({ source, shapes, areas }: Event, homeCode: string | null) {
  const isMarkedAtHome =
    homeCode && shapes.length === 0 && isWarningSource(source) && areas.includes(homeCode);
  return isMarkedAtHome ? { position: findMunicipality(homeCode) } : undefined;
}

export interface EventLayer {
  points: PointSet;
  /** The items behind `points`, by index. The lowest index of a cluster is its most severe. */
  markerItems: readonly FeedItem[];
  getClusters(viewport: Viewport): Cluster[];
  /** The items whose polygons or lines are drawn in `viewport`, the most severe last. */
  getShapeItems(viewport: Viewport): FeedItem[];
}

/** `items` are the result of `filterMapItems`. */
export function createEventLayer(items: readonly FeedItem[], homeCode: string | null): EventLayer {
  const placedItems = items.map((item) => ({
    item,
    ...getPlacement(item.event),
    ...getHomePlacement(item.event, homeCode),
  }));
  const markers = placedItems.flatMap(({ item, position }) => (position ? { item, position } : []));
  const shapeItems = placedItems.filter(
    ({ item: { event } }) =>
      event.source !== 'traffic' && event.shapes.some(({ type }) => type !== 'Point'),
  );

  const spatialIndex = new KDBush(markers.length);
  for (const { position } of markers) spatialIndex.add(position.lon, position.lat);
  spatialIndex.finish();
  const points: PointSet = {
    findInBox: (box) => spatialIndex.range(...box),
    getLon: (index) => markers[index]?.position.lon ?? NaN,
    getLat: (index) => markers[index]?.position.lat ?? NaN,
  };

  return {
    points,
    markerItems: markers.map(({ item }) => item),
    getClusters: createClusterer(points),
    getShapeItems: (viewport) =>
      shapeItems
        .filter(({ box }) => doBoxesIntersect(box, viewport.box))
        .slice(0, MAX_SHAPE_ITEM_COUNT)
        .map(({ item }) => item)
        .reverse(),
  };
}
