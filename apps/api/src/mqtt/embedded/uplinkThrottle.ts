import type { ServiceContext } from '../../core/context';
import { getChargedBytes, MAX_PENDING_BYTES, TokenBucket } from '../uplinkRate';
import type { PausableConnection } from './pausableConnection';

const REFILL_CHECK_INTERVAL_MS = 250;

/** It outlives the connection, so reconnecting does not refill the bucket. */
type CollarFlow = {
  bucket: TokenBucket;
  connection?: PausableConnection;
  /** Received and not yet acknowledged. */
  pendingBytes: number;
  refillTimer?: NodeJS.Timeout;
};

/** Stops the embedded broker reading from a collar that sends too much. No message is dropped. */
export class UplinkThrottle {
  private readonly flowsByCollar = new Map<string, CollarFlow>();

  constructor(private readonly context: ServiceContext) {}

  addConnection(collarId: string, connection: PausableConnection): void {
    const flow = this.flowsByCollar.get(collarId) ?? {
      bucket: new TokenBucket(collarId, this.context.logger),
      pendingBytes: 0,
    };
    this.flowsByCollar.set(collarId, flow);
    if (connection.destroyed) return;
    flow.connection = connection;
    connection.once('close', () => {
      if (flow.connection === connection) flow.connection = undefined;
    });
    this.updateFlow(flow);
  }

  /** Charges an uplink, and returns a function to call when it is acknowledged or rejected. */
  chargeUplink(collarId: string, byteLength: number): () => void {
    const flow = this.flowsByCollar.get(collarId)!;
    const chargedBytes = getChargedBytes(byteLength);
    flow.pendingBytes += chargedBytes;
    this.updateFlow(flow, chargedBytes);
    return () => {
      flow.pendingBytes -= chargedBytes;
      this.updateFlow(flow);
    };
  }

  private updateFlow(flow: CollarFlow, chargedBytes = 0): void {
    const nowMs = this.context.clock.getNow().getTime();
    const isOverdrawn = flow.bucket.consumeBytes(chargedBytes, nowMs) > 0;
    flow.connection?.setSuspended(isOverdrawn || flow.pendingBytes > MAX_PENDING_BYTES);
    if (!isOverdrawn || !flow.connection) return;
    flow.refillTimer ??= setTimeout(() => {
      flow.refillTimer = undefined;
      this.updateFlow(flow);
    }, REFILL_CHECK_INTERVAL_MS).unref();
  }
}
