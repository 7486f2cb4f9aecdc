import { accountEndpoints } from '@roamwell/contracts/accounts';
import { createApiClient } from '@roamwell/dev/apiClient';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
const anonymous = createApiClient(server.baseUrl);
afterAll(() => server.close());

const validSignUp = {
  email: 'new@roamwell.test',
  password: 'long enough',
  displayName: 'New',
  timeZone: 'UTC',
};

test('signs in with an e-mail address in any case and a password in either Unicode form', async () => {
  const owner = await createOwner(server, {
    email: 'Case@Roamwell.test',
    password: 'caf\u00e9 au lait',
  });
  const session = await anonymous.call(accountEndpoints.signIn, {
    body: { email: ' CASE@roamwell.TEST\u00a0', password: 'cafe\u0301 au lait' },
  });
  expect(session.user).toEqual(owner.user);
});

test('gives the same refusal for a wrong password and an unknown address', async () => {
  const owner = await createOwner(server);
  const wrongPassword = await anonymous.send(accountEndpoints.signIn, {
    body: { email: owner.user.email, password: 'incorrect' },
  });
  const unknownAddress = await anonymous.send(accountEndpoints.signIn, {
    body: { email: 'unknown@roamwell.test', password: 'incorrect' },
  });
  expect(wrongPassword.status).toBe(401);
  expect(unknownAddress).toEqual(wrongPassword);
});

test('refuses a second account for one address', async () => {
  const owner = await createOwner(server);
  const response = await anonymous.send(accountEndpoints.signUp, {
    body: { ...validSignUp, email: owner.user.email.toUpperCase() },
  });
  expect(response).toMatchObject({ status: 409, body: { field: 'email' } });
});

test.each([
  ['email', 'no-at-sign'],
  ['password', 'short'],
  ['displayName', ' \u0000 '],
  ['timeZone', 'Mars/Olympus'],
  ['units', 'furlongs'],
])('names the invalid sign-up field %s', async (field, value) => {
  const response = await anonymous.send(accountEndpoints.signUp, {
    body: { ...validSignUp, [field]: value },
  });
  expect(response).toMatchObject({ status: 422, body: { code: 'invalidInput', field } });
});

test('stores neither the password nor the token', async () => {
  const owner = await createOwner(server);
  const row = await server.context.db
    .selectFrom('users')
    .innerJoin('sessions', 'userId', 'users.id')
    .select(['passwordHash', 'tokenHash'])
    .where('users.id', '=', owner.user.id)
    .executeTakeFirstOrThrow();
  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  expect([row.tokenHash.toString(), row.tokenHash.toString('base64url')]).not.toContain(
    owner.token,
  );
});

test('revokes only the token that signs out', async () => {
  const owner = await createOwner(server);
  const { token } = await anonymous.call(accountEndpoints.signIn, {
    body: { email: owner.user.email, password: owner.password },
  });
  expect((await owner.send(accountEndpoints.signOut)).status).toBe(204);
  expect((await owner.send(accountEndpoints.getAccount)).status).toBe(401);
  expect(
    (await createApiClient(server.baseUrl, token).send(accountEndpoints.getAccount)).status,
  ).toBe(200);
});

test("lists the newest household first, with the caller's role", async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const { households } = await member.call(accountEndpoints.getAccount);
  expect(households).toMatchObject([
    {
      id: owner.householdId,
      role: 'member',
      memberIds: [member.user.id],
      people: [{ displayName: 'Test Owner' }, { displayName: 'Test Member' }],
    },
    { ownerId: member.user.id, role: 'owner', memberIds: [] },
  ]);
});

test('changes only the user fields that are sent', async () => {
  const owner = await createOwner(server);
  await owner.call(accountEndpoints.updateUser, { body: { units: 'imperial' } });
  expect(await owner.call(accountEndpoints.updateUser, { body: {} })).toEqual({
    ...owner.user,
    units: 'imperial',
  });
});
