import { createHash } from 'node:crypto';

import type { Feature, FeatureCollection } from 'geojson';
import { quantize } from 'topojson-client';
import { topology as createTopology } from 'topojson-server';
import { presimplify, simplify } from 'topojson-simplify';

import type { BoundaryTopology } from '@/domain/places/boundaries';
import { getBoundingBox, getPaths, splitIntoShapes } from '@/domain/places/geometry';
import { ALL_MUNICIPALITY_CODES } from '@/domain/places/municipalities';

/** A pinned public copy of Lantmäteriet's layer `ak_riks` (CC0). */
const ARCHIVE_URL =
  'https://raw.githubusercontent.com/bjornsh/gis_data/618cbfd4cde823283e5c748a307444501f1b0efa/ak_riks.zip';
const ARCHIVE_SHA256 = '2cc3684ac174a84183148683929b6c38d88808bfb964f512caf545a14ff74cf8';

/** In square degrees; about 3,000 m², far below the layer's own accuracy. */
const MIN_VERTEX_AREA = 5e-7;
/** A grid of about 15 m. */
const QUANTIZATION_STEPS = 1e5;

export async function downloadBoundaryArchive(): Promise<Buffer> {
  try {
    const response = await fetch(ARCHIVE_URL);
    if (!response.ok) throw new Error(`status=${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new Error(`Could not download ${ARCHIVE_URL}: ${String(error)}`);
  }
}

export async function buildBoundaries(archive: Buffer): Promise<BoundaryTopology> {
  const sha256 = createHash('sha256').update(archive).digest('hex');
  if (sha256 !== ARCHIVE_SHA256) {
    throw new Error(`Boundary archive has sha256=${sha256}, expected ${ARCHIVE_SHA256}`);
  }

  // A dynamic import selects the ES module; the CommonJS build runs only in browsers.
  const { default: parseShapefile } = await import('shpjs');
  const { features: parts } = (await parseShapefile(archive)) as FeatureCollection;
  const features = ALL_MUNICIPALITY_CODES.map((code): Feature => {
    const polygons = parts
      .filter(({ properties }) => properties?.KOM_KOD === code)
      .flatMap(({ geometry }) => splitIntoShapes(geometry));
    if (polygons.length === 0) throw new Error(`No boundary for municipality code ${code}`);
    return {
      type: 'Feature',
      properties: {
        code,
        box: getBoundingBox(polygons).map((degrees) => Number(degrees.toFixed(4))),
      },
      geometry: { type: 'MultiPolygon', coordinates: polygons.map(getPaths) },
    };
  });

  const municipalities: FeatureCollection = { type: 'FeatureCollection', features };
  const topology = createTopology({ municipalities }) as unknown as BoundaryTopology;
  return quantize(simplify(presimplify(topology), MIN_VERTEX_AREA), QUANTIZATION_STEPS);
}
