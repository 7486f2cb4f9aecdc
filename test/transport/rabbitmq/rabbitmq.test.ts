import { accountEndpoints } from '@roamwell/contracts/accounts';
import { alertEndpoints } from '@roamwell/contracts/alerts';
import { MAX_UPLINK_BYTES } from '@roamwell/contracts/collarMessages';
import { pauseEndpoints } from '@roamwell/contracts/pauses';
import { getDownlinkTopic, getFixTopic, getPushTopic } from '@roamwell/contracts/topics';
import { createApiClient } from '@roamwell/dev/apiClient';
import { connect } from 'amqplib';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';

import { createRectangle, getPosition } from '../../support/coordinates';
import { connectApp, connectCollar } from '../../support/mqttClients';
import { createFence } from '../../support/records';
import { createTrackedDog } from '../../support/trackedDog';
import { defineTransportSuite, sendExitFixes } from '../transportSuite';
import { startDeployment } from './deployment';

const { node, replicas, smtpSink, close } = await startDeployment();
afterAll(close);
const [server, secondServer] = replicas;
const appServer = { baseUrl: node.webMqttUrl };
const { db } = server.context;

await defineTransportSuite(server, appServer);

function createTrackedDogs(dogCount) {
  return Promise.all(Array.from({ length: dogCount }, () => createTrackedDog(server)));
}

/** Publishes without waiting for each PUBACK, so that a collar has many messages in flight. */
function sendFixes(trackedDogs, fixCount, overrides = {}) {
  return Promise.all(
    trackedDogs.flatMap(({ collar }) =>
      Array.from({ length: fixCount }, () => collar.sendFix(getPosition(50, 50), overrides)),
    ),
  );
}

/** A fix that commits after a newer one sets no zone. */
async function countLateFixes({ dog }) {
  const fixes = await db.selectFrom('fixes').selectAll().where('dogId', '=', dog.id).execute();
  return fixes.filter(({ zoneState }) => !zoneState).length;
}

async function expectOrderedFixes(trackedDogs, expectedFixCount) {
  for (const trackedDog of trackedDogs) {
    await expect.poll(trackedDog.listFixes).toHaveLength(expectedFixCount);
    expect(await countLateFixes(trackedDog)).toBe(0);
  }
}

async function countIngestedUplinks({ metricsUrl }) {
  const metrics = await (await fetch(metricsUrl)).text();
  return Number(/^roamwell_ingest_duration_seconds_count (\d+)/m.exec(metrics)[1]);
}

function listStatusCodes(path) {
  return Promise.all(replicas.map(async ({ baseUrl }) => (await fetch(baseUrl + path)).status));
}

function getLogs() {
  return replicas.map(({ getOutput }) => getOutput()).join('');
}

function renameTable(tableName, newTableName) {
  return db.schema.alterTable(tableName).renameTo(newTableName).execute();
}

describe('configuration', () => {
  test("refuses a collar's credentials over AMQP", async () => {
    const { credentials } = await createTrackedDog(server);
    const url = `amqp://${credentials.id}:${credentials.secret}@${new URL(node.amqpUrl).host}`;
    await expect(connect(url)).rejects.toThrow('ACCESS-REFUSED');
  });

  test('keeps no subscription for a client that asks for a persistent session', async () => {
    const { owner, collar, credentials } = await createTrackedDog(server);
    const [fixTopic, pushTopic] = [getFixTopic(credentials.id), getPushTopic(owner.user.id)];
    const options = { clientId: `${owner.user.id}:1`, clean: false };
    await (await connectApp(appServer, owner, [fixTopic], options)).client.endAsync();
    const app = await connectApp(appServer, owner, [pushTopic], options);

    await sendExitFixes(server, collar);

    await expect.poll(() => app.getMessages(pushTopic)).toHaveLength(1);
    expect(app.getMessages(fixTopic)).toEqual([]);
  });

  test('delivers a downlink of more than 16 MiB', async () => {
    const { collar, credentials } = await createTrackedDog(server);
    await collar.acknowledgeConfig();
    const padding = ' '.repeat(17 * 1024 * 1024);
    const connection = await connect(node.amqpUrl);
    const routingKey = getDownlinkTopic(credentials.id).replaceAll('/', '.');
    const channel = await connection.createChannel();
    channel.publish('amq.topic', routingKey, Buffer.from(`"large"${padding}`));

    await expect.poll(() => collar.downlinkMessages).toContain('large');
    await connection.close();
  });
});

