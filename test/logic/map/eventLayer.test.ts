import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { createEventLayer, filterMapItems } from '@/domain/map/eventLayer';
import { findInteriorPoint } from '@/domain/map/placement';
import { createBoxAround, SWEDEN_BOX } from '@/domain/places/geometry';

import { installFakeClock } from '../../support/clock';
import {
  CODES,
  createPoliceItem,
  createRectangle,
  createRoadCondition,
  createSituation,
  createVma,
  createWarning,
  MALMO_POSITION,
  UPPSALA_POSITION,
} from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

const NO_FILTERS = { hiddenKinds: [], minSeverity: 'info', showsShelters: true };
const COUNTRY_VIEWPORT = { box: SWEDEN_BOX, widthPx: 390 };
const createViewport = (center) => ({ box: createBoxAround(center, 5000), widthPx: 390 });

async function createLayer(data, filters = {}) {
  const items = (await launchAndPoll(data)).getItems();
  return createEventLayer(filterMapItems(items, { ...NO_FILTERS, ...filters }), CODES.uppsala);
}

test('a cluster is represented by its most severe event', async () => {
  const layer = await createLayer({
    traffic: [createSituation(['roadwork']), createSituation(['closure'], { id: '2' })],
  });
  const [cluster] = layer.getClusters(COUNTRY_VIEWPORT);
  expect([cluster.pointCount, layer.markerItems[cluster.firstIndex].event.kind]).toEqual([
    2,
    'closure',
  ]);
});

test('a nationwide VMA has a marker in the view around home', async () => {
  const layer = await createLayer({ vma: [createVma({ areas: ['Sverige'] })] });
  expect(layer.getClusters(createViewport(UPPSALA_POSITION))).toHaveLength(1);
});

test.each([
  ['police', createPoliceItem({ type: 'Skottlossning', municipality: undefined })],
  ['traffic', createSituation(['accident'], { path: [] })],
  ['roadCondition', { ...createRoadCondition({ code: 3 }), Geometry: undefined }],
])('a %s event with only a county is reported as unplaced', async (source, rawItem) => {
  expect(await createLayer({ [source]: [rawItem] })).toMatchObject({
    markerItems: [],
    unplacedItems: [{ event: { source } }],
  });
});

test('a hidden kind is left out', async () => {
  const layer = await createLayer({ vma: [createVma()] }, { hiddenKinds: ['vma'] });
  expect(layer).toMatchObject({ markerItems: [], unplacedItems: [] });
});

test('only shapes in view are drawn', async () => {
  const layer = await createLayer({ weather: [createWarning()] });
  const counts = [UPPSALA_POSITION, MALMO_POSITION].map(
    (position) => layer.getShapes(createViewport(position)).shapeItems.length,
  );
  expect(counts).toEqual([1, 0]);
});

describe('with 300 roads in view', () => {
  async function getShapes(code, otherData) {
    const roadCondition = Array.from({ length: 300 }, (_, index) =>
      createRoadCondition({ id: String(index), code }),
    );
    return (await createLayer({ roadCondition, ...otherData })).getShapes(COUNTRY_VIEWPORT);
  }

  test('those that are not drawn are counted', async () => {
    const { shapeItems, omittedRoadCount } = await getShapes(2);
    expect([shapeItems.length, omittedRoadCount]).toEqual([200, 100]);
  });

  test('a less severe weather warning is still drawn', async () => {
    const { shapeItems } = await getShapes(3, { weather: [createWarning({ level: 'YELLOW' })] });
    expect(shapeItems.map(({ event }) => event.source)).toContain('weather');
  });
});

describe("a warning's marker", () => {
  const smallPart = createRectangle(17, 59.6, 17.1, 59.7);
  const largePart = createRectangle(18, 60, 18.4, 60.2);
  const frame = {
    type: 'Polygon',
    coordinates: [
      createRectangle(17, 59.5, 18, 60.3),
      createRectangle(17.2, 59.6, 17.8, 60.2),
    ].flatMap(({ coordinates }) => coordinates),
  };

  test.each([
    [
      'in the larger of two parts',
      { type: 'MultiPolygon', coordinates: [smallPart.coordinates, largePart.coordinates] },
      largePart,
    ],
    ['outside a hole', frame, frame],
  ])('is %s', async (_name, geometry, expectedPolygon) => {
    const layer = await createLayer({ weather: [createWarning({ geometry })] });
    const [{ lon, lat }] = layer.getClusters(COUNTRY_VIEWPORT);
    expect(booleanPointInPolygon([lon, lat], expectedPolygon, { ignoreBoundary: true })).toBe(true);
  });

  test('property: is inside a concave polygon', () => {
    const radiusLists = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 3, maxLength: 30 });
    fc.assert(
      fc.property(radiusLists, (radii) => {
        const ring = radii.map((radius, index) => {
          const angle = (2 * Math.PI * index) / radii.length;
          return [16 + (radius / 100) * Math.cos(angle), 60 + (radius / 100) * Math.sin(angle)];
        });
        const polygon = { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
        const { lon, lat } = findInteriorPoint([polygon]);
        expect(booleanPointInPolygon([lon, lat], polygon)).toBe(true);
      }),
    );
  });
});
