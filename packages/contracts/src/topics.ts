import type { Alert } from './alerts';
import type { DownlinkMessage, UplinkMessage } from './collarMessages';
import type { Command } from './commands';
import type { FenceSync } from './fences';
import type { DogStatus, PositionFix } from './tracking';

declare const payloadType: unique symbol;
/** An MQTT topic name that carries the type of its JSON payload. */
export type Topic<Payload> = string & { readonly [payloadType]?: Payload };

export type FixMessage = PositionFix & { dogId: string; status: DogStatus };

/** A kind of record that clients refetch after `recordsChanged`. */
export type Resource =
  | 'account'
  | 'activity'
  | 'alerts'
  | 'beacons'
  | 'dogs'
  | 'feedback'
  | 'fences'
  | 'fixes'
  | 'health'
  | 'incidents'
  | 'messages'
  | 'plans';

export type HouseholdEvent =
  | { type: 'dogStatus'; dogId: string; status: DogStatus }
  | { type: 'fenceSync'; fences: FenceSync[] }
  | { type: 'alert'; alert: Alert }
  | { type: 'recordsChanged'; resource: Resource };

export function getUplinkTopic(collarId: string): Topic<UplinkMessage> {
  return `collars/${collarId}/uplink`;
}

export function getDownlinkTopic(collarId: string): Topic<DownlinkMessage> {
  return `collars/${collarId}/downlink`;
}

export function getFixTopic(collarId: string): Topic<FixMessage> {
  return `dogs/${collarId}/fix`;
}

export function getCommandTopic(collarId: string): Topic<Command> {
  return `dogs/${collarId}/command`;
}

export function getHouseholdTopic(householdId: string): Topic<HouseholdEvent> {
  return `households/${householdId}/events`;
}

export function getPushTopic(userId: string): Topic<Alert> {
  return `users/${userId}/push`;
}
