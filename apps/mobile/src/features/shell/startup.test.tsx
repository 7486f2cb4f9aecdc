import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPosition } from '@roamwell/test/support/coordinates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/src/services/queryClient';
import { createHousehold, recordFix } from '@/test/household';
import { renderApp } from '@/test/renderApp';

const POSITION = getPosition(20, 50);

/** Leaves the storage as a first run does, with nothing in the query cache. */
async function createStoredHousehold() {
  const { api, owner, addDog } = await createHousehold();
  const dog = await addDog();
  recordFix(api, dog, POSITION);
  renderApp(api, owner);
  await screen.findByText('Recall Biscuit');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('"dogs"')),
  );
  await screen.unmountAsync();
  queryClient.clear();
  return { api, owner, dog };
}

test('opens the map at the stored pins without a network', async () => {
  const { api, owner } = await createStoredHousehold();
  api.close();
  renderApp(api, owner);

  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  });
  const { center, zoom } = screen.getByTestId('google-map').props.initialCamera;
  expect(center.latitude).toBeCloseTo(POSITION.lat, 2);
  expect(center.longitude).toBeCloseTo(POSITION.lng, 2);
  expect(zoom).toBeGreaterThan(15);
});

test('refetches restored data however recent it is', async () => {
  const { api, owner, dog } = await createStoredHousehold();
  dog.name = 'Juniper';
  renderApp(api, owner);
  expect(await screen.findByText('Recall Juniper')).toBeOnTheScreen();
});
