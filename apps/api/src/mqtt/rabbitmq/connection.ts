import { setTimeout } from 'node:timers/promises';

import { type Channel, connect } from 'amqplib';
import type { Logger } from 'pino';

import { StartupError } from '../../core/startupError';
import { createFailover } from './failover';

const CONNECTION_TIMEOUT_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 100;
const MAX_RECONNECT_DELAY_MS = 5000;
const MAX_NOT_FOUND_RETRY_COUNT = 50;

/** The state of one TCP connection. A reconnection creates a new session. */
export type AmqpSession = {
  channel: Channel;
  /** Aborts as soon as `channel` is unusable. */
  signal: AbortSignal;
  /** Ends the session, which returns its unacknowledged messages to their queues. */
  resetConnection: () => void;
};
type SessionStarter = (session: AmqpSession) => Promise<void>;

export type AmqpConnection = {
  /** Undefined while reconnecting, and while a memory or disk alarm blocks publishers. */
  getChannel: () => Channel | undefined;
  close: () => Promise<void>;
};
/** `closed` resolves to the error that ended the session, if there was one. */
type OpenSession = Pick<AmqpConnection, 'getChannel'> & { closed: Promise<unknown> };

async function openSession(
  url: string,
  closeSignal: AbortSignal,
  startSession?: SessionStarter,
): Promise<OpenSession> {
  closeSignal.throwIfAborted();
  const model = await connect(url, { noDelay: true, timeout: CONNECTION_TIMEOUT_MS });
  const controller = new AbortController();
  const { signal } = controller;
  let isBlocked = false;
  let failure: unknown;

  function resetConnection(): void {
    if (signal.aborted) return;
    controller.abort();
    // Deferred, since a closing connection closes its channels first. It then rejects.
    setImmediate(() => void model.close().catch(() => undefined));
  }

  const closed = new Promise((resolve) =>
    model.once('close', (error) => resolve(failure ?? error)),
  );
  model.on('error', (error) => (failure ??= error));
  model.on('blocked', () => (isBlocked = true));
  model.on('unblocked', () => (isBlocked = false));
  closeSignal.addEventListener('abort', resetConnection, { signal });
  try {
    closeSignal.throwIfAborted();
    const channel = await model.createChannel();
    channel.on('error', (error) => (failure ??= error));
    channel.on('close', resetConnection);
    await startSession?.({ channel, signal, resetConnection });
    return { closed, getChannel: () => (isBlocked || signal.aborted ? undefined : channel) };
  } catch (error) {
    resetConnection();
    throw error;
  }
}

/** Opens a connection with one channel to any of `urls`, and reopens it whenever either closes. */
export async function openAmqpConnection(
  urls: string[],
  logger: Logger,
  startSession?: SessionStarter,
): Promise<AmqpConnection> {
  const controller = new AbortController();
  const { signal } = controller;
  const callAnyNode = createFailover(urls);

  function connectAnyNode(): Promise<OpenSession> {
    return callAnyNode((url) => openSession(url, signal, startSession));
  }

  /** Declaring a queue that another replica is still creating fails with NOT_FOUND. */
  async function openFirstSession(): Promise<OpenSession> {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await connectAnyNode();
      } catch (error) {
        const isNotFound = (error as Error).message.includes('NOT_FOUND');
        if (!isNotFound || retryCount === MAX_NOT_FOUND_RETRY_COUNT) throw error;
        await setTimeout(MIN_RECONNECT_DELAY_MS);
      }
    }
  }

  let session = await openFirstSession().catch(({ message }: Error) => {
    throw new StartupError(
      `Cannot connect to RabbitMQ (${message}): start it with the files in infra/rabbitmq, or correct RABBITMQ_URL.`,
    );
  });

  async function reopenSession(): Promise<void> {
    for (let delayMs = MIN_RECONNECT_DELAY_MS; !signal.aborted; delayMs *= 2) {
      try {
        await setTimeout(Math.min(delayMs, MAX_RECONNECT_DELAY_MS), undefined, { signal });
        session = await connectAnyNode();
        return;
      } catch (error) {
        if (!signal.aborted) logger.warn(error, 'RabbitMQ reconnection failed');
      }
    }
  }

  async function maintainSession(): Promise<void> {
    for (let error = await session.closed; !signal.aborted; error = await session.closed) {
      logger.error({ err: error }, 'RabbitMQ connection closed');
      await reopenSession();
    }
  }

  const stopped = maintainSession();
  return {
    getChannel: () => session.getChannel(),
    close() {
      controller.abort();
      return stopped;
    },
  };
}
