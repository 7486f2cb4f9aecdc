import { randomUUID } from 'node:crypto';

import { beaconEndpoints } from '@roamwell/contracts/beacons';
import { getCommandTopic } from '@roamwell/contracts/topics';
import { fireEvent, screen } from '@testing-library/react-native';

import { createHousehold } from '@/test/household';
import { pressButton } from '@/test/pressButton';
import { publishMessage, renderApp } from '@/test/renderApp';

async function createBeaconHousehold() {
  const household = await createHousehold();
  const { api, householdId, addDog } = household;
  await addDog();
  const secondDog = await addDog({ name: 'Scout' });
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
    pendingDogIds: [secondDog.id],
  };
  api.setHandler(beaconEndpoints.listBeacons, () => ({ items: [beacon], pendingDeletions: [] }));
  api.setHandler(beaconEndpoints.updateBeacon, ({ body }) => Object.assign(beacon, body));
  return household;
}

test('sends Static above 5 only after a confirmation, then follows its status', async () => {
  const { api, owner, addDog } = await createHousehold();
  const dog = await addDog();
  renderApp(api, owner, '/trainer');

  fireEvent.press(await screen.findByRole('radio', { name: 'Vibrate' }));
  fireEvent(screen.getByLabelText('Intensity'), 'valueChange', 9);
  fireEvent.press(screen.getByRole('radio', { name: 'Static' }));
  expect(screen.getByLabelText('Intensity').props.value).toBe(1);
  fireEvent(screen.getByLabelText('Intensity'), 'valueChange', 6);
  await pressButton('Send Static');
  expect(api.tables.commands).toEqual([]);
  await pressButton('Use Static at 6');

  await screen.findAllByText('Queued');
  expect(api.tables.commands).toMatchObject([{ kind: 'static', intensity: 6 }]);
  await publishMessage(getCommandTopic(dog.collarId), {
    ...api.tables.commands[0],
    status: 'executed',
    revision: 9,
  });
  await screen.findByText('The collar confirmed it');
});

test('refuses Static for a small dog, with the reason', async () => {
  const { api, owner, addDog } = await createHousehold();
  await addDog({ weightKg: 3 });
  renderApp(api, owner, '/trainer');

  await screen.findByText(/under 3.6 kg/);
  expect(screen.getByRole('radio', { name: 'Static' })).toBeDisabled();
});

test('offers a member only Recall and Stay', async () => {
  const { api, member, addDog } = await createHousehold();
  await addDog();
  renderApp(api, member, '/trainer');

  fireEvent.press(await screen.findByRole('radio', { name: 'Stay' }));
  expect(screen.queryByRole('radio', { name: /Tone|Vibrate|Static/ })).toBeNull();
  await pressButton('Send Stay');
  await screen.findByText(/^You · /);
  expect(api.tables.commands).toMatchObject([{ kind: 'stay', intensity: null }]);
});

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
