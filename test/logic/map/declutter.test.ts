import { avoidObstacles } from '@/domain/map/declutter';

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

test('a single shelter is never drawn away from its position', () => {
  const freeShelter = { lon: 17.1, lat: 60, pointCount: 1 };
  expect(
    avoidObstacles([{ ...eventMarker, pointCount: 1 }, freeShelter], [eventMarker], viewport),
  ).toEqual([freeShelter]);
});
