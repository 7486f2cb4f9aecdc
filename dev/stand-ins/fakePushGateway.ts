import type { Clock } from '@roamwell/api/core/clock';
import type { Alert } from '@roamwell/contracts/alerts';
import type { PushSender } from '@roamwell/contracts/push';

const MAX_RECORD_COUNT = 50;

export type RecordedPush = { ts: string; userId: string; alert: Alert; deviceCount: number };

export type FakePushGateway = PushSender & {
  /** Delivers the sends for `token` to `handler`. Returns a function that ends the registration. */
  registerDevice: (token: string, handler: (alert: Alert) => void) => () => void;
  /** Newest first. */
  listPushes: () => RecordedPush[];
};

/** Stands in for a push vendor. dev/app/fakePushReceiver.ts is the device's half. */
export function createFakePushGateway(clock: Clock): FakePushGateway {
  const devices = new Set<{ token: string; handler: (alert: Alert) => void }>();
  let pushes: RecordedPush[] = [];
  return {
    async send(userId, alert) {
      const recipients = [...devices].filter(({ token }) => token === userId);
      const ts = clock.getNow().toISOString();
      const push = { ts, userId, alert, deviceCount: recipients.length };
      pushes = [push, ...pushes].slice(0, MAX_RECORD_COUNT);
      for (const { handler } of recipients) handler(alert);
    },
    registerDevice(token, handler) {
      const device = { token, handler };
      devices.add(device);
      return () => void devices.delete(device);
    },
    listPushes: () => pushes,
  };
}
