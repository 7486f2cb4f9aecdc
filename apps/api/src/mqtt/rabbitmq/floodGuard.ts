import { setTimeout } from 'node:timers/promises';

import type { ConsumeMessage } from 'amqplib';

import type { ServiceContext } from '../../core/context';
import { getChargedBytes, TokenBucket } from '../uplinkRate';

/** Without a minimum, a collar could reconnect before the rest of its flood has been counted. */
const MIN_SUSPENSION_MS = 10_000;
const SUSPENSION_UPDATE_INTERVAL_MS = 1000;

/** Returns false for a message above its collar's rate limit. */
export type FloodGuard = (collarId: string, message: ConsumeMessage) => boolean;

/**
 * RabbitMQ cannot read one connection more slowly. So a collar above the rate limit is suspended
 * for as long as the embedded broker would have taken to read its excess.
 */
export function createFloodGuard(
  { clock, logger }: Pick<ServiceContext, 'clock' | 'logger'>,
  suspendCollar: (collarId: string, until: Date) => Promise<void>,
): FloodGuard {
  const bucketsByCollar = new Map<string, TokenBucket>();
  /** Has an entry while `saveSuspension` runs for that collar. */
  const suspensionEndsMs = new Map<string, number>();

  /** Each excess message extends the suspension, so the writes are coalesced. */
  async function saveSuspension(collarId: string): Promise<void> {
    let savedEndMs: number | undefined;
    while (savedEndMs !== suspensionEndsMs.get(collarId)) {
      savedEndMs = suspensionEndsMs.get(collarId)!;
      await suspendCollar(collarId, new Date(savedEndMs)).catch((error: unknown) =>
        logger.error({ err: error, collarId }, 'Suspending a collar failed'),
      );
      await setTimeout(SUSPENSION_UPDATE_INTERVAL_MS, undefined, { ref: false });
    }
    suspensionEndsMs.delete(collarId);
  }

  return (collarId, { content, fields, properties }) => {
    // It was charged on its first delivery, and a database outage causes many more.
    if (fields.redelivered) return true;
    const nowMs = clock.getNow().getTime();
    // A queue that grew while the replicas were down is delivered faster than it was sent.
    const timestampMs: unknown = properties.headers?.timestamp_in_ms;
    const arrivalMs = typeof timestampMs === 'number' ? timestampMs : nowMs;
    const bucket = bucketsByCollar.get(collarId) ?? new TokenBucket(collarId, logger);
    bucketsByCollar.set(collarId, bucket);
    const refillDelayMs = bucket.consumeBytes(getChargedBytes(content.length), arrivalMs);
    if (refillDelayMs === 0) return true;

    const isSaving = suspensionEndsMs.has(collarId);
    suspensionEndsMs.set(collarId, Math.max(arrivalMs + refillDelayMs, nowMs + MIN_SUSPENSION_MS));
    if (!isSaving) void saveSuspension(collarId);
    return false;
  };
}
