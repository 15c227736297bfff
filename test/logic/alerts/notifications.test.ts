import { HOUR_MS } from '@/domain/time/durations';
import { saveFollowedPlace } from '@/redux/slices/placesSlice';
import { updateSettings } from '@/redux/slices/settingsSlice';

import { advanceClock, installFakeClock } from '../../support/clock';
import {
  CODES,
  createNews,
  createVma,
  createWarning,
  MALMO_POSITION,
  START_TIME,
} from '../../support/items';
import { launchAndPoll, launchTestApp, pollInSequence } from '../../support/testApp';

installFakeClock();

const getChannels = (app) => app.notifications.map(({ channel }) => channel);
const getTitles = (app) => app.notifications.map(({ title }) => title);

function followPlace(app, municipalityCode, label, notify = true) {
  app.dispatchAction(saveFollowedPlace({ municipalityCode, label, notify }));
}

describe('a VMA', () => {
  test("notifies with the issuer's text and a path to its detail", async () => {
    expect((await launchAndPoll({ vma: [createVma()] })).notifications).toMatchObject([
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
    [
      'a change of text notifies again',
      [original, [createVma({ body: 'Utrym.' })]],
      ['vma', 'vma'],
    ],
    [
      'a change of whitespace is silent',
      [original, [createVma({ body: 'Gå in och\r\n\r\nstäng dörrar  och fönster.' })]],
      ['vma'],
    ],
    ['its end arrives quietly, once', [original, [], [], []], ['vma', 'quiet']],
    ['a return after ending notifies again', [original, [], [], original], ['vma', 'quiet', 'vma']],
    ['one missed response is silent', [original, [], original], ['vma']],
    ['a test that becomes real notifies', [testVma, original], ['quiet', 'vma']],
    [
      'a reworded test is quiet',
      [testVma, [createVma({ isTest: true, body: 'Ny.' })]],
      ['quiet', 'quiet'],
    ],
  ])('%s', async (_name, responses, expectedChannels) => {
    const app = await launchTestApp();
    await pollInSequence(app, 'vma', responses);
    expect(getChannels(app)).toEqual(expectedChannels);
  });

  describe('whose English text arrives', () => {
    const englishVma = [createVma({ headline: 'Smoke', body: 'Go indoors.' })];

    test('is replaced quietly', async () => {
      const app = await launchAndPoll({ vma: original });
      app.server.updateData({ englishVma });
      await app.runBackgroundTask();
      expect([...app.tray.values()]).toMatchObject([
        { channel: 'quiet', title: 'VMA: Uppsala', body: expect.stringContaining('Go indoors.') },
      ]);
    });

    test('is not posted again after the user has dismissed it', async () => {
      const app = await launchAndPoll({ vma: original });
      app.tray.clear();
      app.server.updateData({ englishVma });
      await app.runBackgroundTask();
      expect(app.tray.size).toBe(0);
    });
  });

  test.each([
    [
      ['Enköpings kommun', 'Hamnområdet'],
      'quiet',
      'VMA, area uncertain: Enköpings kommun, Hamnområdet',
    ],
    [['Hamnområdet'], 'vma', 'VMA, area uncertain: Hamnområdet'],
  ])('widened from %j uses channel %s', async (areas, channel, title) => {
    const app = await launchAndPoll({ vma: [createVma({ areas })] });
    expect(app.notifications).toMatchObject([{ channel, title }]);
  });

  describe('with a point in Mölndal, for a user in Göteborg', () => {
    async function launchInGoteborg() {
      const app = await launchTestApp({ settings: { homeMunicipality: '1480' } });
      await app.moveDevice({ lat: 57.707, lon: 11.967 });
      const area = [{ type: 'PoI', description: 'Mölndal', coordinate: '12.014,57.655' }];
      await app.pollSource('vma', [{ ...createVma(), area }]);
      return app;
    }

    test('notifies with the name of its own place', async () => {
      expect((await launchInGoteborg()).notifications).toMatchObject([
        { channel: 'vma', title: 'VMA: Mölndal' },
      ]);
    });

    test('stays in the tray through a background check without a position', async () => {
      const app = await launchInGoteborg();
      await app.restartApp();
      await app.runBackgroundTask();
      expect([...app.tray.values()]).toMatchObject([{ channel: 'vma' }]);
    });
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
    expect(getTitles(app)).toEqual(['VMA: Uppsala, Mum']);
  });

  test('template syntax in a label stays text', async () => {
    const app = await launchTestApp();
    followPlace(app, CODES.lund, '{{label}} $t(common.back) $&');
    await app.pollSource('vma', countyVma);
    expect(getTitles(app)).toEqual(['VMA: {{label}} $t(common.back) $&']);
  });

  test('a VMA notifies again when it reaches another watched place', async () => {
    const app = await launchAndPoll({ vma: [createVma()] });
    followPlace(app, CODES.enkoping, 'Work');
    await app.pollSource('vma', [createVma({ areas: ['Uppsala län'] })]);
    expect(getTitles(app)).toEqual(['VMA: Uppsala', 'Updated – VMA: Uppsala, Work']);
  });

  test('travelling within one VMA only updates its places quietly', async () => {
    const app = await launchAndPoll({ vma: [createVma({ areas: ['Sverige'] })] });
    await app.moveDevice(MALMO_POSITION);
    await app.pollSource('vma');
    expect(getChannels(app)).toEqual(['vma', 'quiet']);
  });

  test('travelling into a VMA notifies', async () => {
    const app = await launchAndPoll({ vma: countyVma });
    await app.moveDevice(MALMO_POSITION);
    await app.runtime.notifier.syncNotifications();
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

  test('a notification gives the hazard, the area and the period before any prose', async () => {
    const period = { startTime: Date.now() + 23 * HOUR_MS, endTime: Date.now() + 40 * HOUR_MS };
    const app = await launchAndPoll({ weather: [createWarning(period)] });
    expect(app.notifications[0].body).toBe(
      'Wind · The Uppsala area\nFrom Wed 13 Jan 12:00 until Thu 14 Jan 05:00\nStorm gusts.\nSource: SMHI',
    );
  });

  test('each change of level replaces the notification, with sound only at a new height', async () => {
    const app = await launchTestApp();
    const levels = ['ORANGE', 'RED', 'YELLOW', 'RED'];
    await pollInSequence(
      app,
      'weather',
      levels.map((level) => [createWarning({ level })]),
    );
    expect(app.notifications).toMatchObject([
      { channel: 'weather', title: 'Weather warning – orange: Uppsala' },
      { channel: 'weather', title: 'Updated – Weather warning – red: Uppsala' },
      { channel: 'quiet', title: 'Updated – Weather warning – yellow: Uppsala' },
      { channel: 'quiet', title: 'Updated – Weather warning – red: Uppsala' },
    ]);
  });

  test('a rise while the hazard is switched off alarms when it is switched on', async () => {
    const app = await launchAndPoll({ weather: [createWarning({ code: 'SNOW' })] });
    app.dispatchAction(updateSettings({ notifyHazards: [] }));
    await app.pollSource('weather', [createWarning({ code: 'SNOW', level: 'RED' })]);
    app.dispatchAction(updateSettings({ notifyHazards: ['snow'] }));
    await app.runtime.notifier.syncNotifications();
    expect(app.notifications.at(-1)).toMatchObject({
      channel: 'weather',
      title: 'Weather warning – red: Uppsala',
    });
  });

  test('overlapping areas of one warning alarm once, at the highest level', async () => {
    const warning = createWarning();
    warning.warningAreas.push({ ...createWarning({ level: 'RED' }).warningAreas[0], id: 11 });
    expect((await launchAndPoll({ weather: [warning] })).notifications).toMatchObject([
      { channel: 'weather', title: expect.stringContaining('red') },
      { channel: 'quiet' },
    ]);
  });

  test('a reissue under a new id quietly takes the place of the first', async () => {
    const app = await launchAndPoll({ weather: [createWarning()] });
    await pollInSequence(app, 'weather', Array(3).fill([createWarning({ id: 2 })]));
    expect([...app.tray.values()]).toMatchObject([{ id: 'weather-2-20', channel: 'quiet' }]);
  });

  test('another hazard that follows a withdrawn warning alarms', async () => {
    const app = await launchAndPoll({ weather: [createWarning()] });
    await app.pollSource('weather', [createWarning({ id: 2, code: 'SNOW' })]);
    expect(getChannels(app)).toEqual(['weather', 'weather']);
  });

  test('expiry arrives quietly', async () => {
    const app = await launchAndPoll({ weather: [createWarning()] });
    advanceClock(13 * HOUR_MS);
    await app.pollSource('weather');
    expect(getChannels(app)).toEqual(['weather', 'quiet']);
  });
});

describe('crisis news', () => {
  test('notifies from the background check on its own channel', async () => {
    const app = await launchTestApp({ data: { news: [createNews()] } });
    await app.runBackgroundTask();
    expect(app.notifications).toMatchObject([{ channel: 'news', title: 'Crisis news: Uppsala' }]);
  });

  test.each([
    ['national', { areas: ['Sverige'] }, {}],
    ['for another county', { areas: ['Skåne län'] }, {}],
    ['two days old', { time: START_TIME - 48 * HOUR_MS }, {}],
    ['about a known VMA', { headline: 'VMA efter brand i Uppsala' }, {}],
    ['switched off', {}, { notifyNews: false }],
  ])('does not notify when it is %s', async (_name, options, settings) => {
    const app = await launchAndPoll(
      { vma: [createVma()], news: [createNews(options)] },
      { settings },
    );
    expect(getChannels(app)).toEqual(['vma']);
  });
});
