import { once } from 'node:events';
import { createServer } from 'node:net';

import { connectDatabase } from '@roamwell/api/db/database';
import { accountEndpoints } from '@roamwell/contracts/accounts';
import { beaconEndpoints } from '@roamwell/contracts/beacons';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { feedbackEndpoints } from '@roamwell/contracts/feedback';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { incidentEndpoints } from '@roamwell/contracts/incidents';
import { isLateIncident } from '@roamwell/domain/danger';
import { activityEndpoints } from '@roamwell/contracts/healthActivity';
import { reminderEndpoints } from '@roamwell/contracts/healthReminders';
import { computeDistanceM } from '@roamwell/domain/geometry';
import { addDays } from '@roamwell/domain/health';
import { DAY_MS } from '@roamwell/domain/time';
import { createOwner } from '@roamwell/test/support/accounts';
import { startTestDevStack } from '@roamwell/test/support/devStack';
import { createDog } from '@roamwell/test/support/records';
import { getMiddayTimeZone } from '@roamwell/test/support/testClock';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { DEMO_MEMBER, DEMO_OWNER } from './seed/demoData';
import { startDevStack } from './stack';

let stack: Awaited<ReturnType<typeof startTestDevStack>>;
let owner;

beforeAll(async () => {
  // The seed takes the machine's time zone. Neither midnight nor the 08:00 health push may occur.
  vi.stubEnv('TZ', getMiddayTimeZone());
  stack = await startTestDevStack();
  owner = await stack.signIn(DEMO_OWNER);
});
afterAll(() => stack.close());

const listDogs = async (account = owner) => (await account.call(dogEndpoints.listDogs)).items;
const listSyncStates = async () =>
  (await owner.call(fenceEndpoints.listFences)).items.map(({ syncState }) => syncState);
const getSnapshot = async () => (await fetch(`${stack.consoleUrl}/state`)).json();

