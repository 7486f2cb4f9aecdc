import { alertEndpoints } from '@roamwell/contracts/alerts';
import type { Dog } from '@roamwell/contracts/dogs';
import { MINUTE_MS } from '@roamwell/domain/time';
import { createMember, createOwner, type TestAccount } from '@roamwell/test/support/accounts';
import { buildZoneContent, createAlert, LOW_BATTERY } from '@roamwell/test/support/alerts';
import { createDog } from '@roamwell/test/support/records';
import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { runTransaction } from '../../core/transaction';
import { leaseNotifications } from '../../repositories/notifications';
import { createAlerts, markDogsReturned } from './alerts';
import { deliverDueNotifications } from './notifications';

const sendMail = vi.fn();
const sendPush = vi.fn();
let server: TestServer;
let owner: TestAccount;
let dog: Dog;
/** The clock is frozen, so that each deadline is tested to the millisecond. */
let nowMs = Date.parse('2027-01-07T21:42:00Z');

beforeAll(async () => {
  const clock = { getNow: () => new Date(nowMs) };
  server = await startTestServer(
    { publicUrl: 'https://roamwell.test', logLevel: 'silent' },
    { clock, mailer: { sendMail }, createPushGateway: () => ({ send: sendPush }) },
  );
});
beforeEach(async () => {
  await server.context.db.deleteFrom('notifications').execute();
  sendMail.mockReset();
  sendPush.mockReset();
  owner = await createOwner(server, { timeZone: 'America/Chicago' });
  dog = await createDog(owner, { name: 'Biscuit' });
});
afterAll(() => server.close());

async function advanceTime(durationMs: number) {
  nowMs += durationMs;
  await deliverDueNotifications(server.context, 'push');
  await deliverDueNotifications(server.context, 'email');
}

function listOutbox() {
  return server.context.db.selectFrom('notifications').selectAll().execute();
}

async function getRetryDelayMs(channel: string) {
  const row = (await listOutbox()).find((row) => row.channel === channel && row.attemptCount > 0);
  return row && row.dueAt.getTime() - nowMs;
}

function confirmDelivery(account: TestAccount, { id }: { id: string }) {
  return account.call(alertEndpoints.confirmAlertDelivery, { params: { id } });
}

test('e-mails a link after 15 s, only to the user whose devices did not confirm', async () => {
  nowMs = Date.parse('2027-01-07T21:42:00Z');
  const member = await createMember(server, owner);
  await confirmDelivery(owner, await createAlert(server, dog));
  await advanceTime(14_999);
  expect(sendMail).not.toHaveBeenCalled();

  await advanceTime(1);
  await expect.poll(() => sendMail).toHaveBeenCalledOnce();
  expect(sendMail).toHaveBeenCalledWith({
    to: member.user.email,
    subject: 'Biscuit left Yard',
    messageId: expect.stringContaining(member.user.id),
    text: [
      'Biscuit left Yard. Seen past the fence at 3:42 PM.',
      'Time: 3:42 PM',
      `Open Roamwell:\nhttps://roamwell.test/?dogId=${dog.id}`,
      "We sent this e-mail because you hadn't opened this alert in the app.",
    ].join('\n\n'),
  });
});

test('e-mails a confirmed urgent alert that is unopened after 2 min, with its return', async () => {
  await confirmDelivery(owner, await createAlert(server, dog));
  await advanceTime(119_999);
  expect(sendMail).not.toHaveBeenCalled();
  await runTransaction(server.context, (transaction) =>
    markDogsReturned(transaction, [{ dogId: dog.id, returnedAt: transaction.now.toISOString() }]),
  );

  await advanceTime(1);
  await expect.poll(() => sendMail).toHaveBeenCalledOnce();
  expect(sendMail.mock.calls[0][0].text).toContain('Came back: ');
});

test('sends no e-mail for an opened alert, or for a confirmed one that is not urgent', async () => {
  await createAlert(server, dog);
  await owner.call(alertEndpoints.markAllAlertsRead);
  const { id } = await createAlert(server, dog);
  await owner.call(alertEndpoints.markAlertRead, { params: { id } });
  await confirmDelivery(owner, await createAlert(server, dog, LOW_BATTERY));

  await advanceTime(10 * MINUTE_MS);
  expect(sendMail).not.toHaveBeenCalled();
  expect(await listOutbox()).toEqual([]);
});

test('sends one push and one e-mail per alert with concurrent workers and a late confirmation', async () => {
  const alerts = await Promise.all(Array.from({ length: 25 }, () => createAlert(server, dog)));
  nowMs += 15_000;
  await Promise.all([0, 0, 0, 0].map(advanceTime));
  await expect.poll(listOutbox).toEqual([]);
  await confirmDelivery(owner, alerts[0]);
  await advanceTime(10 * MINUTE_MS);

  expect(sendPush).toHaveBeenCalledTimes(25);
  expect(sendMail).toHaveBeenCalledTimes(25);
});

test('retries a refused push with a doubling delay', async () => {
  sendPush.mockRejectedValue(new Error('Push refused'));
  await createAlert(server, dog);
  for (const delayMs of [1000, 2000, 4000]) {
    await expect.poll(() => getRetryDelayMs('push')).toBe(delayMs);
    if (delayMs === 4000) sendPush.mockResolvedValue(undefined);
    await advanceTime(delayMs);
  }
  await expect.poll(listOutbox).toMatchObject([{ channel: 'email' }]);
  expect(sendPush).toHaveBeenCalledTimes(4);
});

test('pushes while an e-mail hangs, and retries that e-mail after it fails', async () => {
  let rejectMail: (error: Error) => void;
  sendMail.mockImplementationOnce(() => new Promise((_resolve, reject) => (rejectMail = reject)));
  await createAlert(server, dog);
  nowMs += 15_000;
  await expect.poll(() => sendMail).toHaveBeenCalledOnce();

  const laterAlert = await createAlert(server, dog);
  await expect.poll(() => sendPush).toHaveBeenCalledWith(owner.user.id, laterAlert);

  rejectMail!(new Error('SMTP timeout'));
  await expect.poll(() => getRetryDelayMs('email')).toBe(1000);
  await advanceTime(1000);
  await expect.poll(() => sendMail).toHaveBeenCalledTimes(2);
});

test("takes over a crashed worker's push when its 30 s lease ends", async () => {
  await runTransaction(server.context, async (transaction) => {
    const { db, now } = transaction;
    const content = { ...buildZoneContent(), ts: now.toISOString() };
    await createAlerts(transaction, [{ dogId: dog.id, householdId: dog.householdId, content }]);
    const leaseEnd = new Date(nowMs + 30_000);
    await leaseNotifications(db, { channel: 'push', now, leaseEnd, limit: 1 });
  });
  await server.restart();
  await advanceTime(29_999);
  expect(sendPush).not.toHaveBeenCalled();

  nowMs += 1;
  await expect.poll(() => sendPush).toHaveBeenCalledOnce();
});

test('sends no e-mail to a member who was removed after the alert', async () => {
  const member = await createMember(server, owner);
  await createAlert(server, dog);
  await server.context.db.deleteFrom('memberships').where('userId', '=', member.user.id).execute();
  await advanceTime(15_000);

  await expect.poll(listOutbox).toEqual([]);
  expect(sendMail.mock.calls).toMatchObject([[{ to: owner.user.email }]]);
});
