import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { ClientSelector, ServiceContext } from '../../core/context';
import { StartupError } from '../../core/startupError';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 1000;
/** Longer than RabbitMQ takes from an authentication reply to listing the connection. */
const CONNECTION_TRACKING_DELAY_MS = 5000;

export type ConnectionRevoker = {
  revokeClients: (selector: ClientSelector) => void;
  /** Makes a last attempt for each pending revocation. */
  close: () => Promise<void>;
};

/** Closes connections through RabbitMQ's management API, which selects them by user only. */
export async function createConnectionRevoker(
  { settings, logger }: ServiceContext,
  rabbitmqUrl: string,
): Promise<ConnectionRevoker> {
  const { protocol, hostname, username, password } = new URL(rabbitmqUrl);
  const managementUrl =
    settings.rabbitmqManagementUrl ??
    (protocol === 'amqps:' ? `https://${hostname}:15671` : `http://${hostname}:15672`);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const pendingRevocations = new Set<Promise<void>>();
  const controller = new AbortController();
  const { signal } = controller;
  setMaxListeners(0, signal);

  async function closeUserConnections(userId: string): Promise<void> {
    const response = await fetch(`${managementUrl}/api/connections/username/${userId}`, {
      method: 'DELETE',
      headers: { authorization: `Basic ${credentials}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  }

  function waitUnlessClosed(delayMs: number): Promise<void> {
    return setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
  }

  async function closeWithRetries(userId: string): Promise<void> {
    for (;;) {
      try {
        return await closeUserConnections(userId);
      } catch (error) {
        logger.error({ err: error, userId }, 'Closing revoked connections failed');
        if (signal.aborted) return;
        await waitUnlessClosed(RETRY_DELAY_MS);
      }
    }
  }

  function trackRevocation(revocation: Promise<void>): void {
    pendingRevocations.add(revocation);
    void revocation.then(() => pendingRevocations.delete(revocation));
  }

  // No client has this username. The call verifies the address and the credentials.
  await closeUserConnections('roamwell-startup-check').catch(({ message }: Error) => {
    throw new StartupError(
      `Cannot use RabbitMQ's management API (${message}): correct RABBITMQ_MANAGEMENT_URL, and give the user in RABBITMQ_URL the administrator tag.`,
    );
  });

  return {
    revokeClients(selector) {
      const userIds = 'userIds' in selector ? selector.userIds : [selector.userId];
      for (const userId of userIds) trackRevocation(closeWithRetries(userId));
      // A connection authenticated just before the token's deletion may not be listed yet. Other
      // revocations need no second pass, because that connection's subscriptions are denied.
      if ('sessionId' in selector) {
        const delay = waitUnlessClosed(CONNECTION_TRACKING_DELAY_MS);
        trackRevocation(delay.then(() => closeWithRetries(selector.userId)));
      }
    },
    async close() {
      controller.abort();
      await Promise.all(pendingRevocations);
    },
  };
}
