import { accountEndpoints } from '@roamwell/contracts/accounts';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { createApiClient } from '@roamwell/dev/apiClient';
import { createOwner } from '@roamwell/test/support/accounts';
import { createDog } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

async function postJson(path, body, headers = {}) {
  const response = await fetch(server.baseUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, text: await response.text() };
}

test('answers 400 to malformed JSON', async () => {
  expect(await postJson('/auth/login', '{"email":')).toEqual({
    status: 400,
    text: expect.stringContaining('JSON'),
  });
});

test('accepts a JSON content type on a call without a body', async () => {
  const { token } = await createOwner(server);
  const response = await postJson('/auth/logout', undefined, { authorization: `Bearer ${token}` });
  expect(response.status).toBe(204);
});

test('names the field in a message that the schema does not word', async () => {
  const owner = await createOwner(server);
  const { body } = await owner.send(accountEndpoints.updateUser, { body: { units: 'furlongs' } });
  expect(body.message).toMatch(/^units: .*metric/);
});

test.each([
  ['weightKg', { weightKg: '12.5' }],
  ['fenceFeedback.intensity', { fenceFeedback: { kind: 'vibrate', intensity: '3' } }],
])('names the cause when %s is sent as text', async (path, body) => {
  const owner = await createOwner(server);
  const response = await owner.send(dogEndpoints.updateDog, {
    params: await createDog(owner),
    body,
  });
  expect(response).toMatchObject({
    status: 422,
    body: { message: `Send ${path} as a number, not as text` },
  });
});

test('generates OpenAPI from the contracts', async () => {
  const document = await (await fetch(`${server.baseUrl}/openapi.json`)).json();
  const { schema } = document.paths['/auth/signup'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['email', 'password', 'displayName', 'timeZone']);
});

test('limits sign-in per address and other calls per user', async () => {
  const limitedServer = await startTestServer({ addressRateLimit: 2, userRateLimit: 3 });
  onTestFinished(() => limitedServer.close());
  const [firstOwner, secondOwner] = [
    await createOwner(limitedServer),
    await createOwner(limitedServer),
  ];
  const anonymous = createApiClient(limitedServer.baseUrl);
  const body = { email: firstOwner.user.email, password: 'incorrect' };

  const signInStatuses = [];
  const accountStatuses = [];
  for (let attempt = 0; attempt < 3; attempt++) {
    signInStatuses.push((await anonymous.send(accountEndpoints.signIn, { body })).status);
    accountStatuses.push((await firstOwner.send(accountEndpoints.getAccount)).status);
  }

  expect(signInStatuses).toEqual([401, 401, 429]);
  expect(accountStatuses).toEqual([200, 200, 429]);
  expect((await secondOwner.send(accountEndpoints.getAccount)).status).toBe(200);
});
