import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { findMunicipality } from '@/domain/places/municipalities';
import { SHELTERS_FILE_NAME } from '@/services/storage/fileService';
import { USER_DATA_KEY } from '@/services/storage/userData';

import {
  CODES,
  createPoliceItem,
  createRoadCondition,
  createSituation,
  createWarning,
} from '../support/items';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderAppWithServices,
  resetPhone,
} from '../support/phoneApp';
import {
  moveDevice,
  NORTH_SHELTER,
  SOUTH_SHELTER,
  storeShelters,
  toLatLng,
} from '../support/phoneShelters';

const getMap = () => screen.UNSAFE_getByType('MapView');
const { animateToRegion } = MapView.prototype;

let server;
beforeEach(async () => {
  server = await resetPhone({
    weather: [createWarning()],
    roadCondition: [createRoadCondition()],
    traffic: [17.9, 17.901].map((lon) =>
      createSituation(['accident'], { id: String(lon), path: [[lon, 59.75]] }),
    ),
  });
  await storeShelters();
});

async function renderMap() {
  await renderApp('map');
  await screen.findByLabelText(/^2 events/);
}

test('the map uses Google and opens on the home municipality', async () => {
  await renderMap();
  expect(getMap().props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: expect.closeTo(findMunicipality(CODES.uppsala).lat) },
  });
});

test('the map goes to the position only on "My location"', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 55.6, longitude: 13.01 } });
  await renderMap();
  await screen.findByLabelText('You are here');
  expect(animateToRegion).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'My location' })));
  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: expect.closeTo(55.6) });
});

test.each([
  ['Polygon', /Weather warning – orange/],
  ['Polyline', /Besvärligt/],
])('pressing a %s opens its card', async (type, expectedText) => {
  await renderMap();
  fireEvent.press(screen.UNSAFE_getByType(type));
  expect(screen.getByTestId('event-row')).toHaveTextContent(expectedText);
});

test('pressing a cluster zooms in on it', async () => {
  await renderMap();
  fireEvent.press(screen.getByLabelText(/^2 events/));
  expect(animateToRegion.mock.lastCall[0]).toMatchObject({
    longitude: expect.closeTo(17.9),
    longitudeDelta: expect.closeTo(0),
  });
});

test('panning away removes what is out of view', async () => {
  await renderMap();
  fireEvent(getMap(), 'regionChangeComplete', {
    latitude: 65,
    longitude: 20,
    latitudeDelta: 1,
    longitudeDelta: 1,
  });
  expect(
    ['Marker', 'Polygon', 'Polyline'].flatMap((type) => screen.UNSAFE_queryAllByType(type)),
  ).toEqual([]);
});

