import { setTimeout } from 'node:timers/promises';

import { convertTopicToRoutingKey, MQTT_EXCHANGE } from '@roamwell/api/mqtt/rabbitmq/topology';
import { BURST_BYTES } from '@roamwell/api/mqtt/uplinkRate';
import { accountEndpoints } from '@roamwell/contracts/accounts';
import { alertEndpoints } from '@roamwell/contracts/alerts';
import { MAX_UPLINK_BYTES } from '@roamwell/contracts/collarMessages';
import { householdEndpoints } from '@roamwell/contracts/households';
import { pauseEndpoints } from '@roamwell/contracts/pauses';
import {
  getDownlinkTopic,
  getFixTopic,
  getPushTopic,
  getUplinkTopic,
} from '@roamwell/contracts/topics';
import { createApiClient } from '@roamwell/dev/apiClient';
import { connect } from 'amqplib';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startTcpProxy } from '../../faults/support/tcpProxy';
import { createMember } from '../../support/accounts';
import { createRectangle, getPosition } from '../../support/coordinates';
import { connectApp, connectCollar } from '../../support/mqttClients';
import { createFence } from '../../support/records';
import { createTrackedDog } from '../../support/trackedDog';
import { countLateFixes, expectOrderedFixes, sendExitFixes, sendFixes } from '../fixes';
import { defineTransportSuite } from '../transportSuite';
import { createDogsSharingQueue, openChannel } from './amqpClient';
import { startDeployment } from './deployment';

const { nodes, loadBalancer, replicas, smtpSink, startReplica, close } = await startDeployment();
afterAll(close);
const [node] = nodes;
const [server, secondServer] = replicas;
const appServer = { baseUrl: node.webMqttUrl };
const { db } = server.context;

await defineTransportSuite(server, appServer);

function createTrackedDogs(dogCount) {
  return Promise.all(Array.from({ length: dogCount }, () => createTrackedDog(server)));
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
    const url = `amqps://${credentials.id}:${credentials.secret}@${new URL(node.amqpUrl).host}`;
    await expect(connect(url, { ca: server.ca })).rejects.toThrow('ACCESS-REFUSED');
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

  test('makes no authorization call for the fix of an idle collar', async () => {
    const { collar, credentials } = await createTrackedDog(server);
    const requestCount = loadBalancer.countRequests(credentials.id);
    expect(requestCount).toBeGreaterThan(0);
    // A connection hibernates after 1 s, which clears its own permission cache.
    await setTimeout(3000);

    await collar.sendFix(getPosition(50, 50));

    expect(loadBalancer.countRequests(credentials.id)).toBe(requestCount);
  });

  test('delivers a downlink of more than 16 MiB', async () => {
    const { collar, credentials } = await createTrackedDog(server);
    await collar.acknowledgeConfig();
    const padding = ' '.repeat(17 * 1024 * 1024);
    const routingKey = convertTopicToRoutingKey(getDownlinkTopic(credentials.id));
    (await openChannel(server)).publish(
      MQTT_EXCHANGE,
      routingKey,
      Buffer.from(`"large"${padding}`),
    );

    await expect.poll(() => collar.downlinkMessages).toContain('large');
  });

  test('stamps each uplink with its arrival time, which the rate limit uses', async () => {
    const { collar, credentials } = await createTrackedDog(server);
    const channel = await openChannel(server);
    const { queue } = await channel.assertQueue('', { exclusive: true });
    const routingKey = convertTopicToRoutingKey(getUplinkTopic(credentials.id));
    await channel.bindQueue(queue, MQTT_EXCHANGE, routingKey);

    await collar.sendFix(getPosition(50, 50));

    const headers = { timestamp_in_ms: expect.any(Number) };
    await expect.poll(() => channel.get(queue)).toMatchObject({ properties: { headers } });
  });

  test('stops a replica that does not trust the certificate', async () => {
    await expect(startReplica({ NODE_EXTRA_CA_CERTS: '' })).rejects.toThrow(
      'Cannot connect to RabbitMQ (self-signed certificate',
    );
  });
});

