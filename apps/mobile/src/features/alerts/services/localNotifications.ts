import { alertSchema } from '@roamwell/contracts/alerts';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/src/i18n';

import type { LocalNotifications, PermissionState } from './localNotifications.types';

const ALERT_CHANNEL_ID = 'alerts';
const DANGER_CHANNEL_ID = 'danger';
const DANGER_VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];

// Applies in the foreground only, where the app's own toast replaces the system banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: i18n.t('channelName', { ns: 'alerts' }),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  // A separate channel stays audible when the user mutes the other alerts.
  await Notifications.setNotificationChannelAsync(DANGER_CHANNEL_ID, {
    name: i18n.t('dangerChannelName', { ns: 'alerts' }),
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
    vibrationPattern: DANGER_VIBRATION_PATTERN_MS,
  });
}

/** Android drops a notification on a channel that the user turned off, with no error. */
async function isChannelBlocked(channelId: string): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function convertToPermissionState({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export const localNotifications: LocalNotifications = {
  getPermission: async () => convertToPermissionState(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannels();
    return convertToPermissionState(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  async showAlert(alert) {
    await createChannels();
    const isDanger = alert.kind === 'danger';
    const channelId = isDanger ? DANGER_CHANNEL_ID : ALERT_CHANNEL_ID;
    if (await isChannelBlocked(channelId))
      throw new Error(`Notification channel "${channelId}" is blocked`);
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: {
        title: alert.title,
        body: alert.message,
        // A string crosses both platforms' native serialization unchanged, nulls included.
        data: { alertJson: JSON.stringify(alert) },
        sound: true,
        interruptionLevel: isDanger ? 'timeSensitive' : 'active',
      },
      trigger: { channelId },
    });
  },
  dismissAlert: (alertId) => Notifications.dismissNotificationAsync(alertId),
  dismissAllAlerts: () => Notifications.dismissAllNotificationsAsync(),
  addTapHandler(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const alertJson = response?.notification.request.content.data?.alertJson;
      if (typeof alertJson !== 'string') return;
      // Otherwise the next sign-in would replay this tap.
      Notifications.clearLastNotificationResponse();
      const alert = alertSchema.safeParse(JSON.parse(alertJson)).data;
      if (alert) handler(alert);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
