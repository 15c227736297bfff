import type { Event } from '@/domain/events/event';
import type { FeedItem } from '@/domain/events/ranking';
import {
  type Cluster,
  getExpansionBox,
  type PointSet,
  type Viewport,
} from '@/domain/map/clustering';
import { avoidObstacles, findMarkerAt } from '@/domain/map/declutter';
import type { EventLayer } from '@/domain/map/eventLayer';
import type { MapContent, MapSelection } from '@/domain/map/selection';
import type { BoundingBox, Position } from '@/domain/places/geometry';
import type { ShelterRegister } from '@/domain/shelters/register';
import type { Translator } from '@/i18n/translator';
import type { MapMarker, MapOverlay } from '@/services/map/mapView';
import type { Colors } from '@/theme/colors';

import { createEventMarker, createIndicator, createShelterMarker } from './mapMarkers';
import { createHalo, createLeaderLine, createOverlays } from './mapOverlays';

/** A press zooms in, selects what is at that point, or does neither. */
interface PressResult {
  zoomBox?: BoundingBox;
  selection?: MapSelection;
}

interface Interaction {
  getPressResult(): PressResult;
  isInSelection?(selection: MapSelection): boolean;
}

/** `anchor` is the true position of a single shelter that has been moved aside. */
type SceneMarker = MapMarker & Interaction & { anchor?: Position };
type SceneOverlay = MapOverlay & Interaction;

interface Scene {
  markers: SceneMarker[];
  overlays: SceneOverlay[];
  viewport: Viewport;
  omittedRoadCount: number;
}

function resolveClusterPress(
  points: PointSet,
  cluster: Cluster,
  createSelection: (indexes: number[]) => MapSelection,
): PressResult {
  const zoomBox = getExpansionBox(points, cluster);
  if (zoomBox) return { zoomBox };
  return { selection: createSelection(cluster.getIndexes().sort((a, b) => a - b)) };
}

function getEventMarkers(layer: EventLayer, viewport: Viewport, translator: Translator) {
  const getEventIds = (indexes: number[]) =>
    indexes.flatMap((index) => layer.markerItems[index]?.event.id ?? []);
  return layer.getClusters(viewport).flatMap<SceneMarker>((cluster) => {
    const item = layer.markerItems[cluster.firstIndex];
    if (!item) return [];
    return {
      ...createEventMarker(item, cluster, cluster.pointCount, translator),
      getPressResult: () =>
        resolveClusterPress(layer.points, cluster, (indexes) => ({
          type: 'events',
          eventIds: new Set(getEventIds(indexes)),
        })),
      isInSelection: (selection) =>
        selection.type === 'events' &&
        getEventIds(cluster.getIndexes()).some((id) => selection.eventIds.has(id)),
    };
  });
}

function getShelterMarkers(
  register: ShelterRegister,
  eventMarkers: readonly MapMarker[],
  viewport: Viewport,
  translator: Translator,
): SceneMarker[] {
  const obstacles = eventMarkers.map(({ position }) => position);
  return avoidObstacles(register.getClusters(viewport), obstacles, viewport).map((cluster) => ({
    ...createShelterMarker(
      register.getShelter(cluster.firstIndex),
      cluster,
      cluster.pointCount,
      translator,
    ),
    anchor: cluster.pointCount === 1 ? cluster.anchor : undefined,
    getPressResult: () =>
      resolveClusterPress(register.points, cluster, (indexes) => ({
        type: 'shelters',
        indexes,
        register,
      })),
    isInSelection(selection) {
      if (selection.type !== 'shelters') return false;
      const indexes = cluster.getIndexes();
      return selection.indexes.some((index) => indexes.includes(index));
    },
  }));
}

export function createSceneBuilder(colors: Colors, translator: Translator) {
  // An overlay keeps its identity, so that it is not redrawn when the map or the user moves.
  const overlayCache = new WeakMap<Event, SceneOverlay[]>();

  function getEventOverlays(item: FeedItem): SceneOverlay[] {
    const { id, shapes } = item.event;
    const overlays =
      overlayCache.get(item.event) ??
      createOverlays(item, shapes, colors, translator).map<SceneOverlay>((overlay) => ({
        ...overlay,
        getPressResult: () => ({ selection: { type: 'events', eventIds: new Set([id]) } }),
        isInSelection: (selection) => selection.type === 'events' && selection.eventIds.has(id),
      }));
    overlayCache.set(item.event, overlays);
    return overlays;
  }

  function getLeaderLines(marker: SceneMarker): SceneOverlay[] {
    const { anchor, getPressResult } = marker;
    return anchor ? [{ ...createLeaderLine(marker, anchor, colors), getPressResult }] : [];
  }

  return {
    buildScene({ eventLayer, register }: MapContent, viewport: Viewport): Scene {
      const { shapeItems = [], omittedRoadCount = 0 } = eventLayer?.getShapes(viewport) ?? {};
      const eventMarkers = eventLayer ? getEventMarkers(eventLayer, viewport, translator) : [];
      const shelterMarkers = register
        ? getShelterMarkers(register, eventMarkers, viewport, translator)
        : [];
      return {
        markers: [...eventMarkers, ...shelterMarkers],
        overlays: [
          ...shapeItems.flatMap(getEventOverlays),
          ...shelterMarkers.flatMap(getLeaderLines),
        ],
        viewport,
        omittedRoadCount,
      };
    },

    /**
     * Marks `selection` and `position`. A native map gives a press to the topmost feature only, so
     * each indicator passes it on to what it marks or covers.
     */
    addIndicators(scene: Scene, selection: MapSelection | null, position: Position | null): Scene {
      const isSelected = (feature: Interaction) => selection && feature.isInSelection?.(selection);
      const halos = scene.overlays.filter(isSelected).map((overlay) => ({
        ...createHalo(overlay, colors, translator),
        getPressResult: overlay.getPressResult,
      }));
      const indicators = scene.markers.filter(isSelected).map((marker) => ({
        ...createIndicator('selection', marker.position, translator),
        getPressResult: marker.getPressResult,
      }));
      if (position) {
        indicators.push({
          ...createIndicator('position', position, translator),
          getPressResult: () =>
            findMarkerAt(scene.markers, position, scene.viewport)?.getPressResult() ?? {},
        });
      }
      return {
        ...scene,
        markers: [...scene.markers, ...indicators],
        overlays: [...scene.overlays, ...halos],
      };
    },
  };
}
