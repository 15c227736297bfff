import type { Cluster, Viewport } from './clustering';
import { getBoxCenter, getLongitudeScale, type Position } from '../places/geometry';

const MIN_SPACING_PX = 46;
const DIRECTION_COUNT = 8;
/** Candidate displacements in pixels, smallest first. */
const OFFSETS_PX = [24, 48, 68].flatMap((distance) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: distance * Math.sin(angle), y: distance * Math.cos(angle) };
  }),
);

/**
 * Keeps `clusters` from lying under `obstacles`, where they could not be tapped. A cluster moves
 * aside. A single point must not be drawn in the wrong place, so it waits for a closer zoom.
 */
export function avoidObstacles(
  clusters: readonly Cluster[],
  obstacles: readonly Position[],
  { box, widthPx }: Viewport,
): Cluster[] {
  const lonPerPx = (box[2] - box[0]) / widthPx;
  const latPerPx = lonPerPx * getLongitudeScale(getBoxCenter(box).lat);
  const isClearOf = (position: Position, others: readonly Position[]) =>
    others.every(
      ({ lon, lat }) =>
        Math.abs(lon - position.lon) >= MIN_SPACING_PX * lonPerPx ||
        Math.abs(lat - position.lat) >= MIN_SPACING_PX * latPerPx,
    );

  const placedClusters: Cluster[] = [];
  const blockedPositions = [...obstacles];
  // Largest first, so that a city's cluster displaces a village's and not the reverse.
  for (const cluster of [...clusters].sort((a, b) => b.pointCount - a.pointCount)) {
    if (isClearOf(cluster, blockedPositions)) {
      placedClusters.push(cluster);
      continue;
    }
    const freePosition = OFFSETS_PX.map(({ x, y }) => ({
      lon: cluster.lon + x * lonPerPx,
      lat: cluster.lat + y * latPerPx,
    })).find(
      (position) => isClearOf(position, blockedPositions) && isClearOf(position, placedClusters),
    );
    if (!freePosition || cluster.pointCount === 1) continue;
    placedClusters.push({ ...cluster, ...freePosition });
    blockedPositions.push(freePosition);
  }
  return placedClusters;
}
