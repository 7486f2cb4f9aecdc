import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy to the host and port of `targetUrl`. `url` is `targetUrl` through the proxy. */
export async function startTcpProxy(targetUrl, defaultPort?) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort), noDelay: true };
  const links = new Set();
  let mode = 'forwarding';
  let trigger;

  /** A stalled link stays stalled: it forwards neither data nor a close, as after a route loss. */
  function applyMode(link) {
    if (mode === 'stalled') link.isStalled = true;
    if (mode !== 'cut') return;
    link.client.destroy();
    link.upstream.end();
  }

  function setMode(nextMode) {
    mode = nextMode;
    links.forEach(applyMode);
  }

  function inspectRequest(link, chunk) {
    if (!trigger) return;
    link.requestText += chunk.toString('latin1');
    if (!trigger.pattern.test(link.requestText)) return;
    setMode(trigger.mode);
    trigger.resolve();
    trigger = undefined;
  }

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    const link = { client, upstream: connect(target), isStalled: false, requestText: '' };
    links.add(link);
    for (const [source, destination] of [
      [client, link.upstream],
      [link.upstream, client],
    ]) {
      source.on('data', (chunk) => link.isStalled || destination.write(chunk));
      source.on('end', () => link.isStalled || destination.end());
      source.on('error', () => link.isStalled || destination.destroy());
    }
    client.on('data', (chunk) => inspectRequest(link, chunk));
    applyMode(link);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    /** `nextMode` is `forwarding`, `cut` or `stalled`. */
    setMode,
    /** Changes the mode right after one client has sent bytes that match `pattern`. */
    setModeAfter(pattern, nextMode) {
      for (const link of links) link.requestText = '';
      return new Promise((resolve) => (trigger = { pattern, mode: nextMode, resolve }));
    },
    async close() {
      for (const { client, upstream } of links)
        [client, upstream].forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
