import KDBush from 'kdbush';

import { type Cluster, createClusterer, type PointSet, type Viewport } from './clustering';
import { getPlacement } from './placement';
import { type EventKind, getSeverityRank, SEVERITIES, type Severity } from '../events/event';
import type { FeedItem } from '../events/ranking';
import { doBoxesIntersect } from '../places/geometry';

/** Past this count the least severe roads are left out until the user zooms in. */
const MAX_ROAD_COUNT = 200;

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

export interface EventLayer {
  /** Every item that passes the filters, drawn or not. */
  items: readonly FeedItem[];
  points: PointSet;
  /** The items behind `points`, by index. The lowest index of a cluster is its most severe. */
  markerItems: readonly FeedItem[];
  /** The items with neither a marker nor a shape, most severe first. */
  unplacedItems: readonly FeedItem[];
  getClusters(viewport: Viewport): Cluster[];
  /** `shapeItems` have their polygons or lines drawn in `viewport`, the most severe last. */
  getShapes(viewport: Viewport): { shapeItems: FeedItem[]; omittedRoadCount: number };
}

export const isRoadItem = ({ event }: FeedItem) => event.source === 'roadCondition';

/** `items` are the result of `filterMapItems`. */
export function createEventLayer(items: readonly FeedItem[], homeCode: string | null): EventLayer {
  const placements = items.map((item) => ({ item, ...getPlacement(item.event, homeCode) }));
  const markers = placements.flatMap(({ item, position }) => (position ? { item, position } : []));
  const overlays = placements.flatMap(({ item, overlayBox }) =>
    overlayBox ? { item, overlayBox } : [],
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
    items,
    points,
    markerItems: markers.map(({ item }) => item),
    unplacedItems: placements
      .filter(({ position, overlayBox }) => !position && !overlayBox)
      .map(({ item }) => item),
    getClusters: createClusterer(points),
    getShapes({ box }) {
      const itemsInView = overlays
        .filter(({ overlayBox }) => doBoxesIntersect(overlayBox, box))
        .map(({ item }) => item);
      const omittedRoads = new Set(itemsInView.filter(isRoadItem).slice(MAX_ROAD_COUNT));
      return {
        shapeItems: itemsInView.filter((item) => !omittedRoads.has(item)).reverse(),
        omittedRoadCount: omittedRoads.size,
      };
    },
  };
}
