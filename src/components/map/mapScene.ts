import type { FeedItem } from '@/domain/events/ranking';
import {
  type Cluster,
  getExpansionBox,
  type PointSet,
  type Viewport,
} from '@/domain/map/clustering';
import { avoidObstacles } from '@/domain/map/declutter';
import type { EventLayer } from '@/domain/map/eventLayer';
import type { BoundingBox } from '@/domain/places/geometry';
import type { ShelterRegister } from '@/domain/shelters/register';
import type { Shelter } from '@/domain/shelters/shelter';
import type { Translator } from '@/i18n/translator';
import type { MapMarker, MapOverlay } from '@/services/map/mapView';
import type { Colors } from '@/theme/colors';

import { createEventMarker, createOverlays, createShelterMarker } from './mapFeatures';

/** Events are held by id, so that an open card follows their updates. */
export type SelectedEntry = { eventId: string } | { shelter: Shelter };

/** A press either zooms in or selects what is at that point. */
type PressResult = { zoomBox: BoundingBox } | { entries: SelectedEntry[] };

interface Pressable {
  getPressResult(): PressResult;
}

type SceneMarker = MapMarker & Pressable;
type SceneOverlay = MapOverlay & Pressable;

function resolveClusterPress(
  points: PointSet,
  cluster: Cluster,
  getEntry: (index: number) => SelectedEntry,
): PressResult {
  const zoomBox = getExpansionBox(points, cluster);
  return zoomBox
    ? { zoomBox }
    : {
        entries: cluster
          .getIndexes()
          .sort((a, b) => a - b)
          .map(getEntry),
      };
}

export function getEventMarkers(
  layer: EventLayer,
  viewport: Viewport,
  translator: Translator,
): SceneMarker[] {
  const getEntry = (index: number) => ({ eventId: layer.markerItems[index]?.event.id ?? '' });
  return layer.getClusters(viewport).flatMap((cluster) => {
    const item = layer.markerItems[cluster.firstIndex];
    if (!item) return [];
    return {
      ...createEventMarker(item, cluster, cluster.pointCount, translator),
      getPressResult: () => resolveClusterPress(layer.points, cluster, getEntry),
    };
  });
}

export function getShelterMarkers(
  register: ShelterRegister,
  eventMarkers: readonly MapMarker[],
  viewport: Viewport,
  translator: Translator,
): SceneMarker[] {
  const getEntry = (index: number) => ({ shelter: register.getShelter(index) });
  const obstacles = eventMarkers.map(({ position }) => position);
  return avoidObstacles(register.getClusters(viewport), obstacles, viewport).map((cluster) => ({
    ...createShelterMarker(
      register.getShelter(cluster.firstIndex),
      cluster,
      cluster.pointCount,
      translator,
    ),
    getPressResult: () => resolveClusterPress(register.points, cluster, getEntry),
  }));
}

/** Returns a memoized function, so that an overlay is not redrawn when the map moves. */
export function createOverlayProvider(colors: Colors, translator: Translator) {
  const cache = new WeakMap<FeedItem, SceneOverlay[]>();
  return function getOverlays(item: FeedItem): SceneOverlay[] {
    const overlays =
      cache.get(item) ??
      createOverlays(item, item.event.shapes, colors, translator).map((overlay) => ({
        ...overlay,
        getPressResult: () => ({ entries: [{ eventId: item.event.id }] }),
      }));
    cache.set(item, overlays);
    return overlays;
  };
}
