import fc from 'fast-check';

import { MINUTE_MS } from '@/domain/time/durations';
import { removeFollowedPlace, saveFollowedPlace } from '@/redux/slices/placesSlice';
import { updateSettings } from '@/redux/slices/settingsSlice';

import { advanceClock, installFakeClock } from '../../support/clock';
import { CODES, createVma, createWarning } from '../../support/items';
import { launchTestApp } from '../../support/testApp';

installFakeClock();

const PLACES = [
  { name: 'Uppsala', code: CODES.uppsala, areaId: 3 },
  { name: 'Malmö', code: CODES.malmo, areaId: 12 },
  { name: 'Kiruna', code: CODES.kiruna, areaId: 25 },
];
/** Three events, so that no check exceeds its three sounds. */
const EVENT_IDS = { vma: 'vma-1', wind: 'weather-1-10', snow: 'weather-2-20' };

const place = fc.constantFrom(...PLACES);
const eventState = fc.record({
  level: fc.constantFrom('yellow', 'orange', 'red'),
  places: fc.subarray(PLACES, { minLength: 1 }),
});
const action = fc.oneof(
  fc.boolean().map((notifyVma) => updateSettings({ notifyVma })),
  fc
    .constantFrom('orange', 'red', 'off')
    .map((notifyWeatherMinLevel) => updateSettings({ notifyWeatherMinLevel })),
  fc.subarray(['wind', 'snow']).map((notifyHazards) => updateSettings({ notifyHazards })),
  place.map(({ code }) => updateSettings({ homeMunicipality: code })),
  place.map(({ code }) => removeFollowedPlace(code)),
  fc
    .tuple(place, fc.boolean())
    .map(([{ code }, notify]) => saveFollowedPlace({ municipalityCode: code, label: '', notify })),
);
const step = fc.record({
  type: fc.constantFrom(...Object.keys(EVENT_IDS)),
  state: fc.option(eventState, { freq: 8 }),
  action: fc.option(action, { freq: 2 }),
  isRestart: fc.boolean(),
});

function buildSourceData(states) {
  return {
    vma: states.vma
      ? [createVma({ headline: 'Rök', areas: states.vma.places.map(({ name }) => name) })]
      : [],
    weather: ['wind', 'snow'].flatMap((hazard, index) =>
      states[hazard]
        ? createWarning({
            id: index + 1,
            code: hazard.toUpperCase(),
            level: states[hazard].level.toUpperCase(),
            areaIds: states[hazard].places.map(({ areaId }) => areaId),
            geometry: undefined,
            endTime: undefined,
          })
        : [],
    ),
  };
}

function selectWatchedNames(app, places) {
  const {
    settings,
    places: { followedPlaces },
  } = app.runtime.store.getState();
  const isWatched = ({ code }) =>
    code === settings.homeMunicipality ||
    followedPlaces.some((followed) => followed.municipalityCode === code && followed.notify);
  return places
    .filter(isWatched)
    .map(({ name }) => name)
    .sort();
}

/** Calls `assertInvariant` after each step of each generated sequence. */
function checkSequences(assertInvariant) {
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 16, size: 'max' }), async (steps) => {
      const app = await launchTestApp();
      const states = {};
      for (const { type, state, action: userAction, isRestart } of steps) {
        if (userAction) app.dispatchAction(userAction);
        if (isRestart) await app.restartApp();
        states[type] = state;
        app.server.updateData(buildSourceData(states));
        // An event ends at its second absence.
        for (let checkCount = 0; checkCount < (state ? 1 : 2); checkCount++) {
          advanceClock(MINUTE_MS);
          await app.runBackgroundTask();
        }
        assertInvariant(app, states);
      }
    }),
  );
}

test('property: the tray names only levels and places that are true now', () =>
  checkSequences((app, states) => {
    for (const [type, id] of Object.entries(EVENT_IDS)) {
      const title = app.tray.get(id)?.title;
      if (!title) continue;
      const names = PLACES.map(({ name }) => name)
        .filter((name) => title.includes(name))
        .sort();
      const coveredNames = selectWatchedNames(app, states[type]?.places ?? []);
      if (title.startsWith('One warning has ended')) {
        const otherPlaces = states[type === 'wind' ? 'snow' : 'wind']?.places ?? [];
        expect(selectWatchedNames(app, otherPlaces)).toEqual(expect.arrayContaining(names));
      } else if (title.startsWith('No longer')) {
        expect(names.filter((name) => coveredNames.includes(name))).toEqual([]);
      } else {
        expect(names).toEqual(coveredNames);
        expect(title).toContain(type === 'vma' ? 'VMA' : states[type].level);
      }
    }
  }));

test('property: every warning that the settings ask for has alarmed at its level or above', () =>
  checkSequences((app, states) => {
    const { notifyVma, notifyWeatherMinLevel, notifyHazards } =
      app.runtime.store.getState().settings;
    const requestedLevels = { orange: ['orange', 'red'], red: ['red'], off: [] }[
      notifyWeatherMinLevel
    ];
    for (const [type, state] of Object.entries(states)) {
      if (!state || selectWatchedNames(app, state.places).length === 0) continue;
      const isRequested =
        type === 'vma'
          ? notifyVma
          : notifyHazards.includes(type) && requestedLevels.includes(state.level);
      if (!isRequested) continue;
      expect(app.notifications).toContainEqual(
        expect.objectContaining({
          id: EVENT_IDS[type],
          channel: expect.not.stringMatching('quiet'),
          title: expect.stringMatching(`VMA|– red|– ${state.level}`),
        }),
      );
    }
  }));

test('property: no weather warning alarms twice at one level', () =>
  checkSequences((app) => {
    const alarmKeys = app.notifications
      .filter(({ channel }) => channel === 'weather')
      .map(({ id, title }) => `${id} ${/– (yellow|orange|red)/.exec(title)[1]}`);
    expect(alarmKeys).toEqual([...new Set(alarmKeys)]);
  }));
