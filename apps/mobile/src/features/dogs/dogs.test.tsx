import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { feedbackEndpoints } from '@roamwell/contracts/feedback';
import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking, Platform } from 'react-native';

import { createHousehold } from '@/test/household';
import { pressButton } from '@/test/pressButton';
import { publishMessage, renderApp } from '@/test/renderApp';

const mockRequestPermission = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [null, mockRequestPermission],
}));

async function chooseBirthDate(date) {
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, date));
    await pressButton('Birth date');
  } else {
    await pressButton('Birth date');
    fireEvent(screen.getByTestId('date-picker'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
    await pressButton('Done');
  }
}

async function scanCode(data) {
  await pressButton('Scan QR code');
  const camera = await screen.findByTestId('camera', { includeHiddenElements: true });
  await act(async () => camera.props.onBarcodeScanned({ data }));
}

test('adds a dog with the native date picker, then pairs by QR code after a camera denial', async () => {
  const { api, owner } = await createHousehold();
  const collar = api.provisionCollar();
  renderApp(api, owner, '/dogs/new');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Biscuit');
  await chooseBirthDate(new Date(2021, 3, 30, 23, 30));
  fireEvent.press(screen.getByRole('radio', { name: 'Female' }));
  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), '12,5');
  await pressButton('Continue');

  mockRequestPermission.mockResolvedValue({ granted: false });
  await pressButton('Scan QR code');
  await pressButton('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  mockRequestPermission.mockResolvedValue({ granted: true });
  await scanCode('WIFI:S:Home;;');
  await screen.findByText("That isn't a Roamwell collar code");
  await scanCode(collar.serial);
  await screen.findByText('Collar paired');
  expect(api.tables.dogs).toMatchObject([
    { name: 'Biscuit', birthDate: '2021-04-30', weightKg: 12.5, collarId: collar.id },
  ]);
});

test('loads the photo with the bearer token, and asks before saving Static above 5', async () => {
  const { api, owner, addDog } = await createHousehold();
  const dog = await addDog();
  dog.photoUrl = `/dogs/${dog.id}/photo`;
  api.setHandler(feedbackEndpoints.listFeedback, () => ({ items: [] }));
  renderApp(api, owner, `/dogs/${dog.id}`);

  await pressButton(/Vibrate, intensity 3/);
  expect(screen.UNSAFE_getAllByType(Image).at(-1).props.source).toEqual({
    uri: `${api.baseUrl}${dog.photoUrl}`,
    headers: { Authorization: `Bearer ${owner.token}` },
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Static' }));
  fireEvent(screen.getByLabelText('Intensity'), 'valueChange', 7);
  await pressButton('Save');
  expect(api.tables.dogs[0].fenceFeedback.kind).toBe('vibrate');
  await pressButton('Use Static at 7');
  await waitFor(() => expect(screen.queryByText('Use Static at 7')).toBeNull());
  expect(api.tables.dogs[0].fenceFeedback).toEqual({ kind: 'static', intensity: 7 });
});

test("shows another person's pause as unconfirmed while the collar's state is older than it", async () => {
  const { api, owner, member, householdId, addDog } = await createHousehold();
  const dog = await addDog();
  dog.collarSync = {
    state: 'synced',
    failureReason: null,
    pendingChanges: [],
    pendingDeletions: [],
  };
  renderApp(api, owner, `/dogs/${dog.id}`);
  await screen.findByText('Pause fences');

  const pause = { until: new Date(Date.now() + 1_800_000).toISOString(), userId: member.user.id };
  dog.status = { ...dog.status, revision: dog.status.revision + 1, pause };
  dog.collarSync = { ...dog.collarSync, pendingChanges: ['pause'] };
  await publishMessage(getHouseholdTopic(householdId), {
    type: 'dogStatus',
    dogId: dog.id,
    status: dog.status,
  });
  expect(
    await screen.findByText(/Paused by Test Member\. The collar hasn't confirmed/),
  ).toBeVisible();
});
