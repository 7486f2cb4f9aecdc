import type { Logger } from 'pino';

/** A full backlog of 100,000 fixes and 30 days of samples is about 18 MB. */
export const BURST_BYTES = 32 * 1024 * 1024;
const REFILL_BYTES_PER_MS = (64 * 1024) / 1000;
/** A collar that has stopped flooding can report an escape again within a minute. */
const MAX_OVERDRAFT_BYTES = 60_000 * REFILL_BYTES_PER_MS;
/** Bounds one collar's charged bytes in the ingest pipeline, where other collars wait behind them. */
export const MAX_PENDING_BYTES = 256 * 1024;
const MIN_CHARGED_BYTES = 1024;

/** A small message is charged more than its size, since it has a fixed cost. */
export function getChargedBytes(byteLength: number): number {
  return Math.max(byteLength, MIN_CHARGED_BYTES);
}

/** The uplink rate limit of one collar, on every transport. */
export class TokenBucket {
  private availableBytes = BURST_BYTES;
  private refilledAtMs = 0;
  /** True from the time that the bucket is empty until it is full again. */
  private isFlooding = false;

  constructor(
    private readonly collarId: string,
    private readonly logger: Logger,
  ) {}

  /** Returns the time in milliseconds until the bucket is no longer overdrawn, or 0. */
  consumeBytes(chargedBytes: number, nowMs: number): number {
    const refillBytes = Math.max(0, nowMs - this.refilledAtMs) * REFILL_BYTES_PER_MS;
    const refilledBytes = Math.min(BURST_BYTES, this.availableBytes + refillBytes);
    if (refilledBytes === BURST_BYTES) this.isFlooding = false;
    this.availableBytes = Math.max(refilledBytes - chargedBytes, -MAX_OVERDRAFT_BYTES);
    this.refilledAtMs = nowMs;
    if (this.availableBytes >= 0) return 0;

    if (!this.isFlooding) {
      this.isFlooding = true;
      const { collarId, logger } = this;
      logger.warn({ collarId }, 'Throttling a collar that exceeds the uplink rate');
    }
    return -this.availableBytes / REFILL_BYTES_PER_MS;
  }
}
