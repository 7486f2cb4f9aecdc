import { type DownlinkMessage, downlinkMessageSchema } from '@roamwell/contracts/collarMessages';
import { getDownlinkTopic, getUplinkTopic } from '@roamwell/contracts/topics';
import mqtt, { type MqttClient } from 'mqtt';

import type { Firmware } from './firmware/firmware';
import type { PendingUplink } from './firmware/uplinkBuffer';

/** A dead connection is replaced after 1.5 intervals, in time for a command that lasts 60 s. */
const KEEPALIVE_S = 20;
const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 10_000;

export type CollarCredentials = { id: string; secret: string };

type LinkOptions = {
  mqttUrl: string;
  credentials: CollarCredentials;
  firmware: Pick<Firmware, 'startSession' | 'getNextUplink'>;
  onDownlink: (message: DownlinkMessage) => void;
};

type MqttLink = {
  /** Connects, and reconnects with backoff until `close`. Replaces any open connection. */
  open: () => void;
  /** Drops the socket with no DISCONNECT packet, as a loss of signal does. */
  close: () => void;
  /** Sends buffered messages, one in flight at a time so that their order holds. */
  flushBuffer: () => void;
  isConnected: () => boolean;
};

export function createMqttLink({
  mqttUrl,
  credentials: { id, secret },
  firmware,
  onDownlink,
}: LinkOptions): MqttLink {
  let activeClient: MqttClient | null = null;
  let canPublish = false;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function publishUplink(client: MqttClient, { message, confirmDelivery }: PendingUplink): void {
    canPublish = false;
    client.publish(getUplinkTopic(id), JSON.stringify(message), { qos: 1 }, (error) => {
      if (error || client !== activeClient) return;
      confirmDelivery();
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      canPublish = true;
      flushBuffer();
    });
  }

  function flushBuffer(): void {
    const uplink = canPublish && firmware.getNextUplink();
    if (activeClient && uplink) publishUplink(activeClient, uplink);
  }

  function closeLink(): void {
    const client = activeClient;
    activeClient = null;
    canPublish = false;
    clearTimeout(reconnectTimer);
    client?.end(true);
  }

  function openLink(): void {
    closeLink();
    // One client per connection: mqtt.js would replay its in-flight message before `sessionStart`.
    const client = mqtt.connect(mqttUrl, {
      clientId: id,
      username: id,
      password: secret,
      keepalive: KEEPALIVE_S,
      reconnectPeriod: 0,
    });
    activeClient = client;

    function scheduleReconnect(): void {
      if (client !== activeClient) return;
      closeLink();
      reconnectTimer = setTimeout(openLink, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }

    client.on('error', scheduleReconnect).on('close', scheduleReconnect);
    client.on('connect', () => {
      client.subscribe(getDownlinkTopic(id), { qos: 1 }, (error) => {
        if (error || client !== activeClient) return scheduleReconnect();
        publishUplink(client, {
          message: firmware.startSession(),
          confirmDelivery: () => undefined,
        });
      });
    });
    client.on('message', (_topic, payload) => {
      if (client !== activeClient) return;
      onDownlink(downlinkMessageSchema.parse(JSON.parse(payload.toString())));
    });
  }

  return {
    open: openLink,
    close: closeLink,
    flushBuffer,
    isConnected: () => activeClient?.connected ?? false,
  };
}
