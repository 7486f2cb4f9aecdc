import { placeEndpoints } from '@roamwell/contracts/places';
import { getPosition } from '@roamwell/test/support/coordinates';
import { createTestClock } from '@roamwell/test/support/testClock';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import GoogleMap, { MapMarker, Polygon, Polyline } from 'react-native-maps';

import { convertToLatLng } from '@/src/components/map/googleCamera';
import { createHousehold } from '@/test/household';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  watchPositionAsync: async (_options, onPosition) => {
    onPosition({ coords: { latitude: 39.78123, longitude: -89.61234, accuracy: 5 } });
    return { remove: jest.fn() };
  },
}));

const setCamera = jest.spyOn(GoogleMap.prototype, 'setCamera').mockImplementation();
jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation();

async function layOutMap(containerTestId) {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } };
  fireEvent(await screen.findByTestId(containerTestId), 'layout', event);
  fireEvent(screen.getByTestId('map'), 'layout', event);
  fireEvent(screen.getByTestId('google-map'), 'mapReady');
}

test("a member plays back yesterday's track, which breaks at a gap", async () => {
  const { api, member, addDog } = await createHousehold(createTestClock());
  const { id, collarId } = await addDog();
  const startMs = api.tables.clock.getNow().setUTCHours(-12, 0, 0, 0);
  for (const [timeS, eastM] of [
    [0, 0],
    [50, 20],
    [900, 80],
    [910, 90],
  ]) {
    const ts = new Date(startMs + timeS * 1000).toISOString();
    api.tables.fixes.push({
      ...getPosition(eastM, 0),
      id: timeS,
      collarId,
      ts,
      accuracyM: 5,
      speedMps: 1,
    });
  }
  renderApp(api, member, `/dogs/${id}`);
  fireEvent.press(await screen.findByText('Location history'));
  await screen.findByText('No locations on this day');
  fireEvent.press(screen.getByLabelText('Previous day'));
  await layOutMap('fitted-map');

  const getPinCoordinate = () => screen.UNSAFE_getByType(MapMarker).props.coordinate;
  expect(getPinCoordinate()).toEqual(convertToLatLng(getPosition(90, 0)));
  expect(screen.UNSAFE_getAllByType(Polygon)).toHaveLength(2);
  expect(screen.getByText(/up to 50 s/)).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Time'), 'valueChange', 0);
  expect(getPinCoordinate()).toEqual(convertToLatLng(getPosition(0, 0)));
  expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(2);
});

test("a saved fence's search sends the phone's rounded position and moves the map", async () => {
  const { api, owner, addFence } = await createHousehold();
  const place = {
    name: 'Springfield',
    region: 'Illinois',
    country: 'United States',
    lat: 39.8,
    lng: -89.64,
  };
  const searchPlaces = jest.fn(() => ({ items: [place] }));
  api.setHandler(placeEndpoints.searchPlaces, searchPlaces);
  renderApp(api, owner, `/fences/${(await addFence()).id}`);
  await layOutMap('fence-map');

  fireEvent.press(screen.getByLabelText('Search for a place'));
  await waitFor(() => screen.UNSAFE_getByType(MapMarker));
  fireEvent.changeText(screen.getByLabelText('Town or coordinates'), 'spr');
  fireEvent.changeText(screen.getByLabelText('Town or coordinates'), 'springf');
  fireEvent.press(await screen.findByText('Illinois, United States'));

  expect(searchPlaces.mock.calls.map(([{ query }]) => query)).toEqual([
    { query: 'springf', lat: 39.8, lng: -89.6 },
  ]);
  expect(setCamera.mock.lastCall[0].center).toEqual({
    latitude: expect.closeTo(39.8),
    longitude: expect.closeTo(-89.64),
  });
});
