import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { createRectangle, getPosition } from '@roamwell/test/support/coordinates';
import { createShorelineRing } from '@roamwell/test/support/rings';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Polygon } from 'react-native-maps';

import { createHousehold, recordFix } from '@/test/household';
import { publishMessage, renderApp } from '@/test/renderApp';

async function loadEditorMap() {
  const frame = await screen.findByTestId('fence-map');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  const map = within(frame).getByTestId('google-map');
  fireEvent(map, 'mapReady');
  return {
    map,
    getCoordinates: () => within(frame).UNSAFE_getAllByType(Polygon).at(-1).props.coordinates,
  };
}

function getHandlePoint(label) {
  const [{ translateX }, { translateY }] = StyleSheet.flatten(
    screen.getByLabelText(label).props.style,
  ).transform;
  return { x: translateX, y: translateY };
}

/** `fireGestureHandler` always ends a gesture, so it cannot show a drag in progress. */
function emitPanState(oldState, state, point) {
  const { handlerTag } = getByGestureTestId('handle-pan');
  act(
    () =>
      void DeviceEventEmitter.emit('onGestureHandlerStateChange', {
        handlerTag,
        oldState,
        state,
        ...point,
      }),
  );
}

function startDrag(label, deltaX) {
  const start = getHandlePoint(label);
  const end = { ...start, x: start.x + deltaX };
  emitPanState(State.UNDETERMINED, State.BEGAN, start);
  emitPanState(State.BEGAN, State.ACTIVE, end);
  return () => emitPanState(State.ACTIVE, State.END, end);
}

test('draws, reshapes and saves a fence on the Google map, then shows it as Synced', async () => {
  const { api, owner, householdId, addDog } = await createHousehold();
  recordFix(api, await addDog(), getPosition(50, 50));
  renderApp(api, owner, '/fences/new');
  const { map, getCoordinates } = await loadEditorMap();

  const square = createRectangle(0, 0, 100, 100);
  for (const [latitude, longitude] of square)
    fireEvent(map, 'press', { nativeEvent: { coordinate: { latitude, longitude } } });
  expect(getCoordinates()).toHaveLength(4);
  expect(screen.getByTestId('fence-area')).toHaveTextContent('2.47 acres');

  const endDrag = startDrag('Corner 2', 40);
  expect(getCoordinates()[1].longitude).toBeGreaterThan(getPosition(110, 0).lng);
  endDrag();
  const heldPoint = getHandlePoint('Corner 4');
  act(() =>
    fireGestureHandler(getByGestureTestId('handle-long-press'), [
      { state: State.BEGAN, ...heldPoint },
    ]),
  );
  await waitFor(() => expect(getCoordinates()).toHaveLength(3));

  const expectedPolygon = getCoordinates().map(({ latitude, longitude }) => [latitude, longitude]);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Syncing to collar…');
  expect(api.tables.fences).toMatchObject([{ name: 'Safe area 1', polygon: expectedPolygon }]);

  const [fence] = api.tables.fences;
  fence.syncState = fence.collars[0].state = 'synced';
  await publishMessage(getHouseholdTopic(householdId), { type: 'fenceSync', fences: [fence] });
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('sends a 10,000-vertex polygon to the native map only when a drag ends', async () => {
  const { api, owner, addFence } = await createHousehold();
  const { id } = await addFence({ polygon: createShorelineRing(10_000) });
  renderApp(api, owner, `/fences/${id}`);
  const { getCoordinates } = await loadEditorMap();
  expect(screen.getAllByTestId(/-handle$/).length).toBeLessThanOrEqual(100);

  const initialCoordinates = getCoordinates();
  const endDrag = startDrag('Corner 1', 20);
  expect(getCoordinates() === initialCoordinates).toBe(true);
  endDrag();
  expect(getCoordinates()[0].longitude).toBeGreaterThan(initialCoordinates[0].longitude);
});