describe('two replicas', () => {
  test("share the collars, and commit each collar's messages in order", async () => {
    const trackedDogs = await createTrackedDogs(8);
    await sendFixes(trackedDogs, 200);
    await expectOrderedFixes(server, trackedDogs, 200);
    for (const replica of replicas) expect(await countIngestedUplinks(replica)).toBeGreaterThan(0);

    // The control: a fix that is out of order does count as late.
    const [{ collar, listFixes }] = trackedDogs;
    const ts = new Date(Date.parse((await listFixes())[0].ts) - 1).toISOString();
    await collar.sendFix(getPosition(50, 50), { ts });
    await expect.poll(() => countLateFixes(server, trackedDogs[0])).toBe(1);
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

  test('finish the revocation of a replica that was killed after its commit', async () => {
    const { owner, credentials } = await createTrackedDog(server);
    const member = await createMember(server, owner);
    const app = await connectApp(appServer, member, [getFixTopic(credentials.id)]);
    const managementProxy = await startTcpProxy(node.managementUrl);
    onTestFinished(managementProxy.close);
    const replica = await startReplica({ RABBITMQ_MANAGEMENT_URL: managementProxy.url });

    managementProxy.setMode('stalled');
    await createApiClient(replica.baseUrl, owner.token).call(householdEndpoints.removeMember, {
      params: { id: owner.householdId, userId: member.user.id },
    });
    await replica.stop('SIGKILL');

    await expect.poll(() => app.client.connected).toBe(false);
    const listRevocations = () => db.selectFrom('connectionRevocations').selectAll().execute();
    await expect.poll(listRevocations).toEqual([]);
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
    await expectOrderedFixes(server, trackedDogs, 100);

    // The restarted replica takes queues over while fixes keep arriving.
    let isStarted = false;
    let fixCount = 100;
    const started = secondServer.start().finally(() => (isStarted = true));
    for (; !isStarted && fixCount < 2000; fixCount++) await sendFixes(trackedDogs, 1);
    await started;
    await expectOrderedFixes(server, trackedDogs, fixCount);
  });

  test("drain a backlog that is larger than the pipeline's queues", async () => {
    // At least three of them share one of a replica's two partitions.
    const trackedDogs = await createTrackedDogs(9);
    const padding = ' '.repeat(MAX_UPLINK_BYTES - 1000);
    await db.transaction().execute(async (transaction) => {
      await sql`LOCK TABLE fixes`.execute(transaction);
      await sendFixes(trackedDogs, 90, { padding });
    });

    await expectOrderedFixes(server, trackedDogs, 90);
    expect(getLogs()).not.toContain('The ingest queue holds');
  });

  test('suspend a flooding collar, serve the rest of its queue first, and lose nothing', async () => {
    const [floodingDog, otherDog] = await createDogsSharingQueue(server);
    const { collar, credentials, dog, listFixes } = floodingDog;
    const padding = ' '.repeat(MAX_UPLINK_BYTES - 1000);
    const acknowledgedTimes = [];

    await db.transaction().execute(async (transaction) => {
      // No message of the flood can commit, and it has more than a consumer prefetches.
      await sql`SELECT FROM dog_states WHERE dog_id = ${dog.id} FOR UPDATE`.execute(transaction);
      const largeFixCount = BURST_BYTES / MAX_UPLINK_BYTES + 16;
      await Promise.allSettled(
        Array.from({ length: largeFixCount + 600 }, async (_, index) => {
          const overrides = index < largeFixCount ? { padding } : {};
          acknowledgedTimes.push((await collar.sendFix(getPosition(50, 50), overrides)).ts);
        }),
      );
      await collar.closed;
      await expect(connectCollar(server, credentials)).rejects.toThrow('refused');

      await otherDog.collar.sendFix(getPosition(50, 50));
      await expect.poll(otherDog.listFixes).toHaveLength(1);
    });

    await expect
      .poll(async () => (await listFixes()).map(({ ts }) => ts), {
        interval: 500,
        timeout: 120_000,
      })
      .toEqual(expect.arrayContaining(acknowledgedTimes));
    await vi.waitFor(async () => {
      await sql`UPDATE collars SET suspended_until = now() - interval '1 s'`.execute(db);
      await connectCollar(server, credentials);
    }, 30_000);
  });

  test("store a collar's later uplinks past failing ones, and replay each once it can commit", async () => {
    const { collar, listFixes } = await createTrackedDog(server);
    const listSpeeds = async () => (await listFixes()).map(({ speedMps }) => speedMps);
    await sql`
      CREATE TABLE failing_speeds AS SELECT unnest(ARRAY[13, 14]) AS speed_mps;
      CREATE FUNCTION fail_fix() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN
        IF NEW.speed_mps IN (TABLE failing_speeds) THEN RAISE deadlock_detected; END IF;
        RETURN NEW;
      END';
      CREATE TRIGGER fail_fix BEFORE INSERT ON fixes FOR EACH ROW EXECUTE FUNCTION fail_fix()
    `.execute(db);

    for (const speedMps of [1, 13, 13, 14, 2]) {
      await collar.sendFix(getPosition(50, 50), { speedMps });
    }
    await expect.poll(listSpeeds).toEqual([1, 2]);

    // As many dead letters as replicas are ahead of this one, and still fail.
    await sql`DELETE FROM failing_speeds WHERE speed_mps = 14`.execute(db);
    await expect.poll(listSpeeds).toEqual([1, 14, 2]);
    await sql`DELETE FROM failing_speeds`.execute(db);
    await expect.poll(listSpeeds).toEqual([1, 13, 13, 14, 2]);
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
    await expectOrderedFixes(server, trackedDogs, 40);
    const collar = await connectCollar(server, trackedDogs[0].credentials);
    expect((await collar.acknowledgeConfig()).fences).toHaveLength(1);
  });
});
