import type { Alert } from '@roamwell/contracts/alerts';

/** `requestable` means that the system will still show its prompt; `denied` needs its settings. */
export type PermissionState = 'granted' | 'requestable' | 'denied';

export type AlertHandler = (alert: Alert) => void;

export type LocalNotifications = {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Null where the app cannot open the system's notification settings. */
  openSettings: (() => Promise<void>) | null;
  /** Rejects when the system would not show the notification. */
  showAlert: (alert: Alert) => Promise<void>;
  dismissAlert: (alertId: string) => Promise<void>;
  dismissAllAlerts: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `handler`. */
  addTapHandler: (handler: AlertHandler) => () => void;
};