describe('two replicas', () => {
  test("share the collars, and commit each collar's messages in order", async () => {
    const trackedDogs = await createTrackedDogs(8);
    await sendFixes(trackedDogs, 200);
    await expectOrderedFixes(trackedDogs, 200);
    for (const replica of replicas) expect(await countIngestedUplinks(replica)).toBeGreaterThan(0);

    // The control: a fix that is out of order does count as late.
    const [{ collar, listFixes }] = trackedDogs;
    const ts = new Date(Date.parse((await listFixes())[0].ts) - 1).toISOString();
    await collar.sendFix(getPosition(50, 50), { ts });
    await expect.poll(() => countLateFixes(trackedDogs[0])).toBe(1);
  });

  test('enforce a fence saved on either of them', async () => {
    const { owner, fence, collar, getStatus } = await createTrackedDog(server);
    let timeMs = Date.now();
    async function walkTo(eastM) {
      for (let index = 0; index < 4; index++) {
        timeMs += 1500;
        await collar.sendFix(getPosition(eastM, 50), { ts: new Date(timeMs).toISOString() });
      }
      await expect.poll(async () => (await getStatus()).lastFix?.id).toBe(timeMs);
      return (await getStatus()).zoneState;
    }

    // One replica ingests this collar, so one of the two fences is saved on the other.
    for (const [index, { baseUrl }] of replicas.entries()) {
      const eastM = 25 + index * 50;
      expect(await walkTo(50)).toBe('inside');
      await createFence(createApiClient(baseUrl, owner.token), {
        name: `Pond ${index}`,
        type: 'restricted',
        parentId: fence.id,
        polygon: createRectangle(eastM - 15, 10, eastM + 15, 90),
      });
      expect(await walkTo(eastM)).toBe('restricted');
    }
  });

  test('close a connection that the other one authorized', async () => {
    const { owner } = await createTrackedDog(server);
    const app = await connectApp(appServer, owner);
    await createApiClient(secondServer.baseUrl, owner.token).call(accountEndpoints.signOut);
    await expect(app.closed).resolves.toBeUndefined();
  });

  test('apply each deadline, and send each push and e-mail, once', async () => {
    const trackedDogs = await createTrackedDogs(6);
    const pushLists = [];
    for (const { owner, dog, collar, getStatus } of trackedDogs) {
      const topic = getPushTopic(owner.user.id);
      pushLists.push((await connectApp(appServer, owner, [topic])).getMessages(topic));
      const request = { params: { id: dog.id }, body: { durationMinutes: 30 } };
      await owner.call(pauseEndpoints.startPause, request);
      await sendExitFixes(server, collar);
      await expect.poll(getStatus).toMatchObject({ zoneState: 'outside' });
    }

    // A pause that ends with the dog outside raises one alert.
    const deadlineMs = Date.now() + 1000;
    for (const { dog, getStatus } of trackedDogs) {
      const untilMs = Date.parse((await getStatus()).pause.until);
      await sql`
        UPDATE dog_states SET next_deadline_at = ${new Date(deadlineMs)},
          state = replace(state::text, ${untilMs}, ${deadlineMs})::json
        WHERE dog_id = ${dog.id}
      `.execute(db);
    }
    await expect.poll(() => pushLists.every((pushes) => pushes.length > 0)).toBe(true);
    await Promise.all(trackedDogs.map(({ owner }) => owner.call(alertEndpoints.sendTestAlert)));

    // No device confirms the push, so the alert also goes by e-mail 15 s later.
    for (const [index, { owner, listAlertKinds }] of trackedDogs.entries()) {
      const listSubjects = () =>
        smtpSink
          .listMessages()
          .flatMap(({ to, subject }) => (to === owner.user.email ? subject : []));
      await expect.poll(() => new Set(listSubjects()).size).toBe(2);
      expect(listSubjects()).toHaveLength(2);
      expect(await listAlertKinds()).toEqual(['fenceExit', 'test']);
      expect(pushLists[index].map(({ kind }) => kind)).toEqual(['fenceExit', 'test']);
    }
  });

  test('lose nothing when one is killed with uplinks in flight', async () => {
    const trackedDogs = await createTrackedDogs(8);
    await db.transaction().execute(async (transaction) => {
      // The lock keeps the delivered fixes uncommitted until the kill.
      await sql`LOCK TABLE fixes`.execute(transaction);
      await sendFixes(trackedDogs, 50);
      await secondServer.stop('SIGKILL');
    });
    await sendFixes(trackedDogs, 50);
    await expectOrderedFixes(trackedDogs, 100);

    // The restarted replica takes queues over while fixes keep arriving.
    let isStarted = false;
    let fixCount = 100;
    const started = secondServer.start().finally(() => (isStarted = true));
    for (; !isStarted && fixCount < 2000; fixCount++) await sendFixes(trackedDogs, 1);
    await started;
    await expectOrderedFixes(trackedDogs, fixCount);
  });

  test("drain a backlog that is larger than the pipeline's queues", async () => {
    const trackedDogs = await createTrackedDogs(3);
    const padding = ' '.repeat(MAX_UPLINK_BYTES - 1000);
    await db.transaction().execute(async (transaction) => {
      await sql`LOCK TABLE fixes`.execute(transaction);
      await sendFixes(trackedDogs.slice(0, 1), 300, { padding });
      await sendFixes(trackedDogs.slice(1), 20, { padding });
    });

    await expectOrderedFixes(trackedDogs.slice(0, 1), 300);
    await expectOrderedFixes(trackedDogs.slice(1), 20);
    expect(getLogs()).not.toContain('The ingest queue holds');
  });

  test("dead-letter an uplink that always fails, and store the collar's later ones", async () => {
    const { collar, listFixes } = await createTrackedDog(server);
    await sql`
      CREATE FUNCTION raise_deadlock() RETURNS trigger LANGUAGE plpgsql AS
        'BEGIN RAISE deadlock_detected; END';
      CREATE TRIGGER fail_fix BEFORE INSERT ON fixes FOR EACH ROW WHEN (NEW.speed_mps = 13)
        EXECUTE FUNCTION raise_deadlock()
    `.execute(db);

    for (const speedMps of [1, 13, 2]) await collar.sendFix(getPosition(50, 50), { speedMps });

    await expect.poll(listFixes).toMatchObject([{ speedMps: 1 }, { speedMps: 2 }]);
    const connection = await connect(node.amqpUrl);
    const channel = await connection.createChannel();
    await expect
      .poll(() => channel.checkQueue('roamwell.dead-letters'))
      .toMatchObject({ messageCount: 1 });
    await connection.close();
  });

  test('keep acknowledged uplinks through a database failure and a broker restart', async () => {
    const trackedDogs = await createTrackedDogs(4);
    await renameTable('fixes', 'unavailable_fixes');
    await sendFixes(trackedDogs, 20);
    await expect.poll(getLogs).toContain('RabbitMQ connection closed');
    await sendFixes(trackedDogs, 20);

    await node.stop();
    await expect.poll(() => listStatusCodes('/healthz')).toEqual([503, 503]);
    expect(await listStatusCodes('/livez')).toEqual([200, 200]);
    await renameTable('unavailable_fixes', 'fixes');
    await node.start();

    await expect.poll(() => listStatusCodes('/healthz')).toEqual([200, 200]);
    await expectOrderedFixes(trackedDogs, 40);
    const collar = await connectCollar(server, trackedDogs[0].credentials);
    expect((await collar.acknowledgeConfig()).fences).toHaveLength(1);
  });
});
