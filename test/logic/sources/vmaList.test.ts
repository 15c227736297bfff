import { installFakeClock } from '../../support/clock';
import { CODES, createRectangle, createVma } from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

const createVmaWithArea = (area) => ({
  ...createVma(),
  area: [{ description: 'Uppsala län', ...area }],
});

test('two items with one id keep both texts and both areas', async () => {
  const app = await launchAndPoll({
    vma: [createVma(), createVma({ body: 'Utrym.', areas: ['Malmö'], isTest: true })],
  });
  expect(app.getEvents('vma')).toMatchObject([
    {
      body: expect.stringMatching(/^Gå in.*Utrym\.$/s),
      areas: [CODES.uppsala, CODES.malmo],
      isTest: false,
    },
  ]);
});

test('a district that shares its name with towns elsewhere is placed by its coordinate', async () => {
  const app = await launchAndPoll({
    vma: [createVmaWithArea({ type: 'PoI', description: 'Backa', coordinate: '11.98,57.72' })],
  });
  expect(app.getEvents('vma')[0].areas).toContain('1480');
});

test('a VMA with a jagged outline of 8,000 vertices is read', async () => {
  const ring = Array.from({ length: 8000 }, (_, index) => [
    12 + index / 1000,
    60 + (index % 2) / 10,
  ]);
  const geometry = { type: 'Polygon', coordinates: [ring] };
  expect(
    (
      await launchAndPoll({ vma: [createVmaWithArea({ geometryInformation: { geometry } })] })
    ).getBanner().type,
  ).toBe('alert');
});

test('a VMA larger than the cache budget survives a restart without its shape', async () => {
  const coordinates = Array.from(
    { length: 6000 },
    (_, index) => createRectangle(12 + index / 1000, 60, 19, 61).coordinates,
  );
  const app = await launchAndPoll({
    vma: [
      createVmaWithArea({
        geometryInformation: { geometry: { type: 'MultiPolygon', coordinates } },
      }),
    ],
  });
  await app.restartApp();
  expect(app.getEvents('vma')).toMatchObject([{ id: 'vma-1', shapes: [] }]);
});
