import { setTimeout } from 'node:timers/promises';

import type { ConsumeMessage } from 'amqplib';

import type { ServiceContext } from '../../core/context';
import { classifyFailure } from '../../db/failures';
import type { UplinkHandler } from '../transport';
import { getChargedBytes, MAX_PENDING_BYTES } from '../uplinkRate';
import type { AmqpSession } from './connection';

const RETRY_DELAY_MS = 1000;
const MAX_ATTEMPT_COUNT = 3;
/** Prefetch counts messages, not bytes. This keeps a backlog within the pipeline's queue limit. */
const MAX_IN_FLIGHT_BYTES = 8 * 1024 * 1024;

type Failure = { message: ConsumeMessage; error: unknown };

function takeMessages(backlog: ConsumeMessage[]): ConsumeMessage[] {
  let messageCount = 0;
  let chargedBytes = 0;
  while (messageCount < backlog.length && chargedBytes < MAX_PENDING_BYTES) {
    chargedBytes += getChargedBytes(backlog[messageCount++].content.length);
  }
  return backlog.splice(0, messageCount);
}

/**
 * Returns a function that queues a delivered uplink behind its collar's earlier ones, and
 * acknowledges it after its commit. A failure delays only the collar that it affects.
 */
export function createCollarBacklogs(
  context: ServiceContext,
  { channel, signal, resetConnection }: AmqpSession,
  handleUplink: UplinkHandler,
): (collarId: string, message: ConsumeMessage) => void {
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
      const messages = takeMessages(backlog);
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

  return (collarId, message) => {
    const backlog = backlogsByCollar.get(collarId) ?? [];
    backlog.push(message);
    if (backlogsByCollar.has(collarId)) return;
    backlogsByCollar.set(collarId, backlog);
    drainBacklog(collarId, backlog).catch(resetConnection);
  };
}
