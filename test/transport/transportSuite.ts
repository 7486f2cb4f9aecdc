import { accountEndpoints } from '@roamwell/contracts/accounts';
import { MAX_UPLINK_BYTES } from '@roamwell/contracts/collarMessages';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { householdEndpoints } from '@roamwell/contracts/households';
import {
  getCommandTopic,
  getDownlinkTopic,
  getFixTopic,
  getHouseholdTopic,
  getPushTopic,
  getUplinkTopic,
} from '@roamwell/contracts/topics';
import { expect, test } from 'vitest';

import { createMember } from '../support/accounts';
import { createRectangle, getPosition } from '../support/coordinates';
import { connectApp, connectCollar } from '../support/mqttClients';
import { createFence, listFences } from '../support/records';
import type { TestServer } from '../support/testServer';
import { createTrackedDog } from '../support/trackedDog';
import { buildFixPayload, expectOrderedFixes, sendExitFixes, sendFixes } from './fixes';

/** The behavior that every transport must have. Apps connect to `appServer`. */
export async function defineTransportSuite(server: TestServer, appServer: { baseUrl: string }) {
  const home = await createTrackedDog(server);
  const other = await createTrackedDog(server);

  test('delivers fixes, the exit alert and its push to the app', async () => {
    const { owner, collar, credentials } = await createTrackedDog(server);
    const [fixTopic, pushTopic] = [getFixTopic(credentials.id), getPushTopic(owner.user.id)];
    const app = await connectApp(appServer, owner, [fixTopic, pushTopic]);

    await sendExitFixes(server, collar);

    await expect.poll(() => app.getMessages(pushTopic)).toMatchObject([{ kind: 'fenceExit' }]);
    await expect.poll(() => app.getMessages(fixTopic).at(-1).status.zoneState).toBe('outside');
  });

  test('sends a saved fence to the collar at QoS 1, and records its acknowledgement', async () => {
    const { owner, collar } = await createTrackedDog(server);
    await collar.acknowledgeConfig();
    const packet = new Promise((resolve) =>
      collar.client.once('message', (_topic, _payload, packet) => resolve(packet)),
    );

    await createFence(owner, { name: 'Field', polygon: createRectangle(200, 0, 300, 100) });

    expect((await collar.acknowledgeConfig()).fences).toHaveLength(2);
    expect(await packet).toMatchObject({ qos: 1, retain: false });
    await expect
      .poll(() => listFences(owner))
      .toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);
  });

  test('carries a command to the collar and its result to the app', async () => {
    const { owner, dog, collar, credentials } = await createTrackedDog(server);
    await collar.acknowledgeConfig();
    const topic = getCommandTopic(credentials.id);
    const app = await connectApp(appServer, owner, [topic]);

    const body = { dogId: dog.id, kind: 'recall' };
    const { id: commandId } = await owner.call(commandEndpoints.createCommand, { body });
    await expect.poll(() => collar.downlinkMessages.at(-1)).toMatchObject({ commandId });
    await collar.sendMessage({ type: 'commandAck', commandId, status: 'executed' });

    await expect.poll(() => app.getMessages(topic).at(-1)).toMatchObject({ status: 'executed' });
  });

  test('drops an invalid uplink, and stores the next one', async () => {
    const { collar, listFixes } = await createTrackedDog(server);
    await collar.sendMessage('{"type":');
    await collar.sendFix(getPosition(50, 50));
    await expect.poll(listFixes).toHaveLength(1);
  });

  test('accepts a payload at the size limit, and closes the connection one byte above it', async () => {
    const { collar, listFixes } = await createTrackedDog(server);
    await collar.sendMessage(buildFixPayload(server).padEnd(MAX_UPLINK_BYTES));
    const oversizedPayload = buildFixPayload(server).padEnd(MAX_UPLINK_BYTES + 1);
    await expect(collar.sendMessage(oversizedPayload)).rejects.toThrow('closed');
    await expect.poll(listFixes).toHaveLength(1);
  });

  test('stores a backlog of 18 MB in order, and keeps the collar connected', async () => {
    const trackedDog = await createTrackedDog(server);
    await sendFixes([trackedDog], 100, { padding: ' '.repeat(180_000) });
    await expectOrderedFixes(server, [trackedDog], 100);
    expect(trackedDog.collar.client.connected).toBe(true);
  });

  test.each([
    ["another collar's secret", { password: other.credentials.secret }],
    ["another collar's client id", { clientId: other.credentials.id }],
    ['no credentials', { username: undefined, password: undefined }],
  ])('refuses a collar with %s, and evicts nobody', async (_, options) => {
    await expect(connectCollar(server, home.credentials, options)).rejects.toThrow('refused');
    expect([home, other].map(({ collar }) => collar.client.connected)).toEqual([true, true]);
  });

  test.each([
    ["another user's token", { password: other.owner.token }],
    ["another user's client id", { clientId: `${other.owner.user.id}:1` }],
  ])('refuses an app with %s', async (_, options) => {
    await expect(connectApp(appServer, home.owner, [], options)).rejects.toThrow('refused');
  });

  test.each([
    ["another household's fixes", getFixTopic(other.credentials.id)],
    ["another household's events", getHouseholdTopic(other.owner.householdId)],
    ["another user's pushes", getPushTopic(other.owner.user.id)],
    ["its collar's downlink", getDownlinkTopic(home.credentials.id)],
    ['a single-level wildcard', 'dogs/+/fix'],
    ['a multi-level wildcard', '#'],
  ])('denies an app %s', async (_, topic) => {
    const { client } = await connectApp(appServer, home.owner);
    await expect(client.subscribeAsync(topic)).rejects.toThrow();
  });

  test("denies a collar another collar's downlink", async () => {
    const { client } = (await createTrackedDog(server)).collar;
    await expect(client.subscribeAsync(getDownlinkTopic(home.credentials.id))).rejects.toThrow();
  });

  test.each([
    ['an app', ({ owner }) => connectApp(appServer, owner)],
    ['another collar', async () => (await createTrackedDog(server)).collar],
  ])("closes %s that publishes to a collar's uplink, and stores nothing", async (_, connect) => {
    const target = await createTrackedDog(server);
    const { client, closed } = await connect(target);
    client.publish(getUplinkTopic(target.credentials.id), buildFixPayload(server), { qos: 1 });
    await closed;
    const { ts } = await target.collar.sendFix(getPosition(50, 50));
    await expect.poll(target.listFixes).toMatchObject([{ ts }]);
  });

  test('signing out closes the connection, and the token cannot reconnect', async () => {
    const { owner } = await createTrackedDog(server);
    const app = await connectApp(appServer, owner, [getPushTopic(owner.user.id)]);
    await owner.call(accountEndpoints.signOut);
    await app.closed;
    await expect(connectApp(appServer, owner)).rejects.toThrow('refused');
  });

  test.each([
    [
      'removing a member',
      ({ owner }, { user }) =>
        owner.call(householdEndpoints.removeMember, {
          params: { id: owner.householdId, userId: user.id },
        }),
    ],
    [
      'deleting the dog',
      ({ owner, dog }) => owner.call(dogEndpoints.deleteDog, { params: { id: dog.id } }),
    ],
  ])("%s ends the member's subscription, which cannot be renewed", async (_, revokeAccess) => {
    const trackedDog = await createTrackedDog(server);
    const member = await createMember(server, trackedDog.owner);
    const topic = getFixTopic(trackedDog.credentials.id);
    // With the same client id, a broker's permission cache could answer the second subscription.
    const options = { clientId: `${member.user.id}:1` };
    const app = await connectApp(appServer, member, [topic], options);

    await revokeAccess(trackedDog, member);
    await app.closed;

    const { client } = await connectApp(appServer, member, [], options);
    await expect(client.subscribeAsync(topic)).rejects.toThrow();
    expect(trackedDog.collar.client.connected).toBe(true);
  });
}
