import { beaconEndpoints } from '@roamwell/contracts/beacons';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { buildBeaconBody, createBeacon } from '@roamwell/test/support/beacons';
import { connectApp, connectCollar } from '@roamwell/test/support/mqttClients';
import { createPairedDog, getDog } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
// No config is resent during a test.
server.clock.stopTime();
afterAll(() => server.close());

let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

async function addSyncedDog(account = owner) {
  const { dog, collar } = await createPairedDog(server, account);
  const connection = await connectCollar(server, collar);
  return { ...connection, dog, config: await connection.acknowledgeConfig() };
}

const sendCreation = (overrides) =>
  owner.send(beaconEndpoints.createBeacon, { body: buildBeaconBody(overrides) });
const listBeacons = (account = owner) => account.call(beaconEndpoints.listBeacons);
const getBeacon = async () => (await listBeacons()).items[0];
const updateBeacon = (beacon, changes, account = owner) =>
  account.call(beaconEndpoints.updateBeacon, {
    params: { id: beacon.id },
    body: { ...beacon, ...changes },
  });
const deleteBeacon = ({ id }, account = owner) =>
  account.call(beaconEndpoints.deleteBeacon, { params: { id } });
const acknowledgeBeacon = (collar, { serial, version }, batteryPct = 80) =>
  collar.sendMessage({ type: 'beaconAck', serial, version, batteryPct });

test('keeps a beacon pending until beaconAck names its current version', async () => {
  const collar = await addSyncedDog();
  const created = await createBeacon(owner);
  expect(created).toMatchObject({
    version: 1,
    syncState: 'pending',
    batteryPct: null,
    pendingDogIds: [collar.dog.id],
  });
  expect((await getDog(owner, collar.dog.id)).collarSync.pendingChanges).toEqual(['beacons']);
  await collar.acknowledgeConfig();
  expect(await getBeacon()).toMatchObject({ syncState: 'pending', pendingDogIds: [] });

  const edited = await updateBeacon(created, { mode: 'keepClose', radiusM: 5 });
  expect((await collar.acknowledgeConfig()).beacons).toEqual([
    { serial: created.serial, version: 2, mode: 'keepClose', radiusM: 5 },
  ]);
  await acknowledgeBeacon(collar, created);
  await acknowledgeBeacon(collar, { ...created, version: 2 ** 40 });
  expect((await getBeacon()).syncState).toBe('pending');

  await acknowledgeBeacon(collar, edited, 64);
  await acknowledgeBeacon(collar, created, 99);
  expect(await getBeacon()).toMatchObject({ syncState: 'synced', batteryPct: 64 });
  expect(await updateBeacon(edited, { name: 'Tent' })).toMatchObject({
    name: 'Tent',
    version: 2,
    syncState: 'synced',
  });
});

test('announces an acknowledgement to the household', async () => {
  const beacon = await createBeacon(owner);
  const collar = await addSyncedDog();
  const topic = getHouseholdTopic(owner.householdId);
  const app = await connectApp(server, owner, [topic]);
  await acknowledgeBeacon(collar, beacon);
  await expect
    .poll(() => app.getMessages(topic))
    .toContainEqual({ type: 'recordsChanged', resource: 'beacons' });
});

test('keeps a deletion pending until every collar has answered, even with a rejection', async () => {
  const beacon = await createBeacon(owner);
  const [first, second] = [await addSyncedDog(), await addSyncedDog()];
  await deleteBeacon(beacon);
  await createPairedDog(server, owner);
  expect((await first.acknowledgeConfig()).beacons).toEqual([]);
  expect(await listBeacons()).toEqual({
    items: [],
    pendingDeletions: [{ id: beacon.id, name: beacon.name, pendingDogIds: [second.dog.id] }],
  });

  await second.acknowledgeConfig({ accepted: false });
  expect((await listBeacons()).pendingDeletions).toEqual([]);
  await expect(updateBeacon(beacon, { radiusM: 9 })).rejects.toThrow('returned 404');
});

test('does not let an acknowledgement from before a deletion confirm the same serial again', async () => {
  const deleted = await createBeacon(owner);
  const collar = await addSyncedDog();
  await deleteBeacon(deleted);
  await createBeacon(owner, { mode: 'keepClose' });
  await acknowledgeBeacon(collar, deleted);
  expect(await listBeacons()).toMatchObject({
    items: [{ version: 2, syncState: 'pending' }],
    pendingDeletions: [],
  });
});

test('sends the beacons to a new collar, and none to a released one', async () => {
  const beacon = await createBeacon(owner);
  const collar = await addSyncedDog();
  expect(collar.config.beacons).toMatchObject([{ serial: beacon.serial }]);
  await acknowledgeBeacon(collar, beacon);

  await owner.call(dogEndpoints.releaseCollar, { params: { id: collar.dog.id } });
  expect((await collar.acknowledgeConfig()).beacons).toEqual([]);
  await acknowledgeBeacon(collar, beacon, 5);
  expect(await getBeacon()).toMatchObject({ syncState: 'pending', batteryPct: 80 });
});

test('keeps the same serial separate in two households', async () => {
  const beacon = await createBeacon(owner);
  const otherOwner = await createOwner(server);
  await createBeacon(otherOwner, { radiusM: 9 });
  const otherCollar = await addSyncedDog(otherOwner);
  expect(otherCollar.config.beacons).toMatchObject([{ radiusM: 9 }]);
  await acknowledgeBeacon(otherCollar, beacon);
  expect(await getBeacon()).toEqual(beacon);
});

test('reads a serial as people type it, and refuses a duplicate', async () => {
  expect((await createBeacon(owner, { serial: ' ab-12 cd ' })).serial).toBe('AB12CD');
  for (const serial of ['ab12cd', 'AB–12–CD\u200B', 'ＡＢ１２ＣＤ', 'ab:12:cd']) {
    expect(await sendCreation({ serial })).toMatchObject({
      status: 409,
      body: { field: 'serial' },
    });
  }
});

test('refuses invalid input, names its field and stores nothing', async () => {
  const invalidValues = {
    serial: ['', 'A-1-2', 'A'.repeat(33), 'AB12/É'],
    name: [' '],
    mode: ['away'],
    radiusM: [0, 31, 2.5],
  };
  for (const [field, values] of Object.entries(invalidValues)) {
    for (const value of values) {
      expect(await sendCreation({ [field]: value })).toMatchObject({
        status: 422,
        body: { field },
      });
    }
  }
  expect((await listBeacons()).items).toEqual([]);
});

test('lets a member read beacons and change none', async () => {
  const beacon = await createBeacon(owner);
  const member = await createMember(server, owner);
  await expect(createBeacon(member, { serial: 'OTHER' })).rejects.toThrow('returned 403');
  await expect(updateBeacon(beacon, { radiusM: 9 }, member)).rejects.toThrow('returned 403');
  await expect(deleteBeacon(beacon, member)).rejects.toThrow('returned 403');
  expect((await listBeacons(member)).items).toEqual([beacon]);
});
