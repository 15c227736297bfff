import { getEventAdviceIds } from '@/content/eventAdvice';
import { HOUR_MS } from '@/domain/time/durations';

import { advanceClock, installFakeClock } from '../../support/clock';
import {
  createNews,
  createPoliceItem,
  createRoadCondition,
  createVma,
  createWarning,
} from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

async function getAdviceIds(data) {
  const app = await launchAndPoll(data);
  return getEventAdviceIds(app.getItems()[0]);
}

test.each([
  ['WIND', ['storm', 'power-cut-first-steps']],
  ['WIND_SNOW', ['winter-roads', 'storm', 'power-cut-first-steps']],
  ['BLACK_ICE', ['winter-roads']],
  ['RAIN', ['flooding']],
  ['FLOODING', ['flooding']],
  ['HIGH_FLOW', ['flooding']],
  ['THUNDER', ['thunder']],
  ['STRONG_COOLING', ['hypothermia', 'frostbite']],
  ['WIND_MOUNTAINS', ['mountains', 'hypothermia']],
  ['WIND_MOUNTAINS_SNOW', ['mountains', 'hypothermia', 'frostbite']],
  ['HIGH_TEMPERATURES', ['heatwave']],
  ['UNKNOWN_CODE', []],
])('an orange %s warning gets %j and the warning levels', async (code, expectedIds) => {
  expect(await getAdviceIds({ weather: [createWarning({ code })] })).toEqual([
    ...expectedIds,
    'warning-levels',
  ]);
});

test.each([
  [
    'a fire-risk message',
    { weather: [createWarning({ code: 'FIRE', level: 'MESSAGE' })] },
    ['wildfire'],
  ],
  ['a VMA, whatever its text,', { vma: [createVma()] }, ['vma']],
  ['current news', { news: [createNews()] }, ['information']],
  ['a shooting', { police: [createPoliceItem({ type: 'Skottlossning' })] }, ['attack']],
  ['an explosion', { police: [createPoliceItem({ type: 'Explosion' })] }, ['attack']],
  ['an icy road', { roadCondition: [createRoadCondition()] }, ['winter-roads']],
])('%s gets its own advice', async (_name, data, expectedIds) => {
  expect(await getAdviceIds(data)).toEqual(expectedIds);
});

test.each([
  ['a test VMA', { vma: [createVma({ isTest: true })] }],
  ['a sea warning', { weather: [createWarning({ code: 'WIND_SEA', areaIds: [45] })] }],
  ['a police report', { police: [createPoliceItem()] }],
])('%s gets no advice', async (_name, data) => {
  expect(await getAdviceIds(data)).toEqual([]);
});

test('an ended warning gets no advice', async () => {
  const app = await launchAndPoll({ weather: [createWarning()] });
  advanceClock(13 * HOUR_MS);
  expect(getEventAdviceIds(app.getItems()[0])).toEqual([]);
});

test('a shooting that is over three hours old gets no advice to run and hide', async () => {
  const app = await launchAndPoll({ police: [createPoliceItem({ type: 'Skottlossning' })] });
  advanceClock(3 * HOUR_MS);
  expect(getEventAdviceIds(app.getItems()[0])).toEqual([]);
});
