import { HOUR_MS } from '@/domain/time/durations';
import { describeOtherWarnings } from '@/i18n/coverageText';
import { getDisplayText } from '@/i18n/eventText';
import { getTranslator } from '@/i18n/translator';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { installFakeClock } from '../../support/clock';
import {
  createNews,
  createSituation,
  createVma,
  createWarning,
  START_TIME,
} from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

installFakeClock();

const translator = getTranslator('en');

function getNoteLines(app) {
  const context = { coverage: app.getCoverage(), hasArea: true, now: Date.now() };
  return describeOtherWarnings(app.getFeed().alerts, context, translator);
}

const yellowWind = createWarning({ level: 'YELLOW' });
const upcomingSnow = createWarning({
  id: 2,
  name: ['Snö', 'Snow'],
  startTime: START_TIME + HOUR_MS,
});

test.each([
  ['news', { news: [createNews()] }, ['No VMA or weather warning for your area.']],
  ['a VMA', { vma: [createVma()] }, ['No weather warning for your area.']],
  [
    'a test VMA',
    { vma: [createVma({ isTest: true })] },
    ['No real VMA for your area. No weather warning for your area.'],
  ],
  [
    'a closure above a warning',
    { traffic: [createSituation(['closure'])], weather: [yellowWind] },
    ['In force now: Wind (Weather warning – yellow)', 'No VMA for your area.'],
  ],
  [
    'an upcoming warning above one in force',
    { weather: [upcomingSnow, yellowWind] },
    ['In force now: Wind (Weather warning – yellow)', 'No VMA for your area.'],
  ],
  [
    'a VMA above an upcoming warning',
    { vma: [createVma()], weather: [upcomingSnow] },
    ['Starts later: Snow (Weather warning – orange)'],
  ],
])('a banner with %s states the other warnings', async (_name, data, expectedLines) => {
  expect(getNoteLines(await launchAndPoll(data))).toEqual(expectedLines);
});

test('a banner with news does not deny a VMA that cannot be checked', async () => {
  const app = await launchTestApp({ data: { news: [createNews()] } });
  app.server.setFault('vma', SERVER_ERROR);
  await app.pollAllSources();
  expect(getNoteLines(app)).toEqual([
    "No weather warning for your area. Can't check for warnings right now. No contact: VMA. No check has succeeded yet.",
  ]);
});

test('a VMA whose whole message is its headline shows only that', async () => {
  const app = await launchAndPoll({ vma: [createVma({ headline: 'Gå in nu.', body: '' })] });
  expect(getDisplayText(app.getEvents('vma')[0], translator)).toMatchObject({
    headline: 'Gå in nu.',
    body: '',
  });
});
