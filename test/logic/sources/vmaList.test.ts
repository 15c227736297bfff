import { installFakeClock } from '../../support/clock';
import { CODES, createVma } from '../../support/items';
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

test('an unknown name with a coordinate is placed there, without widening', async () => {
  const area = { type: 'PoI', description: 'Norra hamnen', coordinate: '13.01,55.61' };
  const app = await launchAndPoll({ vma: [createVmaWithArea(area)] });
  expect(app.getEvents('vma')).toMatchObject([{ areas: [CODES.malmo], uncertainAreas: [] }]);
});

describe.each([[['Malmö kommun (Skåne län)']], [['Malmö kommun', 'Norra hamnen']]])(
  'a VMA for %j, in Kiruna',
  (areas) => {
    const launchInKiruna = () =>
      launchAndPoll(
        { vma: [createVma({ areas })] },
        { settings: { homeMunicipality: CODES.kiruna } },
      );

    test('leaves the banner calm', async () => {
      expect((await launchInKiruna()).getBanner().type).toBe('calm');
    });

    test('does not notify', async () => {
      expect((await launchInKiruna()).notifications).toEqual([]);
    });
  },
);
