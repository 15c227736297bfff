import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';
import MapView from 'react-native-maps';

import { findMunicipality } from '@/domain/places/municipalities';

import { CODES, createRoadCondition, createSituation, createWarning } from '../support/items';
import { renderApp, renderAppWithServices, resetPhone } from '../support/phoneApp';

const getMap = () => screen.UNSAFE_getByType('MapView');
const { animateToRegion } = MapView.prototype;

beforeEach(() =>
  resetPhone({
    weather: [createWarning()],
    roadCondition: [createRoadCondition()],
    traffic: [17.9, 17.901].map((lon) =>
      createSituation(['accident'], { id: String(lon), path: [[lon, 59.75]] }),
    ),
  }),
);

async function renderMap() {
  renderApp('map');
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

test('when tiles do not load, the items show as a list', async () => {
  await renderMap();
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText(/The map could not be loaded/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('event-row')).toHaveLength(4);
});

test('without a key, the items show as a list', async () => {
  renderAppWithServices('map', { MapView: null });
  await screen.findByText(/Besvärligt/);

  expect(screen.getByText(/The map is not set up/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('event-row')).toHaveLength(4);
});

test("the mini-map draws the event's shape", async () => {
  renderApp('event/weather-1-10');
  await screen.findByTestId('event-detail');
  expect(screen.UNSAFE_getByType('Polygon').props.coordinates).toContainEqual({
    latitude: 59.83,
    longitude: 17.55,
  });
});
