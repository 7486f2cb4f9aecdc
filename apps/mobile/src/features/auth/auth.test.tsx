import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildFenceBody } from '@roamwell/test/support/requestBodies';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';

import { saveFence } from '@/src/features/fences/outbox/fenceOutbox';
import { createHousehold } from '@/test/household';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Denver' }],
  getLocales: () => [{ measurementSystem: 'us', regionCode: 'US' }],
}));

test("signs up with the phone's time zone and units, and keeps the token in secure storage", async () => {
  const { api } = await createHousehold();
  renderApp(api, null);
  fireEvent.press(await screen.findByText('Create an account'));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'New Owner');
  fireEvent.changeText(screen.getByLabelText('E-mail'), ' New@Roamwell.test ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByText('Create account'));

  await screen.findByLabelText('Your profile');
  expect(api.tables.users.at(-1).user).toMatchObject({
    email: 'new@roamwell.test',
    units: 'imperial',
  });
  expect(api.tables.households.at(-1).timeZone).toBe('America/Denver');
  expect(await SecureStore.getItemAsync('roamwell.session')).toContain(
    [...api.tables.userIdsByToken.keys()].at(-1),
  );
});

test('warns about an unsent fence edit, then signs out offline and clears the caches', async () => {
  const { api, owner, householdId } = await createHousehold();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  renderApp(api, owner, '/settings');
  await screen.findByText('Sign out');
  api.close();
  const draft = { content: { ...buildFenceBody(), parentId: null }, areaAcres: 2.5 };
  await act(() => saveFence({ fenceId: randomUUID(), householdId, draft }));

  fireEvent.press(screen.getByText('Sign out'));
  await screen.findByText(/A change to 1 fence is saved only on this phone/);
  fireEvent.press(screen.getByText('Discard and sign out'));

  await screen.findByText('Create an account');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringMatching(/query|fenceOutbox/),
    ),
  );
  expect(await SecureStore.getItemAsync('roamwell.session')).not.toContain(owner.token);
  expect(clearDiskCache).toHaveBeenCalled();
});
