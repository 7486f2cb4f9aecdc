import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { createManagementApi } from './managementApi';

async function startNode(statusCode = 204) {
  const requests = [];
  const server = createServer(({ url, headers }, response) => {
    requests.push({ url, credentials: atob(headers.authorization.replace('Basic ', '')) });
    response.writeHead(statusCode).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { host: `127.0.0.1:${server.address().port}`, requests };
}

test.each(['50%25off', '50%off'])('decodes the password %s as amqplib does', async (password) => {
  const { host, requests } = await startNode();
  await createManagementApi(
    [`amqp://roamwell:${password}@${host}`],
    `http://${host}`,
  ).closeConnections('ann');
  expect(requests).toMatchObject([{ credentials: 'roamwell:50%off' }]);
});

test('keeps the path of a management URL, and ignores its credentials', async () => {
  const { host, requests } = await startNode();
  await createManagementApi(
    [`amqp://roamwell:one@${host}`],
    `http://other:two@${host}/rabbitmq/`,
  ).closeConnections('ann');
  expect(requests).toEqual([
    { url: '/rabbitmq/api/connections/username/ann', credentials: 'roamwell:one' },
  ]);
});

test('names each distinct cause when every node fails', async () => {
  const nodes = await Promise.all([401, 503, 503].map((statusCode) => startNode(statusCode)));
  const managementUrls = nodes.map(({ host }) => `http://${host}`);
  const api = createManagementApi([`amqp://roamwell:one@${nodes[0].host}`], managementUrls.join());
  await expect(api.closeConnections('ann')).rejects.toThrow(/^HTTP status 401; HTTP status 503$/);
});
