import type { PushSender } from '@roamwell/contracts/push';
import { getPushTopic } from '@roamwell/contracts/topics';

import type { Broker } from '../core/context';

export function createMqttPushGateway(broker: Broker): PushSender {
  return { send: async (userId, alert) => broker.publish(getPushTopic(userId), alert) };
}
