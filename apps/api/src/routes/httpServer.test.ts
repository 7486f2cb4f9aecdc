import { accountEndpoints } from '@roamwell/contracts/accounts';
import { createApiClient } from '@roamwell/dev/apiClient';
import { createOwner } from '@roamwell/test/support/accounts';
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

test('answers 413 with the limit to an oversized body', async () => {
  const body = JSON.stringify({ email: 'x'.repeat(300_000) });
  expect(await postJson('/auth/login', body)).toEqual({
    status: 413,
    text: expect.stringContaining('256 KB'),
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
