import type { PushSender } from '@roamwell/contracts/push';
import { getPushTopic } from '@roamwell/contracts/topics';

import type { Broker } from '../core/context';

export function createMqttPushGateway(broker: Broker): PushSender {
  return {
    async send(userId, alert) {
      // The rejection keeps the notification in the outbox for a retry.
      if (!broker.isAvailable()) throw new Error('The MQTT broker is unavailable');
      broker.publish(getPushTopic(userId), alert);
    },
  };
}