async function runAction(collarId, name, value?) {
  const response = await fetch(`${stack.consoleUrl}/collars/${collarId}/actions/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ value }),
  });
  return response.status;
}

it('seeds a household whose dogs move inside synced fences', async () => {
  await expect.poll(listSyncStates).toEqual(['synced', 'synced']);
  const isMovingInside = ({ status }) =>
    status.zoneState === 'inside' && status.lastFix.speedMps > 0.2;
  // A simulated dog rests for up to 45 s.
  await Promise.all(
    [0, 1].map((index) =>
      expect
        .poll(async () => isMovingInside((await listDogs())[index]), { timeout: 90_000 })
        .toBe(true),
    ),
  );
  const firstFixes = (await listDogs()).map(({ status }) => status.lastFix);
  const hasMoved = ({ status }, index) => computeDistanceM(status.lastFix, firstFixes[index]) > 0;
  await expect.poll(async () => (await listDogs()).map(hasMoved)).toEqual([true, true]);

  const member = await stack.signIn(DEMO_MEMBER);
  expect((await member.call(accountEndpoints.getAccount)).households[0]).toMatchObject({
    ownerId: owner.user.id,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  expect(await listDogs(member)).toMatchObject([
    { name: 'Maple', photoUrl: expect.any(String) },
    { name: 'Scout', photoUrl: expect.any(String) },
  ]);
});

it('syncs the seeded beacon, and reports its battery level and feedback', async () => {
  const getBeacon = async () => (await owner.call(beaconEndpoints.listBeacons)).items[0];
  const [{ id, collarId }] = await listDogs();
  const startTs = new Date().toISOString();
  const listFeedback = async () =>
    (await owner.call(feedbackEndpoints.listFeedback, { params: { id } })).items.filter(
      ({ ts }) => ts > startTs,
    );
  await runAction(collarId, 'setBeaconBattery', 40);
  await expect
    .poll(getBeacon)
    .toMatchObject({ syncState: 'synced', pendingDogIds: [], batteryPct: 40 });

  await runAction(collarId, 'runToBeacon');
  await expect
    .poll(listFeedback)
    .toContainEqual(expect.objectContaining({ source: 'beacon', kind: 'tone' }));
  await runAction(collarId, 'returnHome');
});

it('seeds past incidents with tracks, two of them in one cluster', async () => {
  const params = { id: (await listDogs())[0].id };
  const { items } = await owner.call(incidentEndpoints.listDogIncidents, { params });
  expect(items.map(({ endReason }) => endReason)).toEqual(['resume', 'resume', 'timer']);
  for (const incident of items) {
    expect(incident).toMatchObject({ outcome: 'backInside', hasLeftSafeArea: true });
    expect(incident.distanceM).toBeGreaterThan(100);
    expect(isLateIncident(incident)).toBe(false);
  }
  expect(await owner.call(incidentEndpoints.listIncidentClusters, { params })).toMatchObject({
    items: [{ incidentIds: [items[0].id, items[2].id], cause: 'animal' }],
  });
});

it('seeds 45 days of activity, with a warning for one dog', async () => {
  const [steadyParams, injuredParams] = (await listDogs()).map(({ id }) => ({ id }));
  const listReminders = async (params) =>
    (await owner.call(reminderEndpoints.listReminders, { params })).items;
  expect(await listReminders(steadyParams)).toEqual([]);
  expect((await listReminders(injuredParams))[0]).toMatchObject({
    severity: 'warn',
    status: 'open',
  });

  const activity = await owner.call(activityEndpoints.getActivity, { params: steadyParams });
  expect(activity).toMatchObject({ validDayCount: 16, firstDate: addDays(activity.endDate, -45) });
});

it('reports from a collar that a new account claims, and provisions another', async () => {
  const account = await createOwner(stack);
  const dog = await createDog(account);
  const [{ serial }] = (await getSnapshot()).unclaimedCollars;
  await account.call(collarEndpoints.claimCollar, { body: { dogId: dog.id, serial } });

  await expect
    .poll(() => listDogs(account))
    .toMatchObject([
      { status: { online: true, batteryPct: 100, lastFix: { lat: expect.any(Number) } } },
    ]);
  await expect
    .poll(getSnapshot)
    .toMatchObject({ collars: { length: 3 }, unclaimedCollars: { length: 3 } });
});

it('executes a command', async () => {
  const [dog] = await listDogs();
  const { id } = await owner.call(commandEndpoints.createCommand, {
    body: { dogId: dog.id, kind: 'recall' },
  });
  await expect
    .poll(() => owner.call(commandEndpoints.getCommand, { params: { id } }))
    .toMatchObject({ status: 'executed' });
});

it('recovers from a lost config and a rejected one', async () => {
  const [{ collarId }] = await listDogs();
  await runAction(collarId, 'setRejectsNextConfig', true);
  await runAction(collarId, 'eraseConfig');
  await expect.poll(listSyncStates).toEqual(['failed', 'failed']);

  await owner.call(fenceEndpoints.retrySync, { body: {} });
  await expect.poll(listSyncStates).toEqual(['synced', 'synced']);
});

it("relays a push to its user's device and records it", async () => {
  const socket = new WebSocket(`${stack.consoleUrl}/push?token=${owner.user.id}`);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  const received = once(socket, 'message');
  await runAction((await listDogs())[1].collarId, 'setBattery', 15);

  expect(JSON.parse((await received)[0])).toMatchObject({ kind: 'lowBattery' });
  await expect
    .poll(async () =>
      (await getSnapshot()).pushes.map(({ to, deviceCount }) => [to, deviceCount]).sort(),
    )
    .toEqual([
      [DEMO_MEMBER.email, 0],
      [DEMO_OWNER.email, 1],
    ]);
});

it('refuses an unknown collar, an unknown action and an invalid value', async () => {
  const [{ collarId }] = await listDogs();
  expect(await runAction('unknown', 'leaveFence')).toBe(404);
  expect(await runAction(collarId, 'constructor')).toBe(422);
  expect(await runAction(collarId, 'setBattery', 101)).toBe(422);
});

it('resumes every collar on a second run, and does not seed again', async () => {
  const listCollars = async () =>
    (await getSnapshot()).collars.map(({ id, batteryPct, isConnected }) => ({
      id,
      batteryPct,
      isConnected,
    }));
  const expectedCollars = await listCollars();
  await stack.restart();
  const restartedAt = new Date().toISOString();

  await expect.poll(listCollars).toEqual(expectedCollars);
  await expect
    .poll(async () => (await listDogs()).map(({ status }) => status.lastFix.ts > restartedAt))
    .toEqual([true, true]);
  await expect.poll(listSyncStates).toEqual(['synced', 'synced']);
});

it('reports a flight with no signal on reconnection, and confirms Resume', async () => {
  const getDog = async () => (await listDogs())[1];
  const getCollar = async () => (await getSnapshot()).collars[1];
  const { id, collarId } = await getDog();
  await runAction(collarId, 'fleeWithNoSignal');
  await expect.poll(getCollar).toMatchObject({ isInDanger: true, feedbackMode: 'toneOnly' });
  expect((await getDog()).status.danger).toBeNull();

  await runAction(collarId, 'setSilent', false);
  await expect
    .poll(getDog)
    .toMatchObject({ status: { displayState: 'danger', feedbackMode: 'toneOnly' } });
  const { eventId } = (await getDog()).status.danger;
  await owner.call(incidentEndpoints.resumeFeedback, { params: { id }, body: { eventId } });
  await expect.poll(getDog).toMatchObject({ collarSync: { pendingChanges: [] } });
  expect((await getCollar()).isInDanger).toBe(false);
});

it('fills in the activity of the time between two runs', async () => {
  const db = await connectDatabase(stack.settings.databaseUrl);
  onTestFinished(() => db.destroy());
  const firstMissingDay = Math.floor(Date.now() / DAY_MS) - 4;
  await stack.restart(() =>
    db.deleteFrom('activityBlocks').where('epochDay', '>=', firstMissingDay).execute(),
  );

  const [{ id }] = await listDogs();
  expect(await owner.call(activityEndpoints.getActivity, { params: { id } })).toMatchObject({
    validDayCount: 16,
  });
});

it('names CONSOLE_PORT when that port is in use', async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');

  await expect(
    startDevStack({ ...stack.settings, consolePort: listener.address().port }),
  ).rejects.toThrow(/^Port \d+ is in use: .* CONSOLE_PORT /);
});
