import { unescape } from 'node:querystring';

import { splitUrlList } from '../../core/settings';
import { createFailover } from './failover';
import { getVirtualHost } from './topology';

const REQUEST_TIMEOUT_MS = 5000;

export type ManagementApi = {
  /** Closes that user's or collar's connections on every node. */
  closeConnections: (username: string) => Promise<void>;
  setPolicy: (policy: { name: string }) => Promise<void>;
};

function getDefaultManagementUrl(amqpUrl: string): string {
  const { protocol, hostname } = new URL(amqpUrl);
  return protocol === 'amqps:' ? `https://${hostname}:15671` : `http://${hostname}:15672`;
}

/** Uses the credentials and the virtual host of the first of `amqpUrls`. */
export function createManagementApi(amqpUrls: string[], managementUrlList?: string): ManagementApi {
  const { username, password } = new URL(amqpUrls[0]);
  // Like amqplib, `unescape` keeps a `%` that starts no escape sequence.
  const credentials = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  const virtualHost = encodeURIComponent(getVirtualHost(amqpUrls[0]));
  const callAnyNode = createFailover(
    managementUrlList ? splitUrlList(managementUrlList) : amqpUrls.map(getDefaultManagementUrl),
  );

  function sendRequest(method: string, path: string, body?: object): Promise<void> {
    return callAnyNode(async (baseUrl) => {
      // `fetch` refuses a URL with credentials, and quotes them in its error.
      const { origin, pathname } = new URL(baseUrl);
      const response = await fetch(`${origin}${pathname.replace(/\/+$/, '')}/api/${path}`, {
        method,
        headers: { authorization: `Basic ${credentials}`, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    });
  }

  return {
    closeConnections: (name) => sendRequest('DELETE', `connections/username/${name}`),
    setPolicy: ({ name, ...policy }) =>
      sendRequest('PUT', `policies/${virtualHost}/${name}`, policy),
  };
}
