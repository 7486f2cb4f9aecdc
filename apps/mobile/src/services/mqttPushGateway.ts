import type { Alert } from '@roamwell/contracts/alerts';
import type { PushReceiver } from '@roamwell/contracts/push';
import { getPushTopic } from '@roamwell/contracts/topics';

import { subscribeTopic } from './liveConnection';
import { onSessionEnd } from './session';

export function createMqttPushGateway(): PushReceiver {
  const handlers = new Set<(alert: Alert) => void>();
  let unsubscribeTopic: (() => void) | undefined;
  onSessionEnd(() => unsubscribeTopic?.());
  return {
    async register(token) {
      unsubscribeTopic?.();
      unsubscribeTopic = subscribeTopic(getPushTopic(token), (alert) =>
        handlers.forEach((handler) => handler(alert)),
      );
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
