import { randomUUID } from 'node:crypto';

import { accountEndpoints } from '@roamwell/contracts/accounts';
import { inviteEndpoints } from '@roamwell/contracts/invites';
import { createApiClient } from '@roamwell/dev/apiClient';
import { MINUTE_MS } from '@roamwell/domain/time';
import {
  createInvite,
  createMember,
  createOwner,
  requestMagicToken,
} from '@roamwell/test/support/accounts';
import { findTablesContaining } from '@roamwell/test/support/catalog';
import { connectApp } from '@roamwell/test/support/mqttClients';
import { createPairedDog } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, expect, test, vi } from 'vitest';

const server = await startTestServer();
server.clock.stopTime();
const anonymous = createApiClient(server.baseUrl);
afterAll(() => server.close());

const requestLink = (email) =>
  anonymous.send(accountEndpoints.requestMagicLink, { body: { email } });
const redeemToken = (token, options = {}) =>
  anonymous.send(accountEndpoints.redeemMagicLink, { body: { token, ...options } });
const getSignInStatus = async ({ email }, password) =>
  (await anonymous.send(accountEndpoints.signIn, { body: { email, password } })).status;
const getSessionStatus = async (account) =>
  (await account.send(accountEndpoints.getAccount)).status;
const setPassword = (account, body) => account.send(accountEndpoints.setPassword, { body });

async function signInByLink({ email }) {
  const { body } = await redeemToken(await requestMagicToken(server, email));
  return { ...body, ...createApiClient(server.baseUrl, body.token) };
}

