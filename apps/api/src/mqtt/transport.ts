import type { Server as HttpServer } from 'node:http';

import type { Broker, ServiceContext } from '../core/context';

/** Resolves when the message may be acknowledged. After a rejection it must be delivered again. */
export type UplinkHandler = (collarId: string, payload: Buffer | string) => Promise<void>;

/** `port` is the collar listener's, or 0 when the collars connect to an external broker. */
export type BrokerListener = { port: number; close: () => Promise<void> };

export type BrokerTransport = Broker & {
  /** Starts passing collar messages to `handleUplink`. A failure leaves nothing open. */
  listen: (
    context: ServiceContext,
    httpServer: HttpServer,
    handleUplink: UplinkHandler,
  ) => Promise<BrokerListener>;
};

/**
 * aedes drops messages when one subscriber receives mixed QoS levels. Apps refetch on
 * reconnection, so they need no acknowledgements.
 */
export function getTopicQos(topic: string): 0 | 1 {
  return topic.startsWith('collars/') ? 1 : 0;
}
