import type { Cluster, Viewport } from './clustering';
import { getBoxCenter, getLongitudeScale, isInBox, type Position } from '../places/geometry';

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

function getPixelScale({ box, widthPx }: Viewport) {
  const lonPerPx = (box[2] - box[0]) / widthPx;
  const latPerPx = lonPerPx * getLongitudeScale(getBoxCenter(box).lat);
  return {
    lonPerPx,
    latPerPx,
    /** Along the longer axis, since markers are square. */
    getSpacingPx: (a: Position, b: Position) =>
      Math.max(Math.abs(a.lon - b.lon) / lonPerPx, Math.abs(a.lat - b.lat) / latPerPx),
  };
}

/**
 * Moves `clusters` out from under `obstacles`, where they could be neither seen nor tapped.
 * None is dropped: one with no free position nearby stays where it is.
 */
export function avoidObstacles(
  clusters: readonly Cluster[],
  obstacles: readonly Position[],
  viewport: Viewport,
): PlacedCluster[] {
  const { lonPerPx, latPerPx, getSpacingPx } = getPixelScale(viewport);
  const isClearOf = (position: Position, others: readonly Position[]) =>
    others.every((other) => getSpacingPx(position, other) >= MIN_SPACING_PX);

  const placedClusters: PlacedCluster[] = [];
  const blockedPositions = [...obstacles];
  const findFreePosition = ({ lon, lat }: Position) =>
    OFFSETS_PX.map(({ x, y }) => ({ lon: lon + x * lonPerPx, lat: lat + y * latPerPx })).find(
      (position) =>
        isInBox(position, viewport.box) &&
        isClearOf(position, blockedPositions) &&
        isClearOf(position, placedClusters),
    );

  // Largest first, so that a city's cluster displaces a village's and not the reverse.
  for (const cluster of [...clusters].sort((a, b) => b.pointCount - a.pointCount)) {
    const position = isClearOf(cluster, blockedPositions) ? undefined : findFreePosition(cluster);
    placedClusters.push(position ? { ...cluster, ...position, anchor: cluster } : cluster);
    if (position) blockedPositions.push(position);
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
