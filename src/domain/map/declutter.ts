import { getPixelScale } from './camera';
import type { Cluster, Viewport } from './clustering';
import { isInBox, type Position } from '../places/geometry';

const MIN_SPACING_PX = 46;
const DIRECTION_COUNT = 8;
/** Candidate displacements in pixels, smallest first. */
const OFFSETS_PX = [24, 48, 68, 96].flatMap((distance) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: distance * Math.sin(angle), y: distance * Math.cos(angle) };
  }),
);

export interface PlacedCluster extends Cluster {
  /** The true position, when the cluster has been moved aside. */
  anchor?: Position;
}

/**
 * Moves `clusters` out from under `obstacles`, where they could be neither seen nor tapped.
 * None is dropped: one with no free position nearby takes the least crowded one.
 */
export function avoidObstacles(
  clusters: readonly Cluster[],
  obstacles: readonly Position[],
  viewport: Viewport,
): PlacedCluster[] {
  const { lonPerPx, latPerPx, getSpacingPx } = getPixelScale(viewport);
  const getClearancePx = (position: Position, others: readonly Position[]) =>
    others.reduce((min, other) => Math.min(min, getSpacingPx(position, other)), MIN_SPACING_PX);

  function findClearestPosition(start: Position, others: readonly Position[]): Position {
    let best = { position: start, clearancePx: getClearancePx(start, others) };
    for (const { x, y } of OFFSETS_PX) {
      if (best.clearancePx === MIN_SPACING_PX) break;
      const position = { lon: start.lon + x * lonPerPx, lat: start.lat + y * latPerPx };
      const clearancePx = isInBox(position, viewport.box) ? getClearancePx(position, others) : 0;
      if (clearancePx > best.clearancePx) best = { position, clearancePx };
    }
    return best.position;
  }

  const placedClusters: PlacedCluster[] = [];
  const blockedPositions = [...obstacles];
  // Largest first, so that a city's cluster displaces a village's and not the reverse.
  for (const cluster of [...clusters].sort((a, b) => b.pointCount - a.pointCount)) {
    if (getClearancePx(cluster, blockedPositions) === MIN_SPACING_PX) {
      placedClusters.push(cluster);
      continue;
    }
    const position = findClearestPosition(cluster, [...obstacles, ...placedClusters]);
    placedClusters.push({ ...cluster, ...position, anchor: cluster });
    blockedPositions.push(position);
  }
  return placedClusters;
}

/** The nearest of `markers` that covers `position`. */
export function findMarkerAt<Marker extends { position: Position }>(
  markers: readonly Marker[],
  position: Position,
  viewport: Viewport,
): Marker | undefined {
  const { getSpacingPx } = getPixelScale(viewport);
  const getOffsetPx = (marker: Marker) => getSpacingPx(marker.position, position);
  return markers
    .filter((marker) => getOffsetPx(marker) <= MIN_SPACING_PX / 2)
    .sort((a, b) => getOffsetPx(a) - getOffsetPx(b))[0];
}
