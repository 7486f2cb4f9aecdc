import { dogEndpoints } from '@roamwell/contracts/dogs';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { pauseEndpoints } from '@roamwell/contracts/pauses';
import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { createOwner } from '@roamwell/test/support/accounts';
import { createRectangle } from '@roamwell/test/support/coordinates';
import { connectApp, connectCollar } from '@roamwell/test/support/mqttClients';
import { createFence, createPairedDog, getDog, listFences } from '@roamwell/test/support/records';
import { buildFenceBody } from '@roamwell/test/support/requestBodies';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createFence as createFenceAsActor } from '../fences/fences';
import { resendDueConfigs } from './configSync';

// A stopped clock, so that a config is resent only when a test advances the time.
let nowMs = Date.now();
const server = await startTestServer({}, { clock: { getNow: () => new Date(nowMs) } });
afterAll(() => server.close());

let owner, dog, collar, connection;
beforeEach(async () => {
  owner = await createOwner(server);
  ({ dog, collar, connection } = await addSyncedDog());
});

async function addSyncedDog() {
  nowMs += 1;
  const pair = await createPairedDog(server, owner);
  const collarConnection = await connectCollar(server, pair.collar);
  await collarConnection.acknowledgeConfig();
  return { ...pair, connection: collarConnection };
}

async function getSyncStates() {
  return (await listFences(owner)).map(({ syncState }) => syncState);
}

async function getCollarSync(dogId = dog.id) {
  return (await getDog(owner, dogId)).collarSync;
}

async function waitForConfig(index) {
  await expect.poll(() => connection.downlinkMessages.length).toBeGreaterThan(index);
  return connection.downlinkMessages[index];
}

function acceptConfig({ configVersion }) {
  return connection.sendMessage({ type: 'configAck', configVersion, accepted: true });
}

function startPause() {
  const body = { durationMinutes: 30 };
  return owner.call(pauseEndpoints.startPause, { params: { id: dog.id }, body });
}

test('marks a fence synced only when every collar has acknowledged it', async () => {
  const second = await addSyncedDog();
  await createFence(owner);
  await connection.acknowledgeConfig();
  expect(await listFences(owner)).toMatchObject([
    { syncState: 'pending', collars: [{ dogId: dog.id, state: 'synced' }, { state: 'pending' }] },
  ]);
  await second.connection.acknowledgeConfig();
  expect(await getSyncStates()).toEqual(['synced']);

  const third = await createPairedDog(server, owner);
  expect(await getSyncStates()).toEqual(['pending']);
  expect(third.dog.collarSync.pendingChanges).toEqual(['fences']);
  await owner.call(dogEndpoints.releaseCollar, { params: { id: third.dog.id } });
  expect(await getSyncStates()).toEqual(['synced']);
});

test('announces synced when collars acknowledge at the same time', async () => {
  const dogs = [{ connection }, await addSyncedDog(), await addSyncedDog(), await addSyncedDog()];
  const topic = getHouseholdTopic(owner.householdId);
  const events = (await connectApp(server, owner, [topic])).getMessages(topic);
  for (let round = 0; round < 5; round++) {
    const { id } = await createFence(owner);
    await Promise.all(dogs.map((pair) => pair.connection.acknowledgeConfig()));
    await expect
      .poll(() => events.findLast(({ type }) => type === 'fenceSync')?.fences)
      .toMatchObject([{ id, version: 1, syncState: 'synced' }]);
  }
  expect(events).toContainEqual({ type: 'recordsChanged', resource: 'fences' });
  expect(events).toContainEqual({ type: 'recordsChanged', resource: 'dogs' });
});

test('counts an acknowledgement of a superseded version, and omits only its polygons', async () => {
  const fences = [await createFence(owner)];
  nowMs += 1;
  fences.push(await createFence(owner));
  await acceptConfig(await waitForConfig(1));
  expect(await getSyncStates()).toEqual(['synced', 'pending']);

  await startPause();
  const getPolygons = (config) => config.fences.map(({ polygon }) => polygon);
  expect(getPolygons(await waitForConfig(2))).toEqual([fences[0].polygon, fences[1].polygon]);
  expect(getPolygons(await waitForConfig(3))).toEqual([undefined, fences[1].polygon]);
});

test('ignores an acknowledgement of a version that was not sent to the collar', async () => {
  await createFence(owner);
  const { configVersion } = await waitForConfig(1);
  await createFence(await createOwner(server));
  await startPause();
  await acceptConfig({ configVersion: configVersion + 1 });
  await acceptConfig({ configVersion: Number.MAX_SAFE_INTEGER });
  expect(await getSyncStates()).toEqual(['pending']);
});

