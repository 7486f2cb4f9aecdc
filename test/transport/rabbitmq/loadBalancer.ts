import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Forwards each POST to the first of `upstreamPorts` that answers it without a server error. */
export async function startLoadBalancer(upstreamPorts: number[]) {
  const requestCounts = new Map<string | null, number>();
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const username = new URLSearchParams(body).get('username');
    requestCounts.set(username, (requestCounts.get(username) ?? 0) + 1);
    const headers = { 'content-type': String(request.headers['content-type']) };
    for (const port of upstreamPorts) {
      const url = `http://127.0.0.1:${port}${request.url}`;
      const reply = await fetch(url, { method: 'POST', headers, body })
        .then((upstream) => (upstream.ok ? upstream.text() : undefined))
        .catch(() => undefined);
      if (reply) return response.end(reply);
    }
    response.writeHead(502).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    countRequests: (username: string) => requestCounts.get(username),
    close: () => once(server.close(), 'close'),
  };
}
