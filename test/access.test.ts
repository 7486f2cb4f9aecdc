import { randomUUID } from 'node:crypto';

import * as topicBuilders from '@roamwell/contracts/topics';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createMember, createOwner } from './support/accounts';
import { createMonitoredDog } from './support/health';
import { connectApp, connectClient } from './support/mqttClients';
import { listTableRoutes, recordRoutes, ROUTE_TABLE, sendRequest } from './support/routeTable';
import { startTestServer } from './support/testServer';

const registeredRoutes = recordRoutes();
const server = await startTestServer();
afterAll(() => server.close());

/** `[topic builder, id in the topic, the callers that may subscribe]`. No app may publish. */
const TOPIC_TABLE = [
  ['getFixTopic', ({ dog }) => dog.collarId, ['member', 'owner']],
  ['getCommandTopic', ({ dog }) => dog.collarId, ['member', 'owner']],
  ['getHouseholdTopic', ({ householdId }) => householdId, ['member', 'owner']],
  ['getPushTopic', ({ owner }) => owner.user.id, ['owner']],
  ['getUplinkTopic', ({ dog }) => dog.collarId, []],
  ['getDownlinkTopic', ({ dog }) => dog.collarId, []],
];

/** The owner calls last, so a deletion that took effect despite its refusal fails the row too. */
async function createHousehold() {
  const household = await createMonitoredDog(server);
  onTestFinished(() => household.collar.close());
  const { owner } = household;
  const [outsider, member] = await Promise.all([createOwner(server), createMember(server, owner)]);
  const anonymous = { user: { id: randomUUID() } };
  return {
    ...household,
    householdId: owner.householdId,
    callers: { anonymous, outsider, member, owner },
  };
}

/** Returns false when the broker refuses the connection or `operation`, or closes the connection. */
async function isMqttOperationAllowed(caller, operation) {
  const connection = await (caller.token
    ? connectApp(server, caller)
    : connectClient(`${server.baseUrl.replace('http', 'ws')}/mqtt`, {}).catch(() => undefined));
  if (!connection) return false;
  const isAllowed = await Promise.race([
    operation(connection.client).then(
      () => true,
      () => false,
    ),
    connection.closed.then(() => false),
  ]);
  await connection.close();
  return isAllowed;
}

test('the tables list every route and every topic', () => {
  expect(listTableRoutes().sort()).toEqual(registeredRoutes.sort());
  expect(TOPIC_TABLE.map(([name]) => name).sort()).toEqual(Object.keys(topicBuilders).sort());
});

test.for(ROUTE_TABLE)('authorizes %s', async ([route, expectedResults, buildRequest]) => {
  const household = await createHousehold();
  const results = {};
  for (const [callerName, caller] of Object.entries(household.callers)) {
    results[callerName] = await sendRequest(
      server,
      route,
      caller,
      await buildRequest?.({ ...household, server, caller }),
    );
  }
  expect(results).toEqual(expectedResults);
});

test.for(TOPIC_TABLE)(
  'authorizes the topic of %s',
  async ([builderName, getId, subscriberNames]) => {
    const household = await createHousehold();
    const [topic, wildcardTopic] = [getId(household), '+'].map(
      Reflect.get(topicBuilders, builderName),
    );
    const operations = {
      subscribe: (client) => client.subscribeAsync(topic),
      subscribeWildcard: (client) => client.subscribeAsync(wildcardTopic),
      publish: (client) => client.publishAsync(topic, '{}', { qos: 1 }),
    };
    const grants = [];
    for (const [callerName, caller] of Object.entries(household.callers)) {
      for (const [operationName, operation] of Object.entries(operations)) {
        if (await isMqttOperationAllowed(caller, operation))
          grants.push([callerName, operationName]);
      }
    }
    expect(grants).toEqual(subscriberNames.map((callerName) => [callerName, 'subscribe']));
  },
);
