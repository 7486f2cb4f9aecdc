import type { ServiceContext } from '../core/context';
import type { PausableConnection } from './pausableConnection';

/** A full backlog of 100,000 fixes and 30 days of samples is about 18 MB. */
export const BURST_BYTES = 32 * 1024 * 1024;
const REFILL_BYTES_PER_SECOND = 64 * 1024;
const MAX_PENDING_BYTES = 256 * 1024;
/** A smaller message is charged this much, since it has a fixed cost. */
const MIN_CHARGED_BYTES = 1024;
const REFILL_CHECK_INTERVAL_MS = 250;

/** A token bucket of bytes. It outlives the connection, so reconnecting does not refill it. */
type Bucket = {
  connection?: PausableConnection;
  availableBytes: number;
  refilledAtMs: number;
  /** Received and not yet acknowledged. */
  pendingBytes: number;
  refillTimer?: NodeJS.Timeout;
  /** True from the time that the bucket is empty until it is full again. */
  isFlooding: boolean;
};

/** Stops reading from a collar that sends too much. No message is dropped or reordered. */
export class UplinkThrottle {
  private readonly bucketsByCollar = new Map<string, Bucket>();

  constructor(private readonly context: ServiceContext) {}

  addConnection(collarId: string, connection: PausableConnection): void {
    const bucket = this.bucketsByCollar.get(collarId) ?? {
      availableBytes: BURST_BYTES,
      refilledAtMs: 0,
      pendingBytes: 0,
      isFlooding: false,
    };
    this.bucketsByCollar.set(collarId, bucket);
    if (connection.destroyed) return;
    bucket.connection = connection;
    connection.once('close', () => {
      if (bucket.connection === connection) bucket.connection = undefined;
    });
    this.updateFlow(bucket);
  }

  /** Charges an uplink, and returns a function to call when it is acknowledged or rejected. */
  chargeUplink(collarId: string, byteLength: number): () => void {
    const bucket = this.bucketsByCollar.get(collarId)!;
    const chargedBytes = Math.max(byteLength, MIN_CHARGED_BYTES);
    bucket.pendingBytes += chargedBytes;
    this.updateFlow(bucket, chargedBytes);
    if (bucket.availableBytes < 0 && !bucket.isFlooding) {
      bucket.isFlooding = true;
      this.context.logger.warn({ collarId }, 'Throttling a collar that exceeds the uplink rate');
    }
    return () => {
      bucket.pendingBytes -= chargedBytes;
      this.updateFlow(bucket);
    };
  }

  private updateFlow(bucket: Bucket, chargedBytes = 0): void {
    const nowMs = this.context.clock.getNow().getTime();
    const refillBytes = (Math.max(0, nowMs - bucket.refilledAtMs) * REFILL_BYTES_PER_SECOND) / 1000;
    const refilledBytes = Math.min(BURST_BYTES, bucket.availableBytes + refillBytes);
    if (refilledBytes === BURST_BYTES) bucket.isFlooding = false;
    bucket.availableBytes = refilledBytes - chargedBytes;
    bucket.refilledAtMs = nowMs;

    const isEmpty = bucket.availableBytes < 0;
    bucket.connection?.setSuspended(isEmpty || bucket.pendingBytes > MAX_PENDING_BYTES);
    if (!isEmpty || !bucket.connection) return;
    bucket.refillTimer ??= setTimeout(() => {
      bucket.refillTimer = undefined;
      this.updateFlow(bucket);
    }, REFILL_CHECK_INTERVAL_MS).unref();
  }
}
