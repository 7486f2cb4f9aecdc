import type { Alert } from './alerts';

/** Vendor-neutral push delivery. The server uses `send`; the app uses the other two. */
export type PushGateway = {
  /** Starts delivery to this device. `token` is the push address, which is the user's id. */
  register: (token: string) => Promise<void>;
  send: (userId: string, alert: Alert) => Promise<void>;
  /** Returns a function that removes `handler`. */
  onReceive: (handler: (alert: Alert) => void) => () => void;
};

export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Pick<PushGateway, 'register' | 'onReceive'>;
