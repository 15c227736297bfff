import { HOUR_MS } from '@/domain/time/durations';
import { saveFollowedPlace } from '@/redux/slices/placesSlice';

import { advanceClock, installFakeClock } from '../../support/clock';
import { CODES, createVma, createWarning, MALMO_POSITION } from '../../support/items';
import { launchAndPoll, launchTestApp, pollInSequence } from '../../support/testApp';

installFakeClock();

const getChannels = (app) => app.notifications.map(({ channel }) => channel);
const getTitles = (app) => app.notifications.map(({ title }) => title);

function followPlace(app, municipalityCode, label, notify = true) {
  app.dispatchAction(saveFollowedPlace({ municipalityCode, label, notify }));
}

describe('a VMA', () => {
  test("notifies with the issuer's text and a path to its detail", async () => {
    expect((await launchAndPoll({ vma: [createVma()] })).notifications).toEqual([
      {
        id: 'vma-1',
        channel: 'vma',
        title: 'VMA: Uppsala',
        body: 'Giftig rök i Uppsala\nGå in och stäng dörrar och fönster.\nSource: Krisinformation.se',
        path: '/event/vma-1',
      },
    ]);
  });

  const original = [createVma()];
  const testVma = [createVma({ isTest: true })];
  test.each([
    ['a change of text rings again', [original, [createVma({ body: 'Utrym.' })]], ['vma', 'vma']],
    [
      'a change of whitespace is silent',
      [original, [createVma({ body: 'Gå in och\r\n\r\nstäng dörrar  och fönster.' })]],
      ['vma'],
    ],
    ['its end arrives quietly, once', [original, [], [], []], ['vma', 'quiet']],
    ['a return after ending rings again', [original, [], [], original], ['vma', 'quiet', 'vma']],
    ['one missed response is silent', [original, [], original], ['vma']],
    ['a test that becomes real rings', [testVma, original], ['quiet', 'vma']],
    ['a reworded test is silent', [testVma, [createVma({ isTest: true, body: 'Ny.' })]], ['quiet']],
  ])('%s', async (_name, responses, expectedChannels) => {
    const app = await launchTestApp();
    await pollInSequence(app, 'vma', responses);
    expect(getChannels(app)).toEqual(expectedChannels);
  });

  test('an added translation is silent', async () => {
    const app = await launchAndPoll({ vma: original });
    app.server.updateData({ englishVma: [createVma({ headline: 'Smoke', body: 'Go indoors.' })] });
    await app.pollSource('vma');

    expect(app.getEvents('vma')[0].english).not.toBeNull();
    expect(getChannels(app)).toEqual(['vma']);
  });

  test('its end does not claim that the danger is over', async () => {
    const app = await launchTestApp();
    await pollInSequence(app, 'vma', [original, [], []]);
    expect(getTitles(app)[1]).toBe('No longer in force – VMA: Uppsala');
  });

  test('a test has the TEST prefix', async () => {
    expect(getTitles(await launchAndPoll({ vma: testVma }))).toEqual(['TEST: VMA: Uppsala']);
  });

  test('neither a VMA nor a test notifies when VMA is off', async () => {
    const vma = [createVma({ id: '2' }), ...testVma];
    expect(
      (await launchAndPoll({ vma }, { settings: { notifyVma: false } })).notifications,
    ).toEqual([]);
  });
});

describe('watched places', () => {
  const countyVma = [createVma({ areas: ['Skåne län'] })];

  test('a county VMA reaches a followed place in that county and no other', async () => {
    const app = await launchTestApp();
    followPlace(app, CODES.lund, 'Mum');
    followPlace(app, CODES.kiruna, 'Cabin');
    await app.pollSource('vma', countyVma);
    expect(getTitles(app)).toEqual(['VMA: Mum']);
  });

  test('a county VMA does not reach a user with no place there', async () => {
    expect((await launchAndPoll({ vma: countyVma })).notifications).toEqual([]);
  });

  test('a place with notifications off is silent', async () => {
    const app = await launchTestApp();
    followPlace(app, CODES.lund, 'Mum', false);
    await app.pollSource('vma', countyVma);
    expect(app.notifications).toEqual([]);
  });

  test('one notification names each affected place once', async () => {
    const app = await launchTestApp();
    followPlace(app, CODES.lund, 'Mum');
    followPlace(app, CODES.uppsala, '');
    await app.pollSource('vma', [createVma({ areas: ['Sverige'] })]);
    expect(getTitles(app)).toEqual(['VMA: Mum, Uppsala']);
  });

  test('template syntax in a label stays text', async () => {
    const app = await launchTestApp();
    followPlace(app, CODES.lund, '{{label}} $t(common.back) $&');
    await app.pollSource('vma', countyVma);
    expect(getTitles(app)).toEqual(['VMA: {{label}} $t(common.back) $&']);
  });

  test('a VMA rings again when it reaches another watched place', async () => {
    const app = await launchAndPoll({ vma: [createVma()] });
    followPlace(app, CODES.enkoping, 'Work');
    await app.pollSource('vma', [createVma({ areas: ['Uppsala län'] })]);
    expect(getTitles(app)).toEqual(['VMA: Uppsala', 'Updated – VMA: Uppsala, Work']);
  });

  test('travelling within one VMA does not ring again', async () => {
    const app = await launchAndPoll({ vma: [createVma({ areas: ['Sverige'] })] });
    await app.moveDevice(MALMO_POSITION);
    await app.pollSource('vma');
    expect(app.notifications).toHaveLength(1);
  });

  test('travelling into a VMA rings', async () => {
    const app = await launchAndPoll({ vma: countyVma });
    await app.moveDevice(MALMO_POSITION);
    await app.runtime.notifier.announceEvents('vma');
    expect(getTitles(app)).toEqual(['VMA: Malmö']);
  });
});

