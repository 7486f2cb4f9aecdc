import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { collarEndpoints } from '@roamwell/contracts/collars';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { getFixTopic } from '@roamwell/contracts/topics';
import { trackingEndpoints } from '@roamwell/contracts/tracking';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { getPosition } from '@roamwell/test/support/coordinates';
import { connectApp, connectCollar } from '@roamwell/test/support/mqttClients';
import { createDog, createFence, createPairedDog, getDog } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { authenticateCollar } from '../services/devices/collarAuthentication';
import { provisionCollars } from '../services/devices/collars';

const server = await startTestServer();
const owner = await createOwner(server);
const otherOwner = await createOwner(server);
await createFence(owner);
afterAll(() => server.close());

const EMPTY_CONFIG = { claimed: false, fences: [], pausedUntil: null };

function claimCollar(account, dog, request) {
  return account.send(collarEndpoints.claimCollar, { body: { dogId: dog.id, ...request } });
}

function runProvisionCommand(count) {
  return promisify(execFile)('npm', ['run', '-s', 'collars:provision', '--', '--count', count], {
    env: { ...process.env, DATABASE_URL: server.context.settings.databaseUrl },
  });
}

test('provisions collars from the command line, each with its own secret', async () => {
  const { stdout } = await runProvisionCommand('2');
  const collars = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(collars.map(Object.keys)).toEqual(Array(2).fill(['id', 'serial', 'secret', 'qrPayload']));
  const [{ id, secret }, otherCollar] = collars;
  expect(await authenticateCollar(server.context, id, secret)).toBe(true);
  expect(await authenticateCollar(server.context, id, otherCollar.secret)).toBe(false);
  expect(await authenticateCollar(server.context, 'not an id', secret)).toBe(false);
});

test('ends the provision command with one line for an invalid count', async () => {
  await expect(runProvisionCommand('two')).rejects.toMatchObject({
    stderr: expect.stringMatching(/^--count must be .*\n$/m),
  });
});

test('claims a collar by typed serial or QR payload, and a repeat changes nothing', async () => {
  const dog = await createDog(owner);
  const [collar] = await provisionCollars(server.context, 1);
  const serial = ` ${collar.serial.toLowerCase().replaceAll('-', ' ')} `;
  const expected = { status: 200, body: { id: collar.id, serial: collar.serial, dogId: dog.id } };
  expect(await claimCollar(owner, dog, { serial })).toMatchObject(expected);
  await (await connectCollar(server, collar)).acknowledgeConfig();

  expect(await claimCollar(owner, dog, { qrPayload: collar.qrPayload })).toMatchObject(expected);
  expect(await getDog(owner, dog.id)).toMatchObject({
    collar: { firmware: '1.0.0', online: true },
    collarSync: { state: 'synced' },
  });
});

test("names the cause of a refused claim and keeps the dog's collar", async () => {
  const { dog } = await createPairedDog(server, owner);
  const ownPair = await createPairedDog(server, owner, { name: 'Pip' });
  const otherPair = await createPairedDog(server, otherOwner);
  const cases = [
    [{ serial: otherPair.collar.serial }, 409, /^Collar is registered to another account$/],
    [{ serial: ownPair.collar.serial }, 409, /paired with Pip/],
    [{ serial: 'RW-0000-0000-0000' }, 404, /couldn't find a collar/],
    [{ serial: 'RW-0000' }, 404, /12 letters and digits/],
    [{ qrPayload: 'https://example.com/menu' }, 422, /not a Roamwell collar code/],
  ];
  for (const [request, status, pattern] of cases) {
    const body = { message: expect.stringMatching(pattern) };
    expect(await claimCollar(owner, dog, request)).toMatchObject({ status, body });
  }
  expect(await getDog(owner, dog.id)).toEqual(dog);
  expect(await getDog(otherOwner, otherPair.dog.id)).toEqual(otherPair.dog);
});

test('refuses a claim by a member or another household', async () => {
  const dog = await createDog(owner);
  const [{ serial }] = await provisionCollars(server.context, 1);
  expect((await claimCollar(await createMember(server, owner), dog, { serial })).status).toBe(403);
  expect((await claimCollar(otherOwner, dog, { serial })).status).toBe(404);
  expect(await getDog(owner, dog.id)).toEqual(dog);
});

test('gives a collar to exactly one of two concurrent claims', async () => {
  const [{ serial }] = await provisionCollars(server.context, 1);
  const dogs = [await createDog(owner), await createDog(otherOwner)];
  const responses = await Promise.all([
    claimCollar(owner, dogs[0], { serial }),
    claimCollar(otherOwner, dogs[1], { serial }),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('sends the fences to a replacement collar and an empty config to the old one', async () => {
  const { dog, collar } = await createPairedDog(server, owner);
  const oldConnection = await connectCollar(server, collar);
  await oldConnection.acknowledgeConfig();
  const [newCollar] = await provisionCollars(server.context, 1);
  const newConnection = await connectCollar(server, newCollar);

  await claimCollar(owner, dog, { serial: newCollar.serial });

  expect((await getDog(owner, dog.id)).collarSync.state).toBe('pending');
  expect(await oldConnection.acknowledgeConfig()).toMatchObject(EMPTY_CONFIG);
  expect(await newConnection.acknowledgeConfig()).toMatchObject({
    claimed: true,
    fences: [{ polygon: expect.any(Array) }],
  });
});

test.each(['releaseCollar', 'deleteDog'])(
  '%s ends subscriptions and leaves the next owner no history',
  async (endpointName) => {
    const { dog, collar } = await createPairedDog(server, owner);
    const connection = await connectCollar(server, collar);
    await connection.acknowledgeConfig();
    const { ts } = await connection.sendFix(getPosition(50, 50));
    const app = await connectApp(server, owner, [getFixTopic(collar.id)]);

    await owner.call(dogEndpoints[endpointName], { params: { id: dog.id } });
    await app.closed;
    expect(await connection.acknowledgeConfig()).toMatchObject(EMPTY_CONFIG);

    const nextDog = await createDog(otherOwner);
    expect((await claimCollar(otherOwner, nextDog, { serial: collar.serial })).status).toBe(200);
    await connection.sendFix(getPosition(50, 50), { ts });
    const newFix = await connection.sendFix(getPosition(900, 900));
    const { items } = await otherOwner.call(trackingEndpoints.listFixes, {
      params: { id: nextDog.id },
      query: { since: new Date(Date.parse(ts) - 1000).toISOString() },
    });
    expect(items).toMatchObject([{ ts: newFix.ts }]);
  },
);

test('limits claims per address', async () => {
  const limitedServer = await startTestServer({ addressRateLimit: 1 });
  onTestFinished(() => limitedServer.close());
  const account = await createOwner(limitedServer);
  const dog = await createDog(account);
  const [{ serial }] = await provisionCollars(limitedServer.context, 1);
  expect((await claimCollar(account, dog, { serial: 'RW-0000-0000-0000' })).status).toBe(404);
  expect((await claimCollar(account, dog, { serial })).status).toBe(429);
  expect(await getDog(account, dog.id)).toEqual(dog);
});
