import { randomUUID } from 'node:crypto';

import { beaconEndpoints } from '@roamwell/contracts/beacons';
import { fireEvent, screen } from '@testing-library/react-native';

import { createHousehold } from '@/test/household';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

async function createBeaconHousehold({ hasSyncedCollar = true } = {}) {
  const household = await createHousehold();
  const { api, householdId, addDog } = household;
  if (hasSyncedCollar) await addDog();
  const pendingDog = await addDog({ name: 'Scout' });
  for (const { user } of api.tables.users) user.units = 'imperial';
  const beacon = {
    id: randomUUID(),
    householdId,
    serial: 'BCN1234',
    name: 'Bins',
    mode: 'keepAway',
    radiusM: 2,
    batteryPct: 80,
    version: 1,
    syncState: 'synced',
    pendingDogIds: [pendingDog.id],
  };
  api.setHandler(beaconEndpoints.listBeacons, () => ({ items: [beacon], pendingDeletions: [] }));
  api.setHandler(beaconEndpoints.updateBeacon, ({ body }) => Object.assign(beacon, body));
  return household;
}

test("edits a beacon's mode and radius in the user's units", async () => {
  const { api, owner } = await createBeaconHousehold();
  renderApp(api, owner, '/beacons');

  await pressButton(/Bins/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Keep close' }));
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 5);
  await pressButton('Save');
  expect(await screen.findByText('Keep close · 16 ft')).toBeOnTheScreen();
});

test('shows a member the collar that lacks a beacon, and no controls', async () => {
  const { api, member } = await createBeaconHousehold();
  renderApp(api, member, '/beacons');

  await screen.findByText('1 of 2 collars');
  expect(screen.getByText('Waiting for Scout')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Bins|Add beacon/ })).toBeNull();
});

test('waits for a sole collar that replaced the one that acknowledged the beacon', async () => {
  const { api, owner } = await createBeaconHousehold({ hasSyncedCollar: false });
  renderApp(api, owner, '/beacons');

  expect(await screen.findByText('Waiting for Scout')).toBeOnTheScreen();
  expect(screen.queryByText('Synced')).toBeNull();
});
