import { MQTT_WEBSOCKET_PATH } from '@roamwell/contracts/service';
import type { Topic } from '@roamwell/contracts/topics';
import { randomUUID } from 'expo-crypto';
import type { connect, MqttClient } from 'mqtt';

import { resolveApiUrl } from './apiClient';
import { useConnectivityStore } from './connectivity';
import { loadMqtt } from './loadMqtt';
import type { Credentials } from './session';

const KEEPALIVE_S = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** Each connection refetches every query, so one that drops sooner keeps the backoff. */
const STABLE_CONNECTION_MS = 10_000;

type Handler = (payload: never) => void;
type ConnectionListeners = {
  /** Messages sent before a subscription took effect were missed, so this is the time to refetch. */
  onSubscribed: () => void;
  onConnectionLost: () => void;
};
type LiveConnection = { reopenSocket: () => void; close: () => void };

const handlersByTopic = new Map<string, Set<Handler>>();
let current: { client: MqttClient; listeners: ConnectionListeners } | undefined;

function requestSubscriptions(topics: string[]): void {
  if (!current?.client.connected || topics.length === 0) return;
  current.client.subscribe(topics, { qos: 0 }, current.listeners.onSubscribed);
}

/** Delivers `topic` to `handler` across reconnections. Returns a function that unsubscribes. */
export function subscribeTopic<Payload>(
  topic: Topic<Payload>,
  handler: (payload: Payload) => void,
): () => void {
  const handlers = handlersByTopic.get(topic) ?? new Set();
  if (handlers.size === 0) {
    handlersByTopic.set(topic, handlers);
    requestSubscriptions([topic]);
  }
  handlers.add(handler);
  return () => {
    if (!handlers.delete(handler) || handlers.size > 0) return;
    handlersByTopic.delete(topic);
    if (current?.client.connected) current.client.unsubscribe(topic);
  };
}

function closeSocket(): void {
  const client = current?.client;
  current = undefined;
  client?.end(true);
  useConnectivityStore.setState({ isLive: false });
}

/** Keeps one MQTT connection open. mqtt.js retries at a fixed interval, so the backoff is here. */
export function openLiveConnection(
  { userId, token }: Credentials,
  listeners: ConnectionListeners,
): LiveConnection {
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  /** An attempt that still awaits the library is cancelled when this changes. */
  let currentAttemptId = 0;

  function stopConnecting(): void {
    currentAttemptId++;
    clearTimeout(reconnectTimer);
    closeSocket();
  }

  function scheduleReconnect(): void {
    // Jitter keeps phones from reconnecting in step after a server restart.
    reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket(): void {
    stopConnecting();
    const attemptId = currentAttemptId;
    loadMqtt().then(
      (mqtt) => attemptId === currentAttemptId && connectClient(mqtt),
      () => attemptId === currentAttemptId && scheduleReconnect(),
    );
  }

  function connectClient(mqtt: { connect: typeof connect }): void {
    const client = mqtt.connect(resolveApiUrl(MQTT_WEBSOCKET_PATH).replace(/^http/, 'ws'), {
      clientId: `${userId}:${randomUUID()}`,
      username: userId,
      password: token,
      keepalive: KEEPALIVE_S,
      connectTimeout: CONNECT_TIMEOUT_MS,
      reconnectPeriod: 0,
      resubscribe: false,
    });
    current = { client, listeners };
    let connectedAtMs = Infinity;

    function handleDisconnect(): void {
      if (current?.client !== client) return;
      const wasLive = useConnectivityStore.getState().isLive;
      closeSocket();
      if (Date.now() - connectedAtMs >= STABLE_CONNECTION_MS)
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      scheduleReconnect();
      if (wasLive) listeners.onConnectionLost();
    }

    client.on('close', handleDisconnect);
    client.on('error', handleDisconnect);
    client.on('connect', () => {
      connectedAtMs = Date.now();
      useConnectivityStore.setState({ isLive: true });
      requestSubscriptions([...handlersByTopic.keys()]);
    });
    client.on('message', (topic, payload) => {
      const message = JSON.parse(payload.toString()) as never;
      handlersByTopic.get(topic)?.forEach((handler) => handler(message));
    });
  }

  openSocket();
  return { reopenSocket: openSocket, close: stopConnecting };
}
