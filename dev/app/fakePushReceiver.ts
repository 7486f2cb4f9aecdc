import type { Alert } from '@roamwell/contracts/alerts';
import type { PushReceiver } from '@roamwell/contracts/push';

import { onSessionEnd } from '@/src/services/session';

const RECONNECT_DELAY_MS = 3000;

/** The device's half of the fake push gateway, which relays its sends over a WebSocket. */
export function createFakePushReceiver(socketUrl: string): PushReceiver {
  const handlers = new Set<(alert: Alert) => void>();
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onclose = null;
    socket.close();
  }

  function openSocket(token: string): void {
    closeSocket();
    socket = new WebSocket(`${socketUrl}?token=${encodeURIComponent(token)}`);
    socket.onmessage = ({ data }) => handlers.forEach((handler) => handler(JSON.parse(data)));
    socket.onclose = () => {
      reconnectTimer = setTimeout(() => openSocket(token), RECONNECT_DELAY_MS);
    };
  }

  onSessionEnd(closeSocket);
  return {
    register: async (token) => openSocket(token),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
