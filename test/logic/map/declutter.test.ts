import fc from 'fast-check';

import { avoidObstacles } from '@/domain/map/declutter';
import { isInBox } from '@/domain/places/geometry';

const viewport = { box: [17, 59.5, 18, 60.5], widthPx: 400 };
const eventMarker = { lon: 17.5, lat: 60 };

test('a large cluster under an event marker is kept, even among small clusters', () => {
  const neighbors = [-1, 0, 1].flatMap((column) =>
    [-1, 0, 1].map((row) => ({ lon: 17.5 + column * 0.13, lat: 60 + row * 0.065, pointCount: 2 })),
  );
  const clusters = avoidObstacles(
    [...neighbors, { ...eventMarker, pointCount: 3000 }],
    [eventMarker],
    viewport,
  );

  expect(clusters[0].pointCount).toBe(3000);
  expect(clusters[0]).not.toMatchObject(eventMarker);
});

test('a shelter clear of event markers stays at its position', () => {
  const shelter = { lon: 17.1, lat: 60, pointCount: 1 };
  expect(avoidObstacles([shelter], [eventMarker], viewport)).toEqual([shelter]);
});

test('a single shelter under an event marker moves aside', () => {
  const [shelter] = avoidObstacles([{ ...eventMarker, pointCount: 1 }], [eventMarker], viewport);
  expect(shelter).not.toMatchObject(eventMarker);
});

test('property: every cluster stays in view and keeps its true position', () => {
  const positions = fc.array(
    fc
      .tuple(fc.nat(100), fc.nat(100))
      .map(([x, y]) => ({ lon: 17 + x / 100, lat: 59.5 + y / 100 })),
    { maxLength: 60, size: 'max' },
  );
  fc.assert(
    fc.property(positions, positions, (shelters, obstacles) => {
      const clusters = shelters.map((position) => ({ ...position, pointCount: 1 }));
      const placedClusters = avoidObstacles(clusters, obstacles, viewport);
      expect(
        placedClusters
          .filter((cluster) => isInBox(cluster, viewport.box))
          .map((cluster) => cluster.anchor ?? cluster),
      ).toEqual(clusters);
    }),
    { numRuns: 30 },
  );
});
