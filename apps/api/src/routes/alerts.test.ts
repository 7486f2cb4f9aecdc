import { accountEndpoints } from '@roamwell/contracts/accounts';
import { alertEndpoints } from '@roamwell/contracts/alerts';
import { getPushTopic } from '@roamwell/contracts/topics';
import { MINUTE_MS } from '@roamwell/domain/time';
import { createMember, createOwner, type TestAccount } from '@roamwell/test/support/accounts';
import { createAlert } from '@roamwell/test/support/alerts';
import { getPosition } from '@roamwell/test/support/coordinates';
import { connectApp, connectCollar } from '@roamwell/test/support/mqttClients';
import { createDog, createFence, createPairedDog } from '@roamwell/test/support/records';
import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

let server: TestServer;
let owner: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await createOwner(server);
});
afterAll(() => server.close());

function listAlerts(account: TestAccount, query = {}) {
  return account.call(alertEndpoints.listAlerts, { query });
}

test('pushes an exit to every user of the household, as the list shows it', async () => {
  const member = await createMember(server, owner);
  await createFence(owner, { name: 'Yard' });
  const { collar } = await createPairedDog(server, owner, { name: 'Biscuit' });
  const pushLists = await Promise.all(
    [owner, member].map(async (account) => {
      const topic = getPushTopic(account.user.id);
      return (await connectApp(server, account, [topic])).getMessages(topic);
    }),
  );
  const connection = await connectCollar(server, collar);
  await connection.sendFix(getPosition(50, 50));
  const { ts } = await connection.sendFix(getPosition(150, 50));

  const { items } = await listAlerts(owner);
  expect(items).toMatchObject([{ kind: 'fenceExit', title: 'Biscuit left Yard', ts, readBy: [] }]);
  await expect.poll(() => pushLists).toEqual([items, items]);
});

test('gives each exit of one buffered batch its own return time', async () => {
  await createFence(owner);
  const connection = await connectCollar(server, (await createPairedDog(server, owner)).collar);
  const startMs = server.clock.getNow().getTime();
  const fixes = [50, 150, 50, 150, 50, 150].map((eastM, index) => ({
    ...getPosition(eastM, 50),
    ts: new Date(startMs + index * 70_000).toISOString(),
    accuracyM: 5,
    speedMps: 2,
  }));
  server.clock.advanceTime(6 * MINUTE_MS);
  await connection.sendMessage({ type: 'fixBatch', fixes });

  expect((await listAlerts(owner)).items).toMatchObject([
    { ts: fixes[5].ts, payload: { returnedAt: null } },
    { ts: fixes[3].ts, payload: { returnedAt: fixes[4].ts } },
    { ts: fixes[1].ts, payload: { returnedAt: fixes[2].ts } },
  ]);
});

test('keeps read state and the unread count per user', async () => {
  const member = await createMember(server, owner);
  const dog = await createDog(owner);
  const { id } = await createAlert(server, dog);
  await createAlert(server, dog);

  const results = await Promise.all(
    [1, 2, 3].map(() => owner.call(alertEndpoints.markAlertRead, { params: { id } })),
  );
  expect(results.map(({ readBy }) => readBy)).toEqual(Array(3).fill([owner.user.id]));
  expect((await listAlerts(owner)).unreadCount).toBe(1);
  expect((await listAlerts(member, { limit: 1 })).unreadCount).toBe(2);

  await member.call(alertEndpoints.markAllAlertsRead);
  expect((await listAlerts(owner)).unreadCount).toBe(1);
  expect((await listAlerts(member)).unreadCount).toBe(0);
});

test('pages with no gap or repeat across equal times while alerts arrive', async () => {
  const dog = await createDog(owner);
  const expectedIds: string[] = [];
  for (const day of [1, 2, 2, 2, 2, 3]) {
    const alert = await createAlert(server, dog, { ts: `2025-05-0${day}T10:00:00.123456+02:00` });
    expectedIds.unshift(alert.id);
  }

  const pages: string[][] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listAlerts(owner, { limit: 2, cursor });
    pages.push(items.map(({ id }) => id));
    cursor = nextCursor ?? undefined;
    await createAlert(server, dog);
  } while (cursor);
  expect(pages).toHaveLength(3);
  expect(pages.flat()).toEqual(expectedIds);
});

test.each(['nonsense', '99999999999999999999-1', '1-'])('rejects the cursor %s', async (cursor) => {
  const { status } = await owner.send(alertEndpoints.listAlerts, { query: { cursor } });
  expect(status).toBe(422);
});

test("lists all of a user's households unless one is named", async () => {
  const member = await createMember(server, owner);
  const { households } = await member.call(accountEndpoints.getAccount);
  const householdId = households.find(({ role }) => role === 'owner')!.id;
  await createAlert(server, await createDog(owner));
  const ownAlert = await createAlert(server, await createDog(member, { householdId }));

  expect((await listAlerts(member)).items).toHaveLength(2);
  expect(await listAlerts(member, { householdId })).toMatchObject({
    items: [ownAlert],
    unreadCount: 1,
  });
});

test("hides another household's alerts and leaves them unread", async () => {
  const otherOwner = await createOwner(server);
  const alert = await createAlert(server, await createDog(owner));
  const params = { id: alert.id };

  const responses = await Promise.all([
    otherOwner.send(alertEndpoints.listAlerts, { query: { householdId: owner.householdId } }),
    otherOwner.send(alertEndpoints.markAlertRead, { params }),
    otherOwner.send(alertEndpoints.confirmAlertDelivery, { params }),
  ]);
  await otherOwner.call(alertEndpoints.markAllAlertsRead);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await listAlerts(otherOwner)).toMatchObject({ items: [], unreadCount: 0 });
  expect((await listAlerts(owner)).items).toEqual([alert]);
});
