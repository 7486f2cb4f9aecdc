import { type Channel, type ChannelModel, connect } from 'amqplib';
import type { Logger } from 'pino';

import { StartupError } from '../../core/startupError';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 5000;

/** The state of one TCP connection. A reconnection creates a new session. */
export type AmqpSession = {
  channel: Channel;
  /** Aborts as soon as `channel` is unusable. */
  signal: AbortSignal;
  /** Ends the session, which returns its unacknowledged messages to their queues. */
  resetConnection: () => void;
};

export type AmqpConnection = {
  /** Undefined while reconnecting, and while a memory or disk alarm blocks publishers. */
  getChannel: () => Channel | undefined;
  close: () => Promise<void>;
};

/** Opens a connection with one channel, and reopens it whenever either closes. */
export async function openAmqpConnection(
  url: string,
  logger: Logger,
  startSession?: (session: AmqpSession) => Promise<void>,
): Promise<AmqpConnection> {
  let current: { channel: Channel; controller: AbortController } | undefined;
  let isBlocked = false;

  async function openSession(model: ChannelModel): Promise<void> {
    const controller = new AbortController();
    const channel = await model.createChannel();
    function resetConnection(): void {
      if (controller.signal.aborted) return;
      controller.abort();
      // Deferred, since a closing connection closes its channels first. It then rejects.
      setImmediate(() => void model.close().catch(() => undefined));
    }
    channel.on('error', (error) => logger.error(error, 'RabbitMQ closed a channel'));
    channel.on('close', resetConnection);
    await startSession?.({ channel, signal: controller.signal, resetConnection });
    current = { channel, controller };
    isBlocked = false;
  }

  const connection = await connect(url, {
    noDelay: true,
    timeout: CONNECTION_TIMEOUT_MS,
    recovery: { setup: openSession, initialMaxRetries: 0, maxDelay: MAX_RECONNECT_DELAY_MS },
  }).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to RabbitMQ (${message || code}): start it with the files in infra/rabbitmq, or correct RABBITMQ_URL.`,
    );
  });
  // Every error is followed by a disconnect event with the same error.
  connection.on('error', () => undefined);
  connection.on('disconnect', (error) => logger.error(error, 'RabbitMQ connection closed'));
  connection.on('connect-failed', (error) => logger.warn(error, 'RabbitMQ reconnection failed'));
  connection.on('blocked', () => (isBlocked = true));
  connection.on('unblocked', () => (isBlocked = false));

  return {
    getChannel: () =>
      isBlocked || current?.controller.signal.aborted ? undefined : current?.channel,
    close() {
      current?.controller.abort();
      return connection.close();
    },
  };
}
