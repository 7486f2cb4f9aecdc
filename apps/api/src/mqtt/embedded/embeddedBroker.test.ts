import { accountEndpoints } from '@roamwell/contracts/accounts';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import {
  getCommandTopic,
  getDownlinkTopic,
  getFixTopic,
  getHouseholdTopic,
  getPushTopic,
  getUplinkTopic,
} from '@roamwell/contracts/topics';
import { createMember } from '@roamwell/test/support/accounts';
import { getPosition } from '@roamwell/test/support/coordinates';
import { connectApp, connectCollar } from '@roamwell/test/support/mqttClients';
import { startTestServer } from '@roamwell/test/support/testServer';
import { createTrackedDog } from '@roamwell/test/support/trackedDog';
import { buildFixPayload } from '@roamwell/test/transport/fixes';
import { afterAll, describe, expect, test } from 'vitest';

import { runTransaction } from '../../core/transaction';

// The behavior that every transport shares is tested in test/transport.
const server = await startTestServer();
afterAll(() => server.close());
const home = await createTrackedDog(server);
const other = await createTrackedDog(server);

async function listGrantedTopics({ client }, topics) {
  const results = await Promise.allSettled(topics.map((topic) => client.subscribeAsync(topic)));
  expect(client.connected).toBe(true);
  return topics.filter((_, index) => results[index].status === 'fulfilled');
}

function listAppTopics({ owner, credentials }, user = owner.user) {
  return [
    getFixTopic(credentials.id),
    getCommandTopic(credentials.id),
    getHouseholdTopic(owner.householdId),
    getPushTopic(user.id),
  ];
}

describe('authentication', () => {
  const upperCaseId = home.credentials.id.toUpperCase();

  test.each([
    ['no secret', { password: undefined }],
    ['an upper-case id', { clientId: upperCaseId, username: upperCaseId }],
    ['its serial as id', { clientId: home.credentials.serial, username: home.credentials.serial }],
    ['a persistent session', { clean: false }],
  ])('refuses a collar with %s, and evicts nobody', async (_, options) => {
    await expect(connectCollar(server, home.credentials, options)).rejects.toThrow(
      'Not authorized',
    );
    expect([home, other].map(({ collar }) => collar.client.connected)).toEqual([true, true]);
  });

  test.each([
    ['an unknown token', { password: 'unknown' }],
    ['a persistent session', { clean: false }],
    [
      "a collar's credentials",
      {
        clientId: home.credentials.id,
        username: home.credentials.id,
        password: home.credentials.secret,
      },
    ],
  ])('refuses an app with %s', async (_, options) => {
    await expect(connectApp(server, home.owner, [], options)).rejects.toThrow('Not authorized');
  });

  test("replaces a collar's earlier connection, and sends the config on the new one", async () => {
    const { collar, credentials } = await createTrackedDog(server);
    const reconnectedCollar = await connectCollar(server, credentials);
    await collar.closed;
    expect((await reconnectedCollar.acknowledgeConfig()).fences).toHaveLength(1);
  });
});

describe('authorization', () => {
  const wildcards = [
    '#',
    '$SYS/#',
    'dogs/+/fix',
    `dogs/${home.credentials.id}/#`,
    `collars/${home.credentials.id}/+`,
  ];
  const collarTopics = [home, other].flatMap(({ credentials: { id } }) => [
    getDownlinkTopic(id),
    getUplinkTopic(id),
  ]);

  test("grants a member only the household's topics and their own push topic", async () => {
    const member = await createMember(server, home.owner);
    const expectedTopics = listAppTopics(home, member.user);
    const deniedTopics = [
      getPushTopic(home.owner.user.id),
      'dogs',
      'dogs/1/fix',
      ...listAppTopics(other),
      ...collarTopics,
      ...wildcards,
    ];
    const app = await connectApp(server, member);

    expect(await listGrantedTopics(app, [...deniedTopics, ...expectedTopics])).toEqual(
      expectedTopics,
    );
    await other.collar.sendFix(getPosition(10, 10));
    await home.collar.sendFix(getPosition(10, 10));
    await expect.poll(() => app.getMessages(getFixTopic(home.credentials.id))).toHaveLength(1);
    expect(app.getMessages(getFixTopic(other.credentials.id))).toEqual([]);
  });

  test('grants a collar only its downlink topic', async () => {
    const topics = [...collarTopics, ...listAppTopics(home), ...wildcards];
    expect(await listGrantedTopics(home.collar, topics)).toEqual([
      getDownlinkTopic(home.credentials.id),
    ]);
  });

  test('closes the connection and stores nothing for an uplink at QoS 0', async () => {
    const { collar, credentials, listFixes } = await createTrackedDog(server);
    collar.client.publish(getUplinkTopic(credentials.id), buildFixPayload(server), { qos: 0 });
    await collar.closed;
    expect(await listFixes()).toEqual([]);
  });

  test("ignores a collar's will", async () => {
    const { credentials, listFixes } = await createTrackedDog(server);
    const will = {
      topic: getUplinkTopic(credentials.id),
      payload: buildFixPayload(server),
      qos: 1,
    };
    await connectCollar(server, credentials, { will });
    await connectCollar(server, credentials);
    expect(await listFixes()).toEqual([]);
  });
});

describe('revocation', () => {
  test('signing out closes that session only', async () => {
    const { owner } = await createTrackedDog(server);
    const body = { email: owner.user.email, password: owner.password };
    const secondApp = await connectApp(server, await owner.call(accountEndpoints.signIn, { body }));
    const app = await connectApp(server, owner);

    await owner.call(accountEndpoints.signOut);
    await app.closed;

    await expect(connectApp(server, owner)).rejects.toThrow('Not authorized');
    expect(await listGrantedTopics(secondApp, [getPushTopic(owner.user.id)])).toHaveLength(1);
  });

  test('a user selector closes every connection of that user', async () => {
    const member = await createMember(server, home.owner);
    const memberApps = [await connectApp(server, member), await connectApp(server, member)];
    const ownerApp = await connectApp(server, home.owner);

    await runTransaction(server.context, (transaction) =>
      transaction.broker.disconnectClients(transaction, { userId: member.user.id }),
    );
    await Promise.all(memberApps.map(({ closed }) => closed));

    expect(await listGrantedTopics(ownerApp, listAppTopics(home))).toHaveLength(4);
  });

  test("deleting a dog ends the subscriptions, so the collar's next owner is not observed", async () => {
    const { owner, dog, collar, credentials } = await createTrackedDog(server);
    const topic = getFixTopic(credentials.id);
    const app = await connectApp(server, owner, [topic]);

    await owner.call(dogEndpoints.deleteDog, { params: { id: dog.id } });
    await app.closed;
    const next = await createTrackedDog(server);
    await next.owner.call(collarEndpoints.claimCollar, {
      body: { dogId: next.dog.id, serial: credentials.serial },
    });
    await collar.sendFix(getPosition(50, 50));

    expect(await next.listFixes()).toHaveLength(1);
    expect(await listGrantedTopics(await connectApp(server, owner), [topic])).toEqual([]);
  });
});