test('takes sessionStart for a lost acknowledgement, and sends nothing more', async () => {
  await createFence(owner);
  const { configVersion } = await waitForConfig(1);
  connection = await connectCollar(server, collar, { configVersion });
  expect(await getSyncStates()).toEqual(['synced']);
  await startPause();
  expect((await waitForConfig(0)).pausedUntil).not.toBeNull();
});

test.each([0, 999_999])(
  'sends a full config to a collar that reports version %i',
  async (configVersion) => {
    const { polygon } = await createFence(owner);
    const lostConfig = await connection.acknowledgeConfig();
    connection = await connectCollar(server, collar, { configVersion });
    await acceptConfig(lostConfig);
    expect(await getSyncStates()).toEqual(['pending']);
    expect((await connection.acknowledgeConfig()).fences).toMatchObject([{ polygon }]);
    expect(await getSyncStates()).toEqual(['synced']);
  },
);

test('shows a rejection with its reason until Retry, and still confirms settings', async () => {
  const rejection = { accepted: false, reason: 'Not enough storage' };
  const failure = { state: 'failed', failureReason: 'Not enough storage' };
  const { polygon } = await createFence(owner);
  await connection.acknowledgeConfig(rejection);
  await startPause();
  expect(await listFences(owner)).toMatchObject([{ syncState: 'failed', collars: [failure] }]);
  await connection.acknowledgeConfig(rejection);
  expect(await getCollarSync()).toMatchObject({ ...failure, pendingChanges: ['fences'] });

  await owner.call(fenceEndpoints.retrySync, { body: {} });
  expect(await getSyncStates()).toEqual(['pending']);
  expect((await connection.acknowledgeConfig()).fences).toMatchObject([{ polygon }]);
  expect(await getSyncStates()).toEqual(['synced']);
});

test('resends a config until it is acknowledged', async () => {
  await createFence(owner);
  const config = await waitForConfig(1);
  nowMs += 6000;
  expect(await waitForConfig(2)).toEqual(config);
  await acceptConfig(config);

  nowMs += 60_000;
  await resendDueConfigs(server.context);
  await startPause();
  expect((await waitForConfig(3)).pausedUntil).not.toBeNull();
});

test('lists a deletion as pending only for collars that may hold the fence', async () => {
  const { id, name } = await createFence(owner);
  await connection.acknowledgeConfig();
  await owner.call(fenceEndpoints.deleteFence, { params: { id } });
  expect(await getCollarSync()).toMatchObject({
    state: 'pending',
    pendingDeletions: [{ id, name }],
  });
  const { collarSync } = (await createPairedDog(server, owner)).dog;
  expect(collarSync).toMatchObject({ state: 'pending', pendingChanges: [], pendingDeletions: [] });

  expect((await connection.acknowledgeConfig()).fences).toEqual([]);
  expect(await getCollarSync()).toMatchObject({ state: 'synced', pendingDeletions: [] });
});

test("tracks each setting separately, and sends it only to that dog's collar", async () => {
  const second = await addSyncedDog();
  const updateDog = (body) => owner.call(dogEndpoints.updateDog, { params: { id: dog.id }, body });
  const renamedDog = await updateDog({ name: 'Pip', dangerModeEnabled: true });
  expect(renamedDog.collarSync.state).toBe('synced');

  const { status } = await startPause();
  const settings = { fenceFeedback: { kind: 'tone' }, dangerModeEnabled: false };
  const { collarSync } = await updateDog(settings);
  expect(collarSync.pendingChanges).toEqual(['fenceFeedback', 'pause', 'dangerMode']);
  await acceptConfig(await waitForConfig(1));
  expect((await getCollarSync()).pendingChanges).toEqual(['fenceFeedback', 'dangerMode']);
  expect(await waitForConfig(2)).toMatchObject({ ...settings, pausedUntil: status.pause.until });
  expect(second.connection.downlinkMessages).toHaveLength(1);
  expect((await getCollarSync(second.dog.id)).state).toBe('synced');
});

test('reads no other polygon from the database to save a fence', async () => {
  const { polygon } = await createFence(owner, { polygon: createRectangle(500, 500, 600, 600) });
  await connection.acknowledgeConfig();
  const rows = [];
  const db = server.context.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      rows.push(...result.rows);
      return result;
    },
  });
  await createFenceAsActor({ ...server.context, db }, { userId: owner.user.id }, buildFenceBody());
  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toContain(JSON.stringify(polygon));
});
