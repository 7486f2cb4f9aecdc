import type { AlertHandler, LocalNotifications, PermissionState } from './localNotifications.types';

const tapHandlers = new Set<AlertHandler>();
const notificationsByAlertId = new Map<string, Notification>();

function convertToPermissionState(permission: NotificationPermission): PermissionState {
  return permission === 'default' ? 'requestable' : permission;
}

export const localNotifications: LocalNotifications = {
  // Safari on iOS has no Notification API in a tab.
  getPermission: async () =>
    'Notification' in window ? convertToPermissionState(Notification.permission) : 'denied',
  requestPermission: async () => convertToPermissionState(await Notification.requestPermission()),
  openSettings: null,
  async showAlert(alert) {
    // The tag merges the notifications of several open tabs into one.
    const notification = new Notification(alert.title, { body: alert.message, tag: alert.id });
    notificationsByAlertId.set(alert.id, notification);
    notification.onclose = () => notificationsByAlertId.delete(alert.id);
    notification.onclick = () => {
      window.focus();
      tapHandlers.forEach((handler) => handler(alert));
    };
  },
  dismissAlert: async (alertId) => notificationsByAlertId.get(alertId)?.close(),
  dismissAllAlerts: async () =>
    notificationsByAlertId.forEach((notification) => notification.close()),
  addTapHandler(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
