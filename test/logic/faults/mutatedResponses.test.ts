import fc from 'fast-check';

import { buildShareText } from '@/i18n/eventExport';
import { describePeriod } from '@/i18n/eventText';
import { getTranslator } from '@/i18n/translator';

import { installFakeClock } from '../../support/clock';
import {
  createNews,
  createPoliceItem,
  createRoadCondition,
  createSituation,
  createVma,
  createWarning,
} from '../../support/items';
import { launchTestApp, pollInSequence } from '../../support/testApp';

installFakeClock();

const ITEM_FACTORIES = {
  vma: (id) => createVma({ id: String(id), links: [{ text: 'Mer', url: 'https://example.se/' }] }),
  news: (id) => createNews({ id: String(id) }),
  weather: (id) => createWarning({ id }),
  traffic: (id) => createSituation(['accident', 'closure'], { id: String(id) }),
  roadCondition: (id) => createRoadCondition({ id: String(id) }),
  police: (id) => createPoliceItem({ id }),
};

const BAD_VALUES = [
  ...[undefined, null, true, -1, 1e308, '', 'constructor', [], [null], {}],
  ...['9999-12-31T23:59:59-12:00', '0001-01-01T00:00:00', '<p>'.repeat(5000), 'å '.repeat(200_000)],
];

function listPaths(value, path = []) {
  const children = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  return [path, ...children.flatMap((key) => listPaths(value[key], [...path, key]))];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaceAtPath(value[key], rest, replacement),
  });
}

describe.each(Object.entries(ITEM_FACTORIES))('%s', (sourceId, createItem) => {
  const mutatedItem = fc
    .tuple(fc.constantFrom(...listPaths(createItem(2))), fc.nat(BAD_VALUES.length - 1))
    .map(([path, valueIndex]) => replaceAtPath(createItem(2), path, BAD_VALUES[valueIndex]));

  test('property: beside a mutated item, the good item survives a poll and a restart', async () => {
    const cleanApp = await launchTestApp();
    await cleanApp.pollSource(sourceId, [createItem(1)]);
    const [goodEvent] = cleanApp.getEvents(sourceId);

    await fc.assert(
      fc.asyncProperty(fc.noBias(mutatedItem), async (item) => {
        const app = await launchTestApp();
        await app.pollSource(sourceId, [item, createItem(1)]);
        const polledItems = app.getItems(sourceId);
        for (const polledItem of polledItems) {
          buildShareText(polledItem, getTranslator('en'));
          describePeriod(polledItem.event, Date.now(), getTranslator('en'));
        }
        await app.restartApp();
        await app.runtime.repository.restoreSources([sourceId]);

        expect(app.getEvents(sourceId)).toContainEqual(goodEvent);
        expect(app.getItems(sourceId)).toHaveLength(polledItems.length);
      }),
      { numRuns: Number(process.env.MUTATION_COUNT ?? 60) },
    );
  });

  test('property: a cut-off body is an error that ends nothing', async () => {
    await fc.assert(
      fc.asyncProperty(fc.double({ min: 0, max: 0.99, noNaN: true }), async (fraction) => {
        const app = await launchTestApp({ settings: { language: 'sv' } });
        await app.pollSource(sourceId, [createItem(1)]);
        const [request] = app.requests;
        const { body } = await app.server.answerRequest(request.url, request);
        app.server.setFault(sourceId, { status: 200, body: body.slice(0, body.length * fraction) });
        await pollInSequence(app, sourceId, [[], []]);

        expect(app.getErrorCode(sourceId)).toBe('unreadable');
        expect(app.getItems(sourceId)).toMatchObject([{ isEnded: false }]);
      }),
      { numRuns: 10 },
    );
  });
});
