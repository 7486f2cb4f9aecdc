import { getFixTopic } from '@roamwell/contracts/topics';
import { getPosition } from '@roamwell/test/support/coordinates';
import { connectApp, connectCollar } from '@roamwell/test/support/mqttClients';
import { startTestServer } from '@roamwell/test/support/testServer';
import { createTrackedDog } from '@roamwell/test/support/trackedDog';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer({ ingestConcurrency: 1, logLevel: 'silent' });
const pool = new pg.Pool({ connectionString: server.context.settings.databaseUrl });
pool.on('error', () => undefined);
afterAll(async () => {
  await pool.end();
  await server.close();
});

/** Opens a transaction that blocks every batch until the returned function commits it. */
async function lockDogStates() {
  const client = await pool.connect();
  await client.query('BEGIN');
  await client.query('LOCK dog_states IN EXCLUSIVE MODE');
  return () => client.query('COMMIT').finally(() => client.release());
}

/** Returns the process id of the backend that runs the blocked batch. */
async function waitForBlockedBatch() {
  const findProcessId = async () => {
    const { rows } = await pool.query(
      `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows[0]?.pid;
  };
  await expect.poll(findProcessId).toBeDefined();
  return findProcessId();
}

/** An invalid message is counted on arrival, which shows that the earlier ones are queued. */
async function waitUntilQueued(...collars) {
  const expectedCount = server.ingestCounters.invalidMessageCount + collars.length;
  for (const collar of collars) collar.sendMessage('').catch(() => undefined);
  await expect.poll(() => server.ingestCounters.invalidMessageCount).toBe(expectedCount);
}

test('acknowledges and publishes a fix only after its commit', async () => {
  const { owner, dog, collar, listFixes } = await createTrackedDog(server);
  const app = await connectApp(server, owner, [getFixTopic(dog.collarId)]);
  const fixMessages = app.getMessages(getFixTopic(dog.collarId));
  const releaseLock = await lockDogStates();
  let isAcknowledged = false;

  const acknowledgement = collar.sendFix(getPosition(50, 50)).then(() => (isAcknowledged = true));
  await waitForBlockedBatch();
  expect([await listFixes(), fixMessages, isAcknowledged]).toEqual([[], [], false]);

  await releaseLock();
  await acknowledgement;
  const [fix] = await listFixes();
  await expect
    .poll(() => fixMessages)
    .toMatchObject([{ ...fix, dogId: dog.id, status: { zoneState: 'inside', lastFix: fix } }]);
});

test('a lost database connection acknowledges nothing, and no later fix overtakes the redelivery', async () => {
  const { collar, credentials, listFixes } = await createTrackedDog(server);
  const releaseLock = await lockDogStates();
  const blockedFix = collar.sendFix(getPosition(150, 50));
  const processId = await waitForBlockedBatch();
  const results = Promise.allSettled([blockedFix, collar.sendFix(getPosition(50, 50))]);
  await waitUntilQueued(collar);

  await pool.query('SELECT pg_terminate_backend($1)', [processId]);

  expect((await results).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  await releaseLock();
  const reconnectedCollar = await connectCollar(server, credentials);
  expect(await listFixes()).toEqual([]);
  await reconnectedCollar.sendFix(getPosition(150, 50));
  expect(await listFixes()).toHaveLength(1);
});

test.each([
  { failure: 'check_violation', expectedResult: 'fulfilled', expectedSpeeds: [1, 3] },
  { failure: 'not_null_violation', expectedResult: 'rejected', expectedSpeeds: [1] },
  { failure: 'foreign_key_violation', expectedResult: 'rejected', expectedSpeeds: [1] },
  { failure: 'deadlock_detected', expectedResult: 'rejected', expectedSpeeds: [1] },
])(
  'isolates a message that fails with $failure',
  async ({ failure, expectedResult, expectedSpeeds }) => {
    await pool.query(`
    CREATE OR REPLACE FUNCTION raise_failure() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN RAISE ${failure}; END';
    CREATE OR REPLACE TRIGGER refuse_fix BEFORE INSERT ON fixes
      FOR EACH ROW WHEN (NEW.speed_mps = 99) EXECUTE FUNCTION raise_failure()
  `);
    const [faulty, healthy] = [await createTrackedDog(server), await createTrackedDog(server)];
    const sendFixes = ({ collar }, speeds) =>
      Promise.allSettled(
        speeds.map((speedMps) => collar.sendFix(getPosition(50, 50), { speedMps })),
      );
    const listSpeeds = async ({ listFixes }) => (await listFixes()).map(({ speedMps }) => speedMps);

    // The messages that arrive behind a blocked batch form the next batch.
    const releaseLock = await lockDogStates();
    sendFixes(healthy, [1]);
    await waitForBlockedBatch();
    const results = Promise.all([sendFixes(faulty, [1, 99, 3]), sendFixes(healthy, [2, 3])]);
    await waitUntilQueued(faulty.collar, healthy.collar);
    await releaseLock();

    expect((await results)[0][1].status).toBe(expectedResult);
    expect(await listSpeeds(faulty)).toEqual(expectedSpeeds);
    expect(await listSpeeds(healthy)).toEqual([1, 2, 3]);
    expect(healthy.collar.client.connected).toBe(true);
  },
);

test('stores nothing from a collar that was released during the lock wait', async () => {
  const { dog, collar, listFixes } = await createTrackedDog(server);
  const releaseLock = await lockDogStates();
  const acknowledgement = collar.sendFix(getPosition(50, 50));
  await waitForBlockedBatch();

  await pool.query('UPDATE collars SET dog_id = NULL WHERE dog_id = $1', [dog.id]);
  await releaseLock();
  await acknowledgement;

  expect(await listFixes()).toEqual([]);
});

test('a shutdown commits and acknowledges the batch in flight', async () => {
  const { collar, listFixes } = await createTrackedDog(server);
  const releaseLock = await lockDogStates();
  const acknowledgement = collar.sendFix(getPosition(50, 50));
  await waitForBlockedBatch();

  await Promise.all([server.restart(), releaseLock(), acknowledgement]);

  expect(await listFixes()).toHaveLength(1);
});

test.each([
  ['MQTT_PORT', { mqttPort: Number(new URL(server.mqttUrl).port) }],
  ['PORT', { port: Number(new URL(server.baseUrl).port) }],
])('a start with %s in use names the setting and leaves no listener', async (name, settings) => {
  const countListeners = () =>
    process.getActiveResourcesInfo().filter((type) => type === 'TCPServerWrap').length;
  const expectedCount = countListeners();
  await expect(startTestServer(settings)).rejects.toThrow(`set ${name} to a free port`);
  await expect.poll(countListeners).toBe(expectedCount);
});
