import { updateSettings } from '@/redux/slices/settingsSlice';

import { replayRecording } from './replay';

const RECORDING_NAMES = [
  '2026-11-11T14Z-rebuilt-orange',
  '2026-11-12T10Z-rebuilt-red',
  '2026-11-13T06Z-rebuilt-downgraded',
];

test.each([
  [
    'Skellefteå',
    '2482',
    [
      'weather: Weather warning – orange: Skellefteå',
      'weather: Updated – Weather warning – red: Skellefteå',
      'quiet: Updated – Weather warning – orange: Skellefteå',
    ],
  ],
  [
    'Piteå',
    '2581',
    [
      'weather: Weather warning – orange: Piteå',
      'quiet: One warning has ended, but another still applies: Piteå',
      'quiet: Weather warning – orange: Piteå',
    ],
  ],
])(
  'the tray in %s follows the recorded warning',
  async (_name, homeMunicipality, expectedTrays) => {
    const trays = [];
    let app;
    for (const name of RECORDING_NAMES) {
      app = await replayRecording(
        'weather',
        `weather/${name}.json`,
        `${name.slice(0, 13)}:00Z`,
        app,
      );
      app.dispatchAction(updateSettings({ homeMunicipality }));
      await app.runBackgroundTask();
      trays.push([...app.tray.values()].map(({ channel, title }) => `${channel}: ${title}`).join());
    }
    expect(trays).toEqual(expectedTrays);
  },
);
