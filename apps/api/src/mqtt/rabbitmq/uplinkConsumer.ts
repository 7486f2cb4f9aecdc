import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { ConsumeMessage } from 'amqplib';

import type { ServiceContext } from '../../core/context';
import { classifyFailure } from '../../db/failures';
import { checkDatabase } from '../../services/readiness';
import type { UplinkHandler } from '../transport';
import type { AmqpSession } from './connection';
import { declareTopology, UPLINK_QUEUES } from './topology';

const RETRY_DELAY_MS = 1000;
const MAX_ATTEMPT_COUNT = 3;
const MAX_CONSUMER_PRIORITY = 1_000_000;
/** Prefetch counts messages, not bytes. These two keep a backlog within the pipeline's queue limit. */
const MAX_IN_FLIGHT_BYTES = 8 * 1024 * 1024;
const MAX_IN_FLIGHT_MESSAGES_PER_COLLAR = 64;

type Failure = { message: ConsumeMessage; error: unknown };

/** Acknowledges each uplink after its commit. A failure delays only the collar that it affects. */
export async function consumeUplinks(
  context: ServiceContext,
  { channel, signal, resetConnection }: AmqpSession,
  handleUplink: UplinkHandler,
): Promise<void> {
  const backlogsByCollar = new Map<string, ConsumeMessage[]>();
  const capacityWaiters: (() => void)[] = [];
  let inFlightBytes = 0;

  /** Returns the failures, in order. After one message fails, `handleUplink` rejects the rest. */
  async function ingestMessages(collarId: string, messages: ConsumeMessage[]): Promise<Failure[]> {
    const byteCount = messages.reduce((sum, { content }) => sum + content.length, 0);
    inFlightBytes += byteCount;
    const results = await Promise.allSettled(
      messages.map(({ content }) => handleUplink(collarId, content)),
    );
    inFlightBytes -= byteCount;
    for (const resolveWaiter of capacityWaiters.splice(0)) resolveWaiter();
    if (signal.aborted) return [];
    return results.flatMap((result, index) => {
      const message = messages[index];
      if (result.status === 'rejected') return { message, error: result.reason as unknown };
      channel.ack(message);
      return [];
    });
  }

  async function drainBacklog(collarId: string, backlog: ConsumeMessage[]): Promise<void> {
    let attemptCount = 0;
    while (backlog.length > 0 && !signal.aborted) {
      if (inFlightBytes >= MAX_IN_FLIGHT_BYTES) {
        await new Promise<void>((resolve) => capacityWaiters.push(resolve));
        continue;
      }
      const messages = backlog.splice(0, MAX_IN_FLIGHT_MESSAGES_PER_COLLAR);
      const failures = await ingestMessages(collarId, messages);
      if (failures.length < messages.length) attemptCount = 0;
      if (failures.length === 0) continue;

      if (++attemptCount < MAX_ATTEMPT_COUNT) {
        await setTimeout(RETRY_DELAY_MS, undefined, { ref: false });
      } else if (classifyFailure(failures[0].error) === 'unavailable') {
        // Another replica may still reach the database.
        resetConnection();
      } else {
        const [{ message, error }] = failures.splice(0, 1);
        context.logger.error({ err: error, collarId }, 'Moved an uplink to the dead-letter queue');
        channel.reject(message, false);
        attemptCount = 0;
      }
      backlog.unshift(...failures.map(({ message }) => message));
    }
    backlogsByCollar.delete(collarId);
  }

  /** `message` is null when RabbitMQ cancels the consumer, as it does for a deleted queue. */
  function handleDelivery(message: ConsumeMessage | null): void {
    if (!message) return resetConnection();
    const collarId = message.fields.routingKey.split('.')[1];
    const backlog = backlogsByCollar.get(collarId) ?? [];
    backlog.push(message);
    if (backlogsByCollar.has(collarId)) return;
    backlogsByCollar.set(collarId, backlog);
    drainBacklog(collarId, backlog).catch(resetConnection);
  }

  // A replica without a database must not become the active consumer.
  await checkDatabase(context);
  await declareTopology(channel);
  await channel.prefetch(context.settings.ingestBatchSize);
  for (const queue of UPLINK_QUEUES) {
    // The highest priority is the active consumer, so random ones spread the queues over replicas.
    await channel.consume(queue, handleDelivery, { priority: randomInt(MAX_CONSUMER_PRIORITY) });
  }
}
