import { once } from 'node:events';
import type { IncomingMessage, Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import type { Duplex } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { MAX_UPLINK_BYTES } from '@roamwell/contracts/collarMessages';
import { Aedes, type Client } from 'aedes';

import type { ServiceContext } from '../../core/context';
import { serializeJson } from '../../core/serializedJson';
import { waitForListener } from '../../core/startupError';
import { type BrokerListener, type BrokerTransport, getTopicQos } from '../transport';
import { createAedesHooks } from './aedesHooks';
import { ClientRegistry, disconnectClient } from './clientRegistry';
import { createCollarListener } from './collarListener';
import { createPacketSizeGuard } from './packetSizeGuard';
import { PausableConnection } from './pausableConnection';
import { attachWebSocketListener } from './webSocketListener';

/** The variable header of an uplink PUBLISH: topic length (2), topic (51) and packet id (2). */
const UPLINK_HEADER_BYTES = 55;
const MAX_REMAINING_LENGTH = UPLINK_HEADER_BYTES + MAX_UPLINK_BYTES;
const CONNECT_TIMEOUT_MS = 15_000;
/** A subscriber whose socket stays full for this long is disconnected, which bounds its buffer. */
const DRAIN_TIMEOUT_MS = 20_000;
/** Every collar reconnects at once after a restart. */
const TCP_BACKLOG = 4096;

/** Accepts collars over TCP or TLS, and apps over WebSocket. */
async function startListeners(
  { settings, logger }: ServiceContext,
  aedes: Aedes,
  httpServer: HttpServer,
): Promise<BrokerListener> {
  // aedes closes only the clients that have completed CONNECT.
  const clients = new Set<Client>();

  function acceptConnection(connection: Duplex, request?: IncomingMessage): void {
    const client = aedes.handle(connection, request);
    const isWithinLimit = createPacketSizeGuard(MAX_REMAINING_LENGTH);
    clients.add(client);
    connection.once('close', () => clients.delete(client));
    // aedes reads in paused mode, where each read() emits its chunk here before it is parsed.
    connection.on('data', (chunk: Buffer) => {
      if (!isWithinLimit(chunk)) disconnectClient(client);
    });
  }

  let tcpServer: Server | undefined;
  const webSocketServer = attachWebSocketListener(httpServer, MAX_UPLINK_BYTES, acceptConnection);

  async function closeBroker(): Promise<void> {
    const tcpServerClosed = tcpServer && once(tcpServer.close(), 'close');
    webSocketServer.close();
    // aedes defers its writes by one turn of the event loop.
    await setImmediate();
    clients.forEach(disconnectClient);
    await new Promise<void>((resolve) => aedes.close(resolve));
    await tcpServerClosed;
  }

  try {
    tcpServer = createCollarListener(settings, (socket) =>
      acceptConnection(new PausableConnection(socket)),
    );
    tcpServer.listen({ host: settings.host, port: settings.mqttPort, backlog: TCP_BACKLOG });
    await waitForListener(once(tcpServer, 'listening'), 'MQTT_PORT', settings.mqttPort);
  } catch (error) {
    await closeBroker();
    throw error;
  }
  tcpServer.on('error', (error) => logger.error(error, 'Accepting an MQTT connection failed'));
  const { port } = tcpServer.address() as AddressInfo;
  logger.info({ port, isTls: Boolean(settings.mqttTlsCertFile) }, 'Collar listener started');
  return { port, close: closeBroker };
}

export function createEmbeddedBroker(): BrokerTransport {
  const registry = new ClientRegistry();
  let aedes: Aedes | undefined;

  return {
    publish(topic, message) {
      if (!registry.hasSubscribers(topic)) return;
      const payload = Buffer.from(serializeJson(message));
      aedes?.publish(
        { cmd: 'publish', topic, payload, qos: getTopicQos(topic), retain: false, dup: false },
        () => undefined,
      );
    },
    disconnectClients: async ({ afterCommit }, selector) =>
      afterCommit(() => registry.revokeClients(selector)),
    isAvailable: () => aedes?.closed === false,
    async listen(context, httpServer, handleUplink) {
      aedes = await Aedes.createBroker({
        ...createAedesHooks(context, registry, handleUplink),
        // Unlimited: with a limit, subscribers starve while uplinks saturate the emitter.
        concurrency: 0,
        connectTimeout: CONNECT_TIMEOUT_MS,
        drainTimeout: DRAIN_TIMEOUT_MS,
      });
      aedes.on('unsubscribe', (topics, client) => {
        for (const topic of topics) registry.removeSubscription(client, topic);
      });
      return startListeners(context, aedes, httpServer);
    },
  };
}
