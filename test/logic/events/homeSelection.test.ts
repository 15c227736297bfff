import { selectHomeItems } from '@/domain/events/homeSelection';

import { installFakeClock } from '../../support/clock';
import { CODES, createNews, createRectangle, createWarning } from '../../support/items';
import { launchAndPoll, pollInSequence } from '../../support/testApp';

installFakeClock();

const IN_SKANE = { areaIds: [12], geometry: createRectangle(12.95, 55.55, 13.1, 55.65) };
const GROUNDWATER = { code: 'WATER_SHORTAGE', level: 'MESSAGE' };

const countRows = (app) => selectHomeItems(app.getItems(), [CODES.uppsala]).length;

test.each([
  ['a groundwater notice for the own area', 1, GROUNDWATER],
  ['a groundwater notice for another county', 0, { ...GROUNDWATER, ...IN_SKANE }],
  ['a gale at sea', 0, { ...IN_SKANE, code: 'WIND_SEA', level: 'YELLOW', areaIds: [55] }],
  ['an orange warning for another county', 1, IN_SKANE],
])('%s takes %i rows on Home', async (_name, expectedCount, options) => {
  const app = await launchAndPoll({ weather: [createWarning(options)] });
  expect(countRows(app)).toBe(expectedCount);
});

test('a section has at most three rows', async () => {
  const app = await launchAndPoll({ news: [...'abcde'].map((id) => createNews({ id })) });
  expect(countRows(app)).toBe(3);
});

test('an ended item takes no row', async () => {
  const app = await launchAndPoll({ weather: [createWarning()] });
  await pollInSequence(app, 'weather', [[], []]);
  expect(countRows(app)).toBe(0);
});
