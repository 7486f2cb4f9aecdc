import { BURST_BYTES } from '@roamwell/api/mqtt/uplinkRate';
import { MAX_FIX_BATCH_SIZE, MAX_UPLINK_BYTES } from '@roamwell/contracts/collarMessages';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { getCommandTopic, getFixTopic, getPushTopic } from '@roamwell/contracts/topics';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { getPosition } from '../support/coordinates';
import { connectApp } from '../support/mqttClients';
import { createStarRing } from '../support/rings';
import { startTestServer } from '../support/testServer';
import { createTrackedDog } from '../support/trackedDog';
import { ALERT_KINDS, startFleet } from './support/fleet';

const REQUEST_POOL_SIZE = 10;

// With one partition, every collar shares its queue with the faulty one.
const server = await startTestServer({ ingestConcurrency: 1, logLevel: 'silent' });
afterAll(() => server.close());

/** Fixes one second apart, the last of which is a second old. */
function buildFixes(fixCount, position = getPosition(50, 50)) {
  const startMs = server.clock.getNow().getTime() - fixCount * 1000;
  return Array.from({ length: fixCount }, (_, index) => ({
    ts: new Date(startMs + index * 1000).toISOString(),
    ...position,
    accuracyM: 5,
    speedMps: 1,
  }));
}

const getTimes = (fixes) => fixes.map(({ ts }) => ts);