describe('when tiles do not load', () => {
  test('the items show as a list', async () => {
    await renderMap();
    await advanceTime(15_000);

    expect(screen.getByText(/The map could not be loaded/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('event-row')).toHaveLength(4);
  });

  test('the shelters show as a list', async () => {
    await renderApp('shelters');
    await pressButton('Map', 'radio');
    await advanceTime(15_000);

    expect(screen.getByText(/The map could not be loaded/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('shelter-row')).toHaveLength(2);
  });

  test('"Try again" restores a map that then loads', async () => {
    await renderMap();
    await advanceTime(15_000);
    await pressButton('Try again');
    fireEvent(getMap(), 'mapLoaded');
    await advanceTime(15_000);
    expect(screen.getByLabelText(/^2 events/)).toBeOnTheScreen();
  });
});

test('without a key, the items show as a list', async () => {
  await renderAppWithServices('map', { MapView: null });
  await screen.findByText(/Besvärligt/);

  expect(screen.getByText(/The map is not set up/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('event-row')).toHaveLength(4);
});

test("the mini-map draws the event's shape", async () => {
  await renderApp('event/weather-1-10');
  await screen.findByTestId('event-detail');
  expect(screen.UNSAFE_getByType('Polygon').props.coordinates).toContainEqual({
    latitude: 59.83,
    longitude: 17.55,
  });
});

test('a very difficult road is wider than a difficult one, as the legend says', async () => {
  server.updateData({
    roadCondition: [2, 3].map((code) => createRoadCondition({ id: String(code), code })),
  });
  await renderMap();
  const widths = screen.UNSAFE_getAllByType('Polyline').map(({ props }) => props.strokeWidth);

  expect(widths).toEqual([7, 12]);
  expect(
    screen.getByLabelText(/thinnest line to the widest.*Difficult, Very difficult$/),
  ).toBeOnTheScreen();
});

test('the map says how many roads it leaves out', async () => {
  server.updateData({
    roadCondition: Array.from({ length: 202 }, (_, index) =>
      createRoadCondition({ id: String(index) }),
    ),
  });
  await renderApp('map');
  expect(await screen.findByText(/^2 roads are not shown/)).toBeOnTheScreen();
});

test('a shooting with only a county is counted above the map, and can be opened', async () => {
  server.updateData({
    police: [createPoliceItem({ type: 'Skottlossning', municipality: undefined })],
  });
  await renderApp('map');
  await pressButton('Show: 1 event is not on the map (severe)');
  expect(screen.getByTestId('event-row')).toHaveTextContent(/Skottlossning/);
});

test('a shelter 1 km from roadworks is drawn too, with a line to its position', async () => {
  const path = [[SOUTH_SHELTER.lon, SOUTH_SHELTER.lat + 0.009]];
  server.updateData({ roadCondition: [], traffic: [createSituation(['roadwork'], { path })] });
  await renderApp('map');
  await screen.findByLabelText(/^Roadworks/);
  const { coordinate } = (await screen.findByLabelText(/Södra vägen 1/)).props;

  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([
    coordinate,
    toLatLng(SOUTH_SHELTER),
  ]);
});

describe('the selection', () => {
  async function selectMarker(label) {
    await renderMap();
    const marker = await screen.findByLabelText(label);
    fireEvent.press(marker);
    return marker;
  }

  test('of a marker puts a ring at its position', async () => {
    const marker = await selectMarker(/^Weather warning/);
    expect(screen.getByLabelText('Selected on the map').props.coordinate).toEqual(
      marker.props.coordinate,
    );
  });

  test.each([
    ['under', 1, /Södra vägen 1/],
    ['above', 0, /Norra vägen 2/],
  ])('of a marker %s the card pans the map %d times', async (_name, panCount, label) => {
    await selectMarker(label);
    expect(animateToRegion).toHaveBeenCalledTimes(panCount);
  });

  test('of a road puts a wider line beneath it', async () => {
    await renderMap();
    fireEvent.press(screen.UNSAFE_getByType('Polyline'));
    const [road, halo] = screen.UNSAFE_getAllByType('Polyline').map(({ props }) => props);

    expect(halo.strokeWidth).toBeGreaterThan(road.strokeWidth);
    expect(halo.zIndex).toBeLessThan(road.zIndex);
  });

  test('of a shelter says where its distance is from when location is denied', async () => {
    await selectMarker(/Södra vägen 1/);
    expect(screen.getByTestId('shelter-row')).toHaveTextContent(/km from the centre of Uppsala/);
  });

  test.each([
    ['Weather warning', /^Weather warning/],
    ['Shelters', /Södra vägen 1/],
  ])('ends for good when the filter %s hides it', async (name, markerLabel) => {
    await selectMarker(markerLabel);
    await pressButton('Filters');
    for (const isShown of [false, true]) {
      fireEvent(
        screen.UNSAFE_getByProps({ 'aria-label': name, value: !isShown }),
        'valueChange',
        isShown,
      );
      expect(screen.queryByText('Selected on the map', { includeHiddenElements: true })).toBeNull();
    }
  });
});

describe('"You are here"', () => {
  beforeEach(async () => {
    moveDevice(SOUTH_SHELTER);
    await renderMap();
  });

  test('is above every other marker', async () => {
    const { zIndex } = (await screen.findByLabelText('You are here')).props;
    expect(
      screen.UNSAFE_getAllByType('Marker').filter(({ props }) => props.zIndex >= zIndex),
    ).toHaveLength(1);
  });

  test('passes a press to the marker beneath it', async () => {
    fireEvent.press(await screen.findByLabelText('You are here'));
    expect(screen.getByTestId('shelter-row')).toHaveTextContent(/Södra vägen 1/);
  });
});

describe('"My location"', () => {
  async function pressButtons(...names) {
    await renderApp('map');
    await screen.findByLabelText('My location');
    await advanceTime(100);
    for (const name of names) await pressButton(name);
    await advanceTime(100);
  }

  test("shows the system's prompt, and goes to the position once it is granted", async () => {
    requestForegroundPermissionsAsync.mockImplementationOnce(async () => {
      moveDevice(NORTH_SHELTER);
      return { granted: true };
    });
    await pressButtons('My location');
    expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(NORTH_SHELTER.lat);
  });

  test("says so when the system's prompt is refused", async () => {
    requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
    await pressButtons('My location');
    expect(screen.getByText(/Your location is not available/)).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', false],
    ['Turn on', true],
  ])('asks when location is off in Settings, and "%s" leaves it %s', async (answer, isEnabled) => {
    await resetPhone({}, { useLocation: false });
    moveDevice(NORTH_SHELTER);
    await pressButtons('My location', answer);

    const { settings } = JSON.parse(await AsyncStorage.getItem(USER_DATA_KEY));
    expect(settings.useLocation).toBe(isEnabled);
    expect(getCurrentPositionAsync.mock.calls.length > 0).toBe(isEnabled);
  });
});

test('the register and the traffic caches end up where no backup reaches them', async () => {
  await renderMap();
  await advanceTime(1000);
  const listNames = (directory) =>
    directory
      .list()
      .map(({ name }) => name)
      .sort();
  const names = [SHELTERS_FILE_NAME, 'source-roadCondition.json', 'source-traffic.json'];

  expect({ cache: listNames(Paths.cache), documents: listNames(Paths.document) }).toEqual(
    Platform.select({
      ios: { cache: names, documents: [] },
      android: { cache: [], documents: names },
    }),
  );
});
