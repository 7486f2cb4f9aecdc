import { getFixTopic } from '@roamwell/contracts/topics';
import { getPosition } from '@roamwell/test/support/coordinates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import GoogleMap, { Circle, MapMarker, Polygon, Polyline } from 'react-native-maps';

import { convertToLatLng } from '@/src/components/map/googleCamera';
import { createHousehold, recordFix } from '@/test/household';
import { publishMessage, renderApp } from '@/test/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Clock ticks would hide which components a fix renders.
jest.mock('@/src/hooks/useServerNow', () => {
  const nowMs = Date.now();
  return { useServerNow: () => nowMs };
});

const setCamera = jest.spyOn(GoogleMap.prototype, 'setCamera').mockImplementation();
const animateCamera = jest.spyOn(GoogleMap.prototype, 'animateCamera').mockImplementation();
const redrawMarker = jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation();

beforeEach(() => jest.clearAllMocks());

function getMarkerProps() {
  return screen.UNSAFE_getAllByType(MapMarker).map(({ props }) => props);
}

function fireLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

async function renderMap() {
  const { api, owner, addDog, addFence } = await createHousehold();
  const fence = await addFence();
  const dog = await addDog();
  recordFix(api, dog, getPosition(20, 50));
  recordFix(api, await addDog({ name: 'Juniper' }), getPosition(80, 50));
  for (const { collarSync } of api.tables.dogs) collarSync.state = 'synced';
  renderApp(api, owner);

  await screen.findByText('Recall Biscuit');
  fireLayout(screen.getByTestId('map-area'), 700);
  fireLayout(screen.getByTestId('map'), 700);
  fireLayout(screen.getByText('Draw fence'), 46);
  fireLayout(screen.getAllByTestId('dog-row')[0], 160);
  fireEvent(screen.getByTestId('google-map'), 'mapReady');
  await waitFor(() =>
    expect(getMarkerProps().map((props) => props.tracksViewChanges)).toEqual([false, false]),
  );
  await waitFor(() => screen.UNSAFE_getAllByType(Polygon));

  async function moveDog(position, status?) {
    await publishMessage(getFixTopic(dog.collarId), recordFix(api, dog, position, status));
    await waitFor(() => expect(getMarkerProps()[0].coordinate).toEqual(convertToLatLng(position)));
  }
  return { fence, moveDog };
}

it('frames pins, accuracy circles and fences on Google Maps, and switches the layer', async () => {
  const { fence } = await renderMap();

  expect(screen.UNSAFE_getByType(GoogleMap).props).toMatchObject({
    provider: 'google',
    mapType: 'hybrid',
    mapPadding: { bottom: 206 },
  });
  expect(screen.UNSAFE_getAllByType(Circle).map(({ props }) => props.radius)).toEqual([5, 5]);
  const [{ center, zoom }] = setCamera.mock.lastCall;
  expect(center.latitude).toBeCloseTo(getPosition(50, 50).lat, 3);
  expect(center.longitude).toBeCloseTo(getPosition(50, 50).lng, 3);
  expect(zoom).toBeGreaterThan(17);

  fireEvent.press(screen.getByLabelText('Show standard map'));
  expect(screen.UNSAFE_getByType(GoogleMap).props.mapType).toBe('standard');
  expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
    coordinates: fence.polygon.map(([lat, lng]) => convertToLatLng({ lat, lng })),
    tappable: false,
  });
});

it('renders one pin and one row for a fix, and redraws a marker only for a new state', async () => {
  const { moveDog } = await renderMap();
  const getRenderedProps = () => [
    screen.UNSAFE_getByType(GoogleMap).props,
    ...getMarkerProps(),
    ...screen.getAllByTestId('dog-row').map(({ props }) => props),
  ];
  const previousProps = getRenderedProps();
  redrawMarker.mockClear();

  await moveDog(getPosition(30, 50));
  expect(getRenderedProps().map((props, index) => props !== previousProps[index])).toEqual([
    false,
    true,
    false,
    true,
    false,
  ]);
  expect(getMarkerProps()[0].tracksViewChanges).toBe(false);
  await waitFor(() => expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(2));

  await moveDog(getPosition(120, 50), { zoneState: 'outside' });
  expect(screen.getByText('Outside')).toBeOnTheScreen();
  await waitFor(() => expect(redrawMarker).toHaveBeenCalledTimes(1));
});

it('follows a pressed pin until a gesture moves the map', async () => {
  const { moveDog } = await renderMap();
  const startRegionChange = (isGesture) =>
    fireEvent(screen.getByTestId('google-map'), 'regionChangeStart', {
      nativeEvent: { isGesture },
    });

  fireEvent.press(screen.getAllByTestId('dog-pin')[0], { stopPropagation: jest.fn() });
  startRegionChange(false);
  await moveDog(getPosition(40, 50));
  await waitFor(() =>
    expect(animateCamera.mock.lastCall[0].center.longitude).toBeCloseTo(getPosition(40, 50).lng, 7),
  );

  startRegionChange(true);
  animateCamera.mockClear();
  await moveDog(getPosition(60, 50));
  expect(screen.getByLabelText('Follow Biscuit')).toBeOnTheScreen();
  expect(animateCamera).not.toHaveBeenCalled();
});

it('sends the last camera again to a map that Android has recreated', async () => {
  await renderMap();
  fireEvent.press(screen.getByLabelText('Follow Biscuit'));
  const [followCamera] = animateCamera.mock.lastCall;

  fireEvent(screen.getByTestId('google-map'), 'mapReady');
  expect(setCamera).toHaveBeenLastCalledWith(followCamera);
});

it('asks for location only on a press, and shares one watch until the screen closes', async () => {
  const removeWatch = jest.fn();
  Location.watchPositionAsync.mockImplementation(async (_options, listener) => {
    listener({ coords: { ...convertToLatLng(getPosition(20, 250)), accuracy: 6 } });
    return { remove: removeWatch };
  });
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce({ status: 'denied' })
    .mockResolvedValueOnce({ status: 'granted' });
  await renderMap();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByLabelText('Show my location')));
  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your location')).toBeNull();

  await act(async () => fireEvent.press(screen.getByLabelText('Show my location')));
  expect(await screen.findByText('200 m south of you')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);

  await screen.unmountAsync();
  expect(removeWatch).toHaveBeenCalledTimes(1);
});
