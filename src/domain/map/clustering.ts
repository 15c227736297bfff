import Supercluster from 'supercluster';

import {
  type BoundingBox,
  getBoundingBox,
  getDistanceMeters,
  isInBox,
  type Position,
  toPointShape,
} from '../places/geometry';

/** Spatially indexed points, addressed by index. */
export interface PointSet {
  findInBox(box: BoundingBox): number[];
  getLon(index: number): number;
  getLat(index: number): number;
}

export interface Viewport {
  box: BoundingBox;
  widthPx: number;
}

export interface Cluster extends Position {
  pointCount: number;
  /** The lowest index among the points. */
  firstIndex: number;
  getIndexes(): number[];
}

/** Per layer. Events, shelters and the user's position then make at most 300 markers. */
const MAX_CELL_COUNT = 149;
const CLUSTER_RADIUS_PX = 48;
const TILE_SIZE_PX = 256;
const MAX_ZOOM = 22;
/** Points this close together cannot be told apart by zooming. */
const SAME_POINT_METERS = 15;

interface Cell extends Position {
  indexes: number[];
  firstIndex: number;
}

/**
 * Clusters in two steps, because loading 64,000 points into Supercluster would take a phone many
 * seconds: grid cells in view are summed once each, and Supercluster merges only those.
 */
export function createClusterer(points: PointSet): (viewport: Viewport) => Cluster[] {
  const cellCache = new Map<string, Cell | null>();

  function getCell(box: BoundingBox): Cell | null {
    const key = box.join();
    if (!cellCache.has(key)) cellCache.set(key, summarizeCell(points, box));
    return cellCache.get(key) ?? null;
  }

  return ({ box, widthPx }) => {
    const exactZoom = Math.log2((360 * widthPx) / (TILE_SIZE_PX * (box[2] - box[0])));
    const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.floor(exactZoom) || 0));
    const cells = listCellBoxes(box, zoom).flatMap((cellBox) => getCell(cellBox) ?? []);
    return mergeCells(cells, zoom).filter((cluster) => isInBox(cluster, box));
  };
}

function listCellBoxes(box: BoundingBox, zoom: number): BoundingBox[] {
  const width = 360 / 2 ** (zoom + 2);
  // At Sweden's latitude this makes a cell about square.
  const height = width / 2;
  const firstColumn = Math.floor(box[0] / width);
  const firstRow = Math.floor(box[1] / height);
  const columnCount = Math.floor(box[2] / width) - firstColumn + 1;
  const cellCount = columnCount * (Math.floor(box[3] / height) - firstRow + 1);
  if (cellCount > MAX_CELL_COUNT) return listCellBoxes(box, zoom - 1);

  return Array.from({ length: cellCount }, (_, index) => {
    const west = (firstColumn + (index % columnCount)) * width;
    const south = (firstRow + Math.floor(index / columnCount)) * height;
    return [west, south, west + width, south + height];
  });
}

function summarizeCell(points: PointSet, box: BoundingBox): Cell | null {
  const cell: Cell = { lon: 0, lat: 0, indexes: [], firstIndex: Infinity };
  for (const index of points.findInBox(box)) {
    const lon = points.getLon(index);
    const lat = points.getLat(index);
    // A point on the east or north edge belongs to the next cell.
    if (lon === box[2] || lat === box[3]) continue;
    cell.indexes.push(index);
    cell.lon += lon;
    cell.lat += lat;
    if (index < cell.firstIndex) cell.firstIndex = index;
  }
  const count = cell.indexes.length;
  return count > 0 ? { ...cell, lon: cell.lon / count, lat: cell.lat / count } : null;
}

function mergeCells(cells: readonly Cell[], zoom: number): Cluster[] {
  const supercluster = new Supercluster<Cell>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
  }).load(
    cells.map((cell) => ({
      type: 'Feature',
      properties: cell,
      geometry: { type: 'Point', coordinates: [cell.lon, cell.lat] },
    })),
  );

  return supercluster.getClusters([-180, -90, 180, 90], zoom).map(({ properties }) => {
    const members =
      'cluster' in properties
        ? supercluster.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    const pointCount = members.reduce((sum, cell) => sum + cell.indexes.length, 0);
    const getMean = (axis: keyof Position) =>
      members.reduce((sum, cell) => sum + cell[axis] * cell.indexes.length, 0) / pointCount;
    return {
      lon: getMean('lon'),
      lat: getMean('lat'),
      pointCount,
      firstIndex: Math.min(...members.map((cell) => cell.firstIndex)),
      getIndexes: () => members.flatMap((cell) => cell.indexes),
    };
  });
}

/** The box to zoom to in order to split a cluster, or null when its points coincide. */
export function getExpansionBox(points: PointSet, cluster: Cluster): BoundingBox | null {
  const box = getBoundingBox(
    cluster
      .getIndexes()
      .map((index) => toPointShape({ lon: points.getLon(index), lat: points.getLat(index) })),
  );
  const extentMeters = getDistanceMeters(
    { lon: box[0], lat: box[1] },
    { lon: box[2], lat: box[3] },
  );
  return extentMeters < SAME_POINT_METERS ? null : box;
}