describe('weather', () => {
  test.each([
    [{}, { level: 'YELLOW' }, 0],
    [{}, { level: 'ORANGE' }, 1],
    [{}, { level: 'RED', code: 'FLOODING' }, 1],
    [{ notifyWeatherMinLevel: 'red' }, { level: 'ORANGE' }, 0],
    [{ notifyWeatherMinLevel: 'off' }, { level: 'RED' }, 0],
    [{ notifyHazards: ['snow'] }, { code: 'WIND' }, 0],
    [{ notifyHazards: ['wind'] }, { code: 'WIND_SNOW' }, 1],
  ])(
    'settings %j and warning %j give %d notifications',
    async (settings, options, expectedCount) => {
      const app = await launchAndPoll({ weather: [createWarning(options)] }, { settings });
      expect(app.notifications).toHaveLength(expectedCount);
    },
  );

  test('a warning rings again when its level rises but not when it falls', async () => {
    const app = await launchTestApp();
    await pollInSequence(
      app,
      'weather',
      ['ORANGE', 'RED', 'ORANGE'].map((level) => [createWarning({ level })]),
    );
    expect(getTitles(app)).toEqual([
      'Weather warning – orange: Uppsala',
      'Updated – Weather warning – red: Uppsala',
    ]);
  });

  test('a reworded warning is silent', async () => {
    const app = await launchAndPoll({ weather: [createWarning()] });
    await app.pollSource('weather', [createWarning({ incident: ['Ny text.', 'New text.'] })]);
    expect(getChannels(app)).toEqual(['weather']);
  });

  test('expiry arrives quietly', async () => {
    const app = await launchAndPoll({ weather: [createWarning()] });
    advanceClock(13 * HOUR_MS);
    await app.pollSource('weather');
    expect(getChannels(app)).toEqual(['weather', 'quiet']);
  });
});

describe('delivery', () => {
  const data = { vma: [createVma()], weather: [createWarning()] };

  test('the event is stored before it is announced', async () => {
    const app = await launchTestApp({ data });
    let storedAtAnnouncement;
    app.services.notifications.showNotification.mockImplementation(async () => {
      storedAtAnnouncement = app.services.storage.values.get('varsko/sources/vma');
    });
    await app.pollSource('vma');
    expect(storedAtAnnouncement).toContain('vma-1');
  });

  test('an overlapping background task and foreground poll announce each event once', async () => {
    const app = await launchTestApp({ data });
    await Promise.all([
      app.runBackgroundTask(),
      app.pollAllSources(),
      app.runtime.notifier.announceEvents('vma'),
    ]);
    expect(getChannels(app).sort()).toEqual(['vma', 'weather']);
  });

  test('the background task uses the last known municipality and asks for no position', async () => {
    const app = await launchTestApp({ data: { vma: [createVma({ areas: ['Malmö'] })] } });
    await app.moveDevice(MALMO_POSITION);
    app.services.position.getPosition.mockClear();
    await app.restartApp();
    await app.runBackgroundTask();

    expect(getTitles(app)).toEqual(['VMA: Malmö']);
    expect(app.services.position.getPosition).not.toHaveBeenCalled();
  });

  test('a notification that the system refuses is tried again at the next poll', async () => {
    const app = await launchTestApp({ data });
    app.services.notifications.showNotification.mockRejectedValueOnce(new Error('refused'));
    await pollInSequence(app, 'vma', [data.vma, data.vma, data.vma]);
    expect(getChannels(app)).toEqual(['vma']);
  });

  test('a VMA in force rings once permission is granted', async () => {
    const app = await launchTestApp({ data });
    app.services.notifications.getPermission.mockResolvedValueOnce('denied');
    await app.pollSource('vma');
    expect(app.notifications).toEqual([]);
    await app.runtime.notifier.announceEvents('vma');
    expect(getChannels(app)).toEqual(['vma']);
  });

  test('on full storage a VMA still rings, once', async () => {
    const app = await launchTestApp();
    app.services.storage.isFull = true;
    await pollInSequence(app, 'vma', [data.vma, data.vma]);
    expect(getChannels(app)).toEqual(['vma']);
  });
});