/** Returns the database client whose open transaction holds the lock. */
async function lockDog({ dog }) {
  const client = new pg.Client(server.context.settings.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM dog_states WHERE dog_id = $1 FOR UPDATE', [dog.id]);
  return client;
}

/** Sends every fix at once, padded to the size limit. `acknowledgedFixes` is a live array. */
function startFlood({ collar }, fixes) {
  const acknowledgedFixes = [];
  const acknowledgements = fixes.map(async (fix) => {
    await collar.sendMessage(JSON.stringify({ type: 'fix', ...fix }).padEnd(MAX_UPLINK_BYTES));
    acknowledgedFixes.push(fix);
  });
  return { acknowledgedFixes, finished: Promise.all(acknowledgements) };
}

test('a subscriber that stops reading delays no other subscriber or collar', async () => {
  const fleet = await startFleet(server);
  const [{ owner, dog, acknowledgedFixTimes }] = fleet.dogs;
  const [fixTopic, pushTopic] = [getFixTopic(dog.collarId), getPushTopic(owner.user.id)];
  const commandTopic = getCommandTopic(dog.collarId);
  const stalledApp = await connectApp(server, owner, [fixTopic, pushTopic, commandTopic]);
  const { getMessages } = await connectApp(server, owner, [fixTopic, pushTopic]);

  stalledApp.client.stream.unpipe();
  // More than the socket buffers of both ends hold.
  server.context.broker.publish(commandTopic, 'x'.repeat(32 * 1024 * 1024));
  fleet.bufferAlertCauses();

  await fleet.verifyDelivery(() => server.sentMail);
  await expect.poll(() => getTimes(getMessages(fixTopic)).at(-1)).toBe(acknowledgedFixTimes.at(-1));
  const pushes = getMessages(pushTopic).filter(({ isRepeat }) => !isRepeat);
  expect(pushes.map(({ kind }) => kind).sort()).toEqual(ALERT_KINDS);
  expect(stalledApp.getMessages(pushTopic)).toEqual([]);
});

test('a long lock on one dog delays only that dog, even when its requests fill the pool', async () => {
  const [lockedDog, fleet] = [await createTrackedDog(server), await startFleet(server)];
  const lockClient = await lockDog(lockedDog);
  const fixes = buildFixes(8);
  const { acknowledgedFixes, finished } = startFlood(lockedDog, fixes);
  const requests = Array.from({ length: REQUEST_POOL_SIZE }, () =>
    lockedDog.owner.call(dogEndpoints.updateDog, { params: lockedDog.dog, body: { name: 'Rex' } }),
  );
  const countLockWaits = async () => {
    await lockClient.query('SELECT pg_stat_clear_snapshot()');
    const { rowCount } = await lockClient.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount;
  };
  await expect.poll(countLockWaits).toBe(REQUEST_POOL_SIZE);

  fleet.bufferAlertCauses();
  await fleet.waitForProgress();
  const [{ owner }] = fleet.dogs;
  await expect
    .poll(() => server.sentPushes.filter(({ userId }) => userId === owner.user.id))
    .toHaveLength(ALERT_KINDS.length);
  expect(acknowledgedFixes).toEqual([]);

  await Promise.all([lockClient.query('COMMIT'), finished, ...requests]);
  expect(acknowledgedFixes).toEqual(fixes);
  expect(getTimes(await lockedDog.listFixes())).toEqual(getTimes(fixes));
  await fleet.verifyDelivery(() => server.sentMail);
});

test("a long lock on one dog blocks neither another dog's deadline nor a shutdown", async () => {
  const [lockedDog, otherDog] = [await createTrackedDog(server), await createTrackedDog(server)];
  const lockClient = await lockDog(lockedDog);
  const results = Promise.allSettled([lockedDog.collar.sendFix(getPosition(50, 50))]);

  server.clock.advanceTime(10 * 60_000);
  await expect.poll(otherDog.listAlertKinds).toEqual(['offline']);
  await server.restart(() => lockClient.query('COMMIT'));

  expect(await results).toMatchObject([{ status: 'rejected' }]);
});

test('a flooding collar is throttled without loss while the others continue', async () => {
  const [floodingDog, fleet] = [await createTrackedDog(server), await startFleet(server)];
  const burstCount = BURST_BYTES / MAX_UPLINK_BYTES;
  // The throttle refills by the server's clock.
  onTestFinished(server.clock.stopTime());
  const fixes = buildFixes(burstCount + 32);
  const { acknowledgedFixes, finished } = startFlood(floodingDog, fixes);
  await expect.poll(() => acknowledgedFixes.length).toBeGreaterThanOrEqual(burstCount);

  fleet.bufferAlertCauses();
  await fleet.verifyDelivery(() => server.sentMail);
  expect(acknowledgedFixes.length).toBeLessThan(fixes.length);

  server.clock.advanceTime(5 * 60_000);
  await finished;
  expect(getTimes(await floodingDog.listFixes())).toEqual(getTimes(fixes));
});

test('a backlog of 100,000 fixes is not throttled', async () => {
  const { collar, getStatus } = await createTrackedDog(server);
  const logWarning = vi.spyOn(server.context.logger, 'warn');
  const fixes = buildFixes(100_000);
  for (let offset = 0; offset < fixes.length; offset += MAX_FIX_BATCH_SIZE) {
    await collar.sendMessage({
      type: 'fixBatch',
      fixes: fixes.slice(offset, offset + MAX_FIX_BATCH_SIZE),
    });
  }
  expect(logWarning).not.toHaveBeenCalled();
  expect((await getStatus()).lastFix.ts).toBe(fixes.at(-1).ts);
});

test('a backlog in a ring whose edges all overlap lets another collar commit first', async () => {
  const [slowDog, otherDog] = [await createTrackedDog(server), await createTrackedDog(server)];
  const { owner, fence, dog, collar } = slowDog;
  await owner.call(fenceEndpoints.updateFence, {
    params: fence,
    body: { ...fence, polygon: createStarRing(20_000) },
  });
  const { client } = await connectApp(server, owner, [getFixTopic(dog.collarId)]);
  const fixes = buildFixes(200, getPosition(0, 0));
  Object.assign(fixes.at(-1), getPosition(3000, 0));

  const backlogSent = collar.sendMessage({ type: 'fixBatch', fixes }).then(() => 'backlog');
  await new Promise((resolve) => client.once('message', resolve));
  const otherFixSent = otherDog.collar.sendFix(getPosition(50, 50)).then(() => 'other');

  expect(await Promise.race([backlogSent, otherFixSent])).toBe('other');
  await backlogSent;
  expect(getTimes(await slowDog.listFixes())).toEqual(getTimes(fixes));
  expect(await slowDog.listAlertKinds()).toEqual(['fenceExit']);
});
