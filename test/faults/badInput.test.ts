import { randomUUID } from 'node:crypto';

import { uplinkMessageSchema } from '@roamwell/contracts/collarMessages';
import { commandEndpoints } from '@roamwell/contracts/commands';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { createBeacon } from '../support/beacons';
import { getPosition } from '../support/coordinates';
import { createMonitoredDog } from '../support/health';
import { connectCollar } from '../support/mqttClients';
import { ROUTE_TABLE, sendRequest } from '../support/routeTable';
import { startTestServer } from '../support/testServer';
import { getTimestamp } from '../support/trackedDog';
import { buildRunOptions, createExtremeValue, malformedValue } from './support/extremeValues';
import { listFields, loadOperations } from './support/operations';

const RUNS_PER_FIELD = 6;
const RUNS_PER_UPLINK_TYPE = 30;

const server = await startTestServer({ ingestConcurrency: 1 });
afterAll(() => server.close());
const operations = await loadOperations(server);
const sharedHousehold = await createHousehold();

async function createHousehold() {
  const household = await createMonitoredDog(server);
  const { owner } = household;
  return { ...household, server, caller: owner, householdId: owner.householdId };
}

function applyMutation(request, { part, name, value }) {
  const text = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  return { ...request, [part]: { ...request[part], [name]: part === 'body' ? value : text } };
}

/** A value that was accepted must not make a later read fail. */
async function verifyReads({ owner, dog }) {
  const incidents = await server.context.db
    .selectFrom('incidents')
    .select('id')
    .where('dogId', '=', dog.id)
    .execute();
  const query = { dogId: dog.id, range: 'month' };
  for (const route of operations.keys()) {
    if (!route.startsWith('GET') || route.startsWith('GET /articles')) continue;
    for (const params of route.startsWith('GET /incidents/') ? incidents : [dog]) {
      const result = await sendRequest(server, route, owner, { params, query });
      expect(String(result), route).not.toMatch(/^5/);
    }
  }
}

// test/access.test.ts fails unless the table has a valid request for every route.
const routeCases = ROUTE_TABLE.map(([route, , buildRequest = () => ({})]) => [
  route,
  buildRequest,
  listFields(operations.get(route.split(' ', 2).join(' '))),
]).filter(([, , fields]) => fields.length > 0);

test.for(routeCases)('%s gives no 5xx for any input', async ([route, buildRequest, fields]) => {
  const household = route.startsWith('GET') ? sharedHousehold : await createHousehold();
  const hasBody = fields.some(({ part }) => part === 'body');
  let validRequest = await buildRequest(household);
  const mutation = fc.oneof(
    ...fields.map(({ part, name, schema }) =>
      fc
        .oneof({ arbitrary: createExtremeValue(schema), weight: 2 }, malformedValue)
        .map((value) => ({ part, name, value })),
    ),
  );
  let hasWritten = false;

  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 2 }), async (mutations) => {
      const request = mutations.reduce(applyMutation, validRequest);
      const result = await sendRequest(server, route, household.owner, request);
      expect(String(result)).not.toMatch(/^5/);
      if (result !== 'ok' || !hasBody) return;
      hasWritten = true;
      // Otherwise the later runs would stop at a conflict with this one.
      validRequest = await buildRequest(household);
    }),
    buildRunOptions(fields.length * RUNS_PER_FIELD),
  );
  if (hasWritten) await verifyReads(household);
});

test('every route with a body refuses one that is not a JSON object', async () => {
  const { owner, dog } = sharedHousehold;
  const bodies = [
    ...['{"', 'null', '[]', '{"__proto__":{}}', '['.repeat(50_000) + ']'.repeat(50_000)].map(
      (text) => ['application/json', text],
    ),
    ['text/plain', '{}'],
    ['multipart/form-data; boundary=x', '--x\r\n\0'],
  ];
  for (const [route, { requestBody }] of operations) {
    const [method, path] = route.split(' ');
    for (const [contentType, body] of requestBody ? bodies : []) {
      const response = await fetch(server.baseUrl + path.replace(/:\w+/g, dog.id), {
        method,
        headers: { authorization: `Bearer ${owner.token}`, 'content-type': contentType },
        body,
      });
      const description = `${route} ${body.slice(0, 20)}: ${await response.text()}`;
      expect([400, 415, 422], description).toContain(response.status);
    }
  }
});

/** Runs `sendInput` beside a fix of another collar in the same partition, which must be stored. */
async function assertIsolation(arbitrary, sendInput) {
  const otherDog = await createHousehold();
  const expectedFixes = [];
  await fc.assert(
    fc.asyncProperty(arbitrary, async (input) => {
      const [, fix] = await Promise.all([
        sendInput(input),
        otherDog.collar.sendFix(getPosition(50, 50)),
      ]);
      expectedFixes.push({ ts: fix.ts });
    }),
    buildRunOptions(RUNS_PER_UPLINK_TYPE),
  );
  expect(await otherDog.listFixes()).toMatchObject(expectedFixes);
  expect(await otherDog.listAlertKinds()).toEqual([]);
}

test.for(uplinkMessageSchema.options.map((schema) => [schema.shape.type.value, schema]))(
  'any %s uplink is acknowledged and affects no other collar',
  async ([, messageSchema]) => {
    const household = await createHousehold();
    const { owner, dog, collar } = household;
    const command = await owner.call(commandEndpoints.createCommand, {
      body: { dogId: dog.id, kind: 'recall' },
    });
    const schema = messageSchema.toJSONSchema({ unrepresentable: 'any' });
    const extremeMessage = createExtremeValue(schema, {
      'date-time': [-29 * 86_400, -3600, -60, -1, 0, 1, 2, 25].map((offsetS) =>
        getTimestamp(server, offsetS),
      ),
      eventId: Array.from({ length: 20 }, () => randomUUID()),
      commandId: [command.id],
      serial: [(await createBeacon(owner)).serial],
      configVersion: [(await collar.acknowledgeConfig()).configVersion, Number.MAX_SAFE_INTEGER],
    });
    const malformedMessage = fc
      .tuple(extremeMessage, fc.constantFrom(...Object.keys(schema.properties)), malformedValue)
      .map(([message, name, value]) => ({ ...message, [name]: value }));
    const payload = fc
      .oneof({ arbitrary: extremeMessage, weight: 2 }, malformedMessage)
      .map((message) => JSON.stringify(message));

    await assertIsolation(payload, collar.sendMessage);

    await collar.sendFix(getPosition(50, 50));
    await verifyReads(household);
  },
);

test('an uplink that is not a message is acknowledged and affects no other collar', async () => {
  const { collar } = await createHousehold();
  const oversizedBatch = JSON.stringify({ type: 'fixBatch', fixes: Array(80_000).fill({}) });
  const payload = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.constantFrom('['.repeat(100_000), oversizedBatch),
  );
  await assertIsolation(payload, collar.sendMessage);
});

test('bytes that are not MQTT affect no other collar', async () => {
  const { credentials } = await createHousehold();
  await assertIsolation(fc.uint8Array({ minLength: 1, maxLength: 64 }), async (bytes) => {
    const { client, closed } = await connectCollar(server, credentials);
    // A correct remaining length takes the bytes past the framing, into the packet parser.
    client.stream.end(Buffer.from([bytes[0], bytes.length - 1, ...bytes.slice(1)]));
    await closed;
  });
});
