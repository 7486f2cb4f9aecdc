import { randomUUID } from 'node:crypto';

import { collarEndpoints } from '@roamwell/contracts/collars';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { getCommandTopic } from '@roamwell/contracts/topics';
import { createMember, createOwner, type TestAccount } from '@roamwell/test/support/accounts';
import { connectApp, connectCollar, type TestCollar } from '@roamwell/test/support/mqttClients';
import { createDog, createPairedDog } from '@roamwell/test/support/records';
import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { expireCommands } from '../services/commands/commandDelivery';

const STATIC = { kind: 'static', intensity: 4 };

let server: TestServer;
let owner: TestAccount;
let paired: Awaited<ReturnType<typeof createPairedDog>>;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.stopTime();
});
beforeEach(async () => {
  owner = await createOwner(server);
  paired = await createPairedDog(server, owner);
});
afterAll(() => server.close());

function sendCommand(body = {}, account = owner) {
  return account.send(commandEndpoints.createCommand, {
    body: { dogId: paired.dog.id, kind: 'recall', ...body },
  });
}

function getCommand(id: string) {
  return owner.call(commandEndpoints.getCommand, { params: { id } });
}

async function listCommands(dogId = paired.dog.id) {
  return (await owner.call(commandEndpoints.listCommands, { params: { id: dogId } })).items;
}

function sendAck(
  collar: TestCollar,
  commandId: string,
  status: 'delivered' | 'executed' | 'failed',
  reason?: string,
) {
  return collar.sendMessage({ type: 'commandAck', commandId, status, reason });
}

function getDownlinkCommands(collar: TestCollar) {
  return collar.downlinkMessages.filter((message) => message.type === 'command');
}

/** The downlink is ordered, so a new command arriving alone shows that no other was sent. */
async function expectNoResentCommand(collar: TestCollar, body = {}, account = owner) {
  const { id } = (await sendCommand(body, account)).body;
  await expect.poll(() => getDownlinkCommands(collar)).toMatchObject([{ commandId: id }]);
}

test.each([
  ['recall', null, 60_000],
  ['stay', null, 60_000],
  ['tone', null, 60_000],
  ['vibrate', 7, 60_000],
  ['static', 7, 10_000],
])('takes %s from queued to executed, live', async (kind, intensity, lifetimeMs) => {
  const topic = getCommandTopic(paired.collar.id);
  const app = await connectApp(server, owner, [topic]);
  const collar = await connectCollar(server, paired.collar);

  const { status, body } = await sendCommand({ kind, intensity: 7 });
  const { id, createdAt, expiresAt } = body;
  expect([status, body]).toMatchObject([201, { status: 'queued', intensity }]);
  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(lifetimeMs);
  await expect
    .poll(() => getDownlinkCommands(collar))
    .toEqual([
      { type: 'command', commandId: id, kind, intensity: intensity ?? undefined, expiresAt },
    ]);

  for (const ack of ['delivered', 'delivered', 'executed', 'delivered', 'failed'] as const) {
    await sendAck(collar, id, ack);
  }
  expect(await getCommand(id)).toMatchObject({ status: 'executed', revision: 3 });
  await expect
    .poll(() => app.getMessages(topic).map((command) => command.status))
    .toEqual(['queued', 'delivered', 'executed']);
});

test("stores the collar's own failure reason", async () => {
  const collar = await connectCollar(server, paired.collar);
  const { id } = (await sendCommand()).body;
  await sendAck(collar, id, 'failed', 'The collar is charging');
  expect(await getCommand(id)).toMatchObject({
    status: 'failed',
    failureReason: 'The collar is charging',
  });
});

test('never sends an expired Static, and fails it as unreachable at 60 s', async () => {
  const { id } = (await sendCommand(STATIC)).body;
  server.clock.advanceTime(61_000);
  await expectNoResentCommand(await connectCollar(server, paired.collar));
  await expect
    .poll(() => getCommand(id))
    .toMatchObject({ status: 'failed', failureReason: 'Collar unreachable' });
});

test.each([
  { delayMs: 4000, expectedLifetimeMs: 6000 },
  { delayMs: -60_000, expectedLifetimeMs: 10_000 },
])(
  'a Static requested $delayMs ms earlier has $expectedLifetimeMs ms left',
  async ({ delayMs, expectedLifetimeMs }) => {
    const requestedAt = new Date(server.clock.getNow().getTime() - delayMs).toISOString();
    const { createdAt, expiresAt } = (await sendCommand({ ...STATIC, requestedAt })).body;
    expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(expectedLifetimeMs);
  },
);

test('refuses a Static whose request took 10 s to arrive, and accepts such a Recall', async () => {
  const requestedAt = server.clock.getNow().toISOString();
  server.clock.advanceTime(10_000);
  expect(await sendCommand({ ...STATIC, requestedAt })).toMatchObject({
    status: 409,
    body: { code: 'commandExpired' },
  });
  await sendCommand({ requestedAt });
  expect(await listCommands()).toMatchObject([{ kind: 'recall' }]);
});

