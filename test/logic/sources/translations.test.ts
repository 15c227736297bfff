import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

import { SERVER_ERROR } from '../../../dev/sources/sourceServer';
import { advanceClock, installFakeClock } from '../../support/clock';
import { createVma, START_TIME } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

installFakeClock();

const createEnglishVma = (options) =>
  createVma({ headline: 'Toxic smoke', body: 'Go indoors.', ...options });
const getEnglish = (app) => app.getEvents('vma').map(({ english }) => english?.body ?? null);

test('English text is attached to the Swedish VMA', async () => {
  const app = await launchAndPoll({ vma: [createVma()], englishVma: [createEnglishVma()] });
  expect(getEnglish(app)).toEqual(['Go indoors.']);
});

test('an English item with its own id is matched by time and area', async () => {
  const app = await launchAndPoll({
    vma: [createVma()],
    englishVma: [createEnglishVma({ id: '99' })],
  });
  expect(getEnglish(app)).toEqual(['Go indoors.']);
});

test('an unrelated English item with the same id is not attached', async () => {
  const englishVma = [createEnglishVma({ time: START_TIME - 9 * DAY_MS })];
  expect(getEnglish(await launchAndPoll({ vma: [createVma()], englishVma }))).toEqual([null]);
});

test('Swedish text in the English list does not count as a translation', async () => {
  expect(
    getEnglish(await launchAndPoll({ vma: [createVma()], englishVma: [createVma()] })),
  ).toEqual([null]);
});

test('a failing English list leaves the Swedish VMA shown and its source healthy', async () => {
  const app = await launchTestApp({ data: { vma: [createVma()] } });
  app.server.setFault('englishVma', SERVER_ERROR);
  await app.pollSource('vma');

  expect(getEnglish(app)).toEqual([null]);
  expect(app.getErrorCode('vma')).toBeNull();
});

test('the translation of an earlier wording is dropped', async () => {
  const app = await launchAndPoll({ vma: [createVma()], englishVma: [createEnglishVma()] });
  advanceClock(MINUTE_MS);
  await app.pollSource('vma', [createVma({ body: 'Lämna området genast.' })]);

  expect(getEnglish(app)).toEqual([null]);
});

test('with Swedish chosen the English list is not requested', async () => {
  const app = await launchAndPoll({ vma: [createVma()] }, { settings: { language: 'sv' } });
  expect(app.requests.filter(({ url }) => url.includes('language=en'))).toEqual([]);
});

test('English that is older than the Swedish update is not attached at first sight', async () => {
  const vma = [createVma({ updatedTime: START_TIME })];
  expect(getEnglish(await launchAndPoll({ vma, englishVma: [createEnglishVma()] }))).toEqual([
    null,
  ]);
});

test('a new translation follows an edit that left the times unchanged', async () => {
  const app = await launchAndPoll({ vma: [createVma()], englishVma: [createEnglishVma()] });
  app.server.updateData({ englishVma: [createEnglishVma({ body: 'Leave the area.' })] });
  await app.pollSource('vma', [createVma({ body: 'Lämna området.' })]);
  expect(getEnglish(app)).toEqual(['Leave the area.']);
});

describe('after the Swedish changes to an evacuation', () => {
  const updatedTime = START_TIME + MINUTE_MS;

  async function getEnglishAfterUpdate(englishOptions) {
    const app = await launchAndPoll({ vma: [createVma()], englishVma: [createEnglishVma()] });
    advanceClock(MINUTE_MS);
    app.server.updateData({ englishVma: [createEnglishVma({ updatedTime, ...englishOptions })] });
    await app.pollSource('vma', [createVma({ body: 'Utrym området.', updatedTime })]);
    return getEnglish(app)[0];
  }

  test.each([
    ['its old text', {}],
    ['a new headline over its old body', { headline: 'Update: toxic smoke' }],
    ['the old Swedish text', { body: createVma().bodyText }],
    ['the new Swedish text', { body: 'Utrym området.' }],
    ['other Swedish text', { body: 'Alla uppmanas att gå in och stänga fönster.' }],
  ])('English with the new time but %s is not shown', async (_name, englishOptions) => {
    expect(await getEnglishAfterUpdate(englishOptions)).toBeNull();
  });

  test('new English text with the old time is not shown', async () => {
    const englishOptions = { body: 'Please go indoors.', updatedTime: undefined };
    expect(await getEnglishAfterUpdate(englishOptions)).toBeNull();
  });

  test('new English text with the new time is shown', async () => {
    expect(await getEnglishAfterUpdate({ body: 'Evacuate.' })).toBe('Evacuate.');
  });
});
