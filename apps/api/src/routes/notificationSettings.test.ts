import { accountEndpoints } from '@roamwell/contracts/accounts';
import { alertEndpoints } from '@roamwell/contracts/alerts';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { createAlert, LOW_BATTERY } from '@roamwell/test/support/alerts';
import { createDog } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
server.clock.stopTime();
afterAll(() => server.close());

const muteAlerts = (account, mutedAlertKinds) =>
  account.call(accountEndpoints.updateUser, { body: { mutedAlertKinds } });

/** Waits for an empty outbox, then counts what reached `account`. */
async function countDeliveries({ user, call }) {
  const outbox = server.context.db.selectFrom('notifications').select('id');
  await expect.poll(() => outbox.execute()).toEqual([]);
  return {
    pushCount: server.sentPushes.filter(({ userId }) => userId === user.id).length,
    mailCount: server.sentMail.filter(({ to }) => to === user.email).length,
    listedCount: (await call(alertEndpoints.listAlerts)).items.length,
  };
}

test('mutes push and e-mail for one user and kind, and keeps the list complete', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const dog = await createDog(owner);
  await muteAlerts(member, ['lowBattery']);
  await createAlert(server, dog, LOW_BATTERY);
  await createAlert(server, dog);
  server.clock.advanceTime(15_000);
  expect(await countDeliveries(member)).toEqual({ pushCount: 1, mailCount: 1, listedCount: 2 });
  expect(await countDeliveries(owner)).toEqual({ pushCount: 2, mailCount: 2, listedCount: 2 });
});

test('mutes an e-mail that is already pending', async () => {
  const owner = await createOwner(server);
  await createAlert(server, await createDog(owner));
  await muteAlerts(owner, ['fenceExit']);
  server.clock.advanceTime(15_000);
  expect(await countDeliveries(owner)).toMatchObject({ mailCount: 0 });
});

test('sends a test alert by push and e-mail to its sender alone, with no dog', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const params = await member.call(alertEndpoints.sendTestAlert);
  await member.call(alertEndpoints.confirmAlertDelivery, { params });
  expect(await countDeliveries(member)).toEqual({ pushCount: 1, mailCount: 1, listedCount: 1 });
  expect(await countDeliveries(owner)).toEqual({ pushCount: 0, mailCount: 0, listedCount: 0 });
  expect((await owner.send(alertEndpoints.markAlertRead, { params })).status).toBe(404);

  await member.call(alertEndpoints.sendTestAlert);
  expect(await countDeliveries(member)).toEqual({ pushCount: 2, mailCount: 2, listedCount: 1 });
});