test('stores a link hashed, ignores GET and HEAD, and redeems it once', async () => {
  const { user } = await createOwner(server);
  const token = await requestMagicToken(server, user.email);
  expect(await findTablesContaining(server, [token, Buffer.from(token).toString('hex')])).toEqual(
    [],
  );
  for (const method of ['GET', 'HEAD']) {
    await fetch(`${server.baseUrl}/magic-link?token=${token}`, { method });
    await fetch(`${server.baseUrl}/auth/magic/redeem?token=${token}`, { method });
  }
  const responses = await Promise.all([token, token, token].map((value) => redeemToken(value)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
});

test('accepts a link for 15 min, and ends the other links of its address', async () => {
  const { user } = await createOwner(server);
  const expiredToken = await requestMagicToken(server, user.email);
  server.clock.advanceTime(MINUTE_MS);
  const [token, unusedToken] = [
    await requestMagicToken(server, user.email),
    await requestMagicToken(server, user.email),
  ];
  server.clock.advanceTime(14 * MINUTE_MS);
  expect((await redeemToken(expiredToken)).status).toBe(410);
  expect((await redeemToken(token)).body.user.id).toBe(user.id);
  expect((await redeemToken(unusedToken)).status).toBe(410);
});

test('replies alike for every address while SMTP is down, and sends once it is back', async () => {
  const { user } = await createOwner(server);
  const sendMail = vi
    .spyOn(server.context.mailer, 'sendMail')
    .mockRejectedValue(new Error('SMTP is down'));
  const response = await requestLink(` ${user.email.toUpperCase()} `);
  expect(response).toEqual({ status: 202, body: undefined });
  expect(await requestLink('unknown@roamwell.test')).toEqual(response);
  await expect.poll(() => sendMail).toHaveBeenCalledTimes(2);
  sendMail.mockRestore();

  // The shutdown waits until both retries are scheduled.
  await server.restart(() => server.clock.advanceTime(10_000));
  const findMail = () => server.sentMail.find(({ to }) => to === user.email);
  await expect.poll(findMail).toBeDefined();
  expect((await redeemToken(/#token=(\S+)/.exec(findMail().text)[1])).status).toBe(200);
});

test('sends one address at most 10 open links', async () => {
  const email = `${randomUUID()}@roamwell.test`;
  for (let index = 0; index < 12; index++) expect((await requestLink(email)).status).toBe(202);
  const links = server.context.db.selectFrom('magicLinks').select('id').where('email', '=', email);
  expect(await links.execute()).toHaveLength(10);
});

test('creates the account of an unknown address when its link is used', async () => {
  const token = await requestMagicToken(server, 'new.owner@roamwell.test');
  const { body } = await redeemToken(token, { timeZone: 'Asia/Tokyo', units: 'imperial' });
  expect(body.revokedAccess).toBeNull();
  expect(
    await createApiClient(server.baseUrl, body.token).call(accountEndpoints.getAccount),
  ).toMatchObject({
    user: { displayName: 'new.owner', units: 'imperial', hasPassword: false },
    households: [{ role: 'owner', timeZone: 'Asia/Tokyo' }],
    requiresCurrentPassword: false,
  });
});

test('leaves no access to someone who registered the address first, and lists what it revoked', async () => {
  const registrant = await createOwner(server);
  const member = await createMember(server, registrant);
  const invite = await createInvite(registrant);
  const connection = await connectApp(server, registrant);

  const addressOwner = await signInByLink(registrant.user);

  expect(addressOwner.revokedAccess).toEqual({
    memberNames: [member.user.displayName],
    inviteEmails: [invite.email],
  });
  await connection.closed;
  expect(await getSessionStatus(registrant)).toBe(401);
  expect(await getSignInStatus(registrant.user, registrant.password)).toBe(401);
  expect(
    (await (await createOwner(server)).send(inviteEndpoints.acceptInvite, { body: invite })).status,
  ).toBe(404);
  expect(await addressOwner.call(accountEndpoints.getAccount)).toMatchObject({
    user: { hasPassword: false },
    households: [{ memberIds: [] }],
  });
});

test('keeps the members of a household with a paired collar', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await createPairedDog(server, owner);
  const session = await signInByLink(owner.user);
  const { households } = await session.call(accountEndpoints.getAccount);
  expect(households[0].memberIds).toEqual([member.user.id]);
  expect(session.revokedAccess.memberNames).toEqual([]);
});

test('keeps the password and sessions on a later link, which waives the current password for 15 min', async () => {
  const { user } = await createOwner(server);
  const firstSession = await signInByLink(user);
  expect((await setPassword(firstSession, { newPassword: 'first password' })).status).toBe(204);

  const secondSession = await signInByLink(user);
  expect(secondSession.revokedAccess).toBeNull();
  expect(await getSessionStatus(firstSession)).toBe(200);
  expect(await getSignInStatus(user, 'first password')).toBe(200);
  expect((await setPassword(secondSession, { newPassword: 'second password' })).status).toBe(204);

  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await setPassword(secondSession, { newPassword: 'third password' })).status).toBe(422);
  expect(await getSignInStatus(user, 'second password')).toBe(200);
});

test('changes a password given the current one, and ends other sessions and open links', async () => {
  const owner = await createOwner(server);
  const { user, password } = owner;
  const otherSession = await anonymous.call(accountEndpoints.signIn, {
    body: { email: user.email, password },
  });
  const connection = await connectApp(server, otherSession);
  const token = await requestMagicToken(server, user.email);
  const newPassword = 'a new password';

  expect(await setPassword(owner, { currentPassword: 'incorrect', newPassword })).toMatchObject({
    status: 422,
    body: { field: 'currentPassword' },
  });
  expect(
    await setPassword(owner, { currentPassword: password, newPassword: 'short' }),
  ).toMatchObject({ status: 422, body: { field: 'newPassword' } });
  expect((await setPassword(owner, { currentPassword: password, newPassword })).status).toBe(204);

  await connection.closed;
  expect(await getSessionStatus(createApiClient(server.baseUrl, otherSession.token))).toBe(401);
  expect((await redeemToken(token)).status).toBe(410);
  expect(await getSessionStatus(owner)).toBe(200);
  expect(await getSignInStatus(user, password)).toBe(401);
  expect(await getSignInStatus(user, newPassword)).toBe(200);
});
