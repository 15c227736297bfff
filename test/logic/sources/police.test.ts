import { findMunicipality } from '@/domain/places/municipalities';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { getShortText } from '@/i18n/eventText';
import { getTranslator } from '@/i18n/translator';
import { readPoliceItem } from '@/services/events/police/policeReader';

import { advanceClock, installFakeClock } from '../../support/clock';
import { CODES, createPoliceItem, START_TIME } from '../../support/items';
import { launchAndPoll, launchTestApp } from '../../support/testApp';

installFakeClock();

describe('reader', () => {
  test('an hour without a leading zero is parsed', () => {
    const item = { ...createPoliceItem(), datetime: '2027-03-29 7:08:07 +02:00' };
    expect(readPoliceItem(item).issuedAt).toBe('2027-03-29T05:08:07.000Z');
  });

  test('a row leads with the type and the place, without the timestamp', () => {
    const event = readPoliceItem(createPoliceItem());
    expect(getShortText(event, getTranslator('sv')).headline).toBe('Stöld, Uppsala');
  });

  test('an event with a municipality is placed at its seat and marked approximate', () => {
    const { lon, lat } = findMunicipality(CODES.uppsala);
    expect(readPoliceItem(createPoliceItem({ type: 'Trafikolycka, personskada' }))).toMatchObject({
      areas: [CODES.uppsala],
      shapes: [{ coordinates: [lon, lat] }],
      isApproximate: true,
    });
  });

  test.each([
    ['Upplands väsby', '0114'],
    ['Dals-ed', '1438'],
    ['Mora', '2062'],
  ])('%s is municipality %s', (municipality, code) => {
    expect(readPoliceItem(createPoliceItem({ municipality })).areas).toEqual([code]);
  });

  test('an event with only a county has no position', () => {
    expect(readPoliceItem(createPoliceItem({ municipality: undefined }))).toMatchObject({
      countyCode: '03',
      shapes: [],
    });
  });

  test.each([
    ['Explosion', 'severe'],
    ['Skottlossning, misstänkt', 'severe'],
    ['bombhot ', 'severe'],
    ['Mord/dråp, försök', 'severe'],
    ['Mordbrand', 'info'],
    ['En ny typ', 'info'],
  ])('type "%s" is %s', (type, severity) => {
    expect(readPoliceItem(createPoliceItem({ type })).severity).toBe(severity);
  });
});

describe('life of an event', () => {
  test('absence does not end it', async () => {
    const app = await launchAndPoll({ police: [createPoliceItem()] });
    for (const id of [2, 3, 4]) {
      advanceClock(5 * MINUTE_MS);
      await app.pollSource('police', [createPoliceItem({ id })]);
    }
    expect(app.getItems('police').filter(({ isEnded }) => !isEnded)).toHaveLength(4);
  });

  test('it ages out after 24 hours', async () => {
    const app = await launchAndPoll({ police: [createPoliceItem()] });
    advanceClock(DAY_MS);
    expect(app.getItems('police')).toEqual([]);
  });
});

describe('requests', () => {
  test('one unfiltered request names the app', async () => {
    const app = await launchTestApp();
    await app.pollSource('police');
    expect(app.requests).toMatchObject([
      {
        url: 'https://polisen.se/api/events',
        headers: { 'User-Agent': expect.stringMatching(/^Varsko\/1\.2\.3/) },
      },
    ]);
  });

  test('a second poll within 10 s is deferred, also across a restart', async () => {
    const app = await launchTestApp();
    await app.pollSource('police');
    advanceClock(9 * SECOND_MS);
    await app.restartApp();
    await app.pollSource('police');
    expect([app.requests.length, app.getErrorCode('police')]).toEqual([1, null]);
  });

  test('constant refreshing sends 60 requests in an hour', async () => {
    const app = await launchTestApp();
    while (Date.now() < START_TIME + HOUR_MS) {
      await app.pollSource('police');
      advanceClock(5 * SECOND_MS);
    }
    expect(app.requests).toHaveLength(60);
  });

  test('a 404 stops the calls until the next launch', async () => {
    const app = await launchTestApp();
    app.server.setFault('police', { status: 404, body: '' });
    await app.pollSource('police');
    advanceClock(HOUR_MS);
    await app.pollSource('police');
    expect([app.requests.length, app.getErrorCode('police')]).toEqual([1, 'disabled']);

    await app.restartApp();
    await app.pollSource('police');
    expect(app.requests).toHaveLength(2);
  });

  test('a list that reaches months back is not a good response', async () => {
    const police = Array.from({ length: 60 }, (_, id) =>
      createPoliceItem({ id, time: START_TIME - id * 2 * DAY_MS }),
    );
    expect((await launchAndPoll({ police })).getErrorCode('police')).toBe('incomplete');
  });
});
