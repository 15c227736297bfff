import { feature, merge } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';

import { type BoundingBox, type Shape, splitIntoShapes } from './geometry';

export interface BoundaryProperties {
  code: string;
  /** Precomputed, so that a lookup decodes only the municipalities near the query. */
  box: BoundingBox;
}

export type BoundaryTopology = Topology<{
  municipalities: GeometryCollection<BoundaryProperties>;
}>;

export interface Boundary extends BoundaryProperties {
  getShapes(): Shape[];
}

export function readBoundaries(topology: BoundaryTopology): Boundary[] {
  return topology.objects.municipalities.geometries.map((geometry) => {
    let shapes: Shape[] | undefined;
    const decodeShapes = () => {
      const decoded = feature(topology, geometry);
      return decoded.type === 'Feature' ? splitIntoShapes(decoded.geometry) : [];
    };
    return {
      ...(geometry.properties as BoundaryProperties),
      getShapes: () => (shapes ??= decodeShapes()),
    };
  });
}

export function mergeBoundaries(topology: BoundaryTopology, codes: readonly string[]): Shape[] {
  const geometries = topology.objects.municipalities.geometries.filter(({ properties }) =>
    codes.includes((properties as BoundaryProperties).code),
  );
  return splitIntoShapes(merge(topology, geometries as MultiPolygon[]));
}
