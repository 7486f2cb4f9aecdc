import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createOwner } from '../support/accounts';
import { startTestServer } from '../support/testServer';
import { createTrackedDog } from '../support/trackedDog';
import { loadOperations } from './support/operations';

const KB = 1024;
const MB = 1024 * KB;
const DEFAULT_LIMIT = [256 * KB, '256 KB'];
const LIMITS_BY_ROUTE = {
  'POST /fences': [16 * MB, '16 MB'],
  'PUT /fences/:id': [16 * MB, '16 MB'],
  'PUT /dogs/:id/photo': [10 * MB, '10 MB'],
};
const FILE_PART_HEADER =
  '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n';

const server = await startTestServer();
afterAll(() => server.close());
const operations = await loadOperations(server);
const { owner, dog, collar } = await createTrackedDog(server);

/** The request never ends, so a response proves that the server did not wait for its body. */
async function sendUnfinishedRequest({ baseUrl }, { token }, route, { headers, content } = {}) {
  const [method, path] = route.split(' ');
  const [contentType] = Object.keys(operations.get(route).requestBody.content);
  const request = createRequest(baseUrl + path.replace(/:\w+/g, dog.id), {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': `${contentType}; boundary=x`,
      ...headers,
    },
  });
  request.flushHeaders();
  if (content) request.write(content);
  const [response] = await once(request, 'response');
  request.on('error', () => undefined);
  const { message } = await json(response);
  request.destroy();
  return { status: response.statusCode, message };
}

test.for([...operations.keys()].filter((route) => operations.get(route).requestBody))(
  '%s refuses an oversized body before its end, with or without a declared length',
  async (route) => {
    const [limitBytes, limitText] = LIMITS_BY_ROUTE[route] ?? DEFAULT_LIMIT;
    const isMultipart = route.endsWith('/photo');
    const headers = { 'content-length': limitBytes + (isMultipart ? MB : 1) };
    const content = (isMultipart ? FILE_PART_HEADER : '') + 'a'.repeat(limitBytes + 1);
    for (const options of [{ headers }, { headers: { 'transfer-encoding': 'chunked' }, content }]) {
      expect(await sendUnfinishedRequest(server, owner, route, options)).toEqual({
        status: 413,
        message: expect.stringContaining(limitText),
      });
    }
  },
);

test('an oversized MQTT packet closes the connection at its header', async () => {
  // A QoS 1 PUBLISH that declares 2 MB.
  collar.client.stream.write(Buffer.from([0x32, 0xff, 0xff, 0x7f]));
  await expect.poll(() => collar.client.connected).toBe(false);
});

test('a request past a rate limit is refused before its body', async () => {
  const limitedServer = await startTestServer({ addressRateLimit: 1, userRateLimit: 4 });
  onTestFinished(limitedServer.close);
  const account = await createOwner(limitedServer);
  // Creating the account was the user's first request, and the claims are the next two.
  const routes = ['/auth/signup', '/auth/login', '/auth/magic', '/collars/claim', '/fences'];
  for (const path of routes) {
    await account.send({ method: 'POST', path }, { body: {} });
    const { status } = await sendUnfinishedRequest(limitedServer, account, `POST ${path}`);
    expect(status, path).toBe(429);
  }
});