test('sends a collar that reconnects after 11 s its Recall but not its Static', async () => {
  await sendCommand(STATIC);
  const { id } = (await sendCommand()).body;
  server.clock.advanceTime(11_000);
  await expireCommands(server.context);
  const collar = await connectCollar(server, paired.collar);

  await expect.poll(() => getDownlinkCommands(collar)).toMatchObject([{ commandId: id }]);
  expect(await listCommands()).toMatchObject([{ status: 'queued' }, { status: 'queued' }]);
});

test('does not resend a delivered command', async () => {
  const collar = await connectCollar(server, paired.collar);
  await sendAck(collar, (await sendCommand()).body.id, 'delivered');
  await collar.close();
  await expectNoResentCommand(await connectCollar(server, paired.collar));
});

test('fails a delivered command as not confirmed, then accepts only a late executed', async () => {
  const collar = await connectCollar(server, paired.collar);
  const { id } = (await sendCommand()).body;
  await sendAck(collar, id, 'delivered');
  server.clock.advanceTime(60_000);
  await expect.poll(() => getCommand(id)).toMatchObject({ failureReason: 'Not confirmed' });

  await sendAck(collar, id, 'delivered');
  expect((await getCommand(id)).status).toBe('failed');
  await sendAck(collar, id, 'executed');
  expect(await getCommand(id)).toMatchObject({ status: 'executed', failureReason: null });
});

test('stores and sends a repeated id once', async () => {
  const collar = await connectCollar(server, paired.collar);
  const id = randomUUID();
  const responses = await Promise.all([1, 2, 3, 4].map(() => sendCommand({ id, ...STATIC })));
  expect(responses).toMatchObject(Array(4).fill({ status: 201, body: { id } }));

  await sendCommand();
  await expect
    .poll(() => getDownlinkCommands(collar))
    .toMatchObject([{ kind: 'static' }, { kind: 'recall' }]);
});

test('accepts one of several concurrent Static commands, and the next after 10 s', async () => {
  const responses = await Promise.all([1, 2, 3, 4, 5].map(() => sendCommand(STATIC)));
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 429, 429, 429, 429]);
  expect(await listCommands()).toHaveLength(1);
  server.clock.advanceTime(10_000);
  expect((await sendCommand(STATIC)).status).toBe(201);
});

test.each([
  [{ weightKg: 3.5 }, 'under 3.6 kg'],
  [{ birthDate: '2026-09-10' }, 'under 6 months'],
])('refuses Static for a dog with %o', async (profile, reason) => {
  const { dog } = await createPairedDog(server, owner, profile);
  expect(await sendCommand({ dogId: dog.id, ...STATIC })).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining(reason) },
  });
  expect(await listCommands(dog.id)).toEqual([]);
});

test('refuses an invalid intensity and a dog with no collar', async () => {
  for (const intensity of [undefined, 0, 11, 2.5]) {
    expect((await sendCommand({ kind: 'vibrate', intensity })).status).toBe(422);
  }
  const { id: dogId } = await createDog(owner);
  expect(await sendCommand({ dogId })).toMatchObject({ status: 409, body: { code: 'noCollar' } });
});

test('lets a member send only Recall and Stay', async () => {
  const member = await createMember(server, owner);
  const responses = await Promise.all(
    ['recall', 'stay', 'tone', 'vibrate', 'static'].map((kind) =>
      sendCommand({ kind, intensity: 1 }, member),
    ),
  );
  expect(responses.map(({ status }) => status)).toEqual([201, 201, 403, 403, 403]);
  expect(await listCommands()).toHaveLength(2);
});

test("keeps another household's user and collar from reading or changing a command", async () => {
  const { body: command } = await sendCommand();
  const otherOwner = await createOwner(server);
  const other = await createPairedDog(server, otherOwner);

  await sendAck(await connectCollar(server, other.collar), command.id, 'executed');
  const responses = await Promise.all([
    sendCommand({}, otherOwner),
    otherOwner.send(commandEndpoints.getCommand, { params: { id: command.id } }),
    otherOwner.send(commandEndpoints.listCommands, { params: { id: paired.dog.id } }),
    sendCommand({ id: command.id, dogId: other.dog.id }, otherOwner),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 409]);
  expect(await listCommands()).toEqual([command]);
});

test("keeps a released collar and its next owner apart from the earlier dog's command", async () => {
  const { id } = (await sendCommand()).body;
  await owner.call(dogEndpoints.releaseCollar, { params: { id: paired.dog.id } });
  const nextOwner = await createOwner(server);
  const { id: dogId } = await createDog(nextOwner);
  await nextOwner.call(collarEndpoints.claimCollar, {
    body: { dogId, serial: paired.collar.serial },
  });
  const topic = getCommandTopic(paired.collar.id);
  const app = await connectApp(server, nextOwner, [topic]);

  const collar = await connectCollar(server, paired.collar);
  await expectNoResentCommand(collar, { dogId }, nextOwner);
  await sendAck(collar, id, 'executed');
  server.clock.advanceTime(60_000);
  await expect.poll(() => getCommand(id)).toMatchObject({ failureReason: 'Collar unreachable' });
  await expect
    .poll(() => app.getMessages(topic))
    .toMatchObject([
      { dogId, status: 'queued' },
      { dogId, status: 'failed' },
    ]);
});
