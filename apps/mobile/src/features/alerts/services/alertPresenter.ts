import { type Alert, alertEndpoints } from '@roamwell/contracts/alerts';
import { AppState } from 'react-native';

import { showToast } from '@/src/components/feedback/Toasts';
import { i18n } from '@/src/i18n';
import { callApi } from '@/src/services/apiClient';
import { onSessionEnd } from '@/src/services/session';

import { ALERT_APPEARANCES } from '../utils/alertAppearances';
import { localNotifications } from './localNotifications';
import type { AlertHandler } from './localNotifications.types';

const TOAST_DURATION_MS = 10_000;
/** Covers a redelivery after an expired lease. A later push is a deliberate repeat. */
const DUPLICATE_WINDOW_MS = 60_000;

const presentationTimesMs = new Map<string, number>();

onSessionEnd(() => {
  presentationTimesMs.clear();
  void localNotifications.dismissAllAlerts();
});

export function recordPresentation(alertId: string): void {
  presentationTimesMs.set(alertId, Date.now());
}

export function wasAlertPresented(alertId: string): boolean {
  return presentationTimesMs.has(alertId);
}

/** Returns false when the system did not show the notification. */
async function showNotification(alert: Alert): Promise<boolean> {
  try {
    if ((await localNotifications.getPermission()) !== 'granted') return false;
    await localNotifications.showAlert(alert);
    return true;
  } catch {
    return false;
  }
}

/** Shows `alert`, and confirms its delivery only if the user can see it, since that delays the e-mail. */
export async function presentAlert(alert: Alert, openAlert: AlertHandler): Promise<void> {
  if (Date.now() - (presentationTimesMs.get(alert.id) ?? -Infinity) < DUPLICATE_WINDOW_MS) return;
  recordPresentation(alert.id);

  const isInForeground = AppState.currentState !== 'background';
  if (isInForeground) {
    const action = { label: i18n.t('view', { ns: 'alerts' }), onPress: () => openAlert(alert) };
    const { title, message } = alert;
    showToast({ ...ALERT_APPEARANCES[alert.kind], title, message, action }, TOAST_DURATION_MS);
  }
  const isNotificationShown = await showNotification(alert);
  if (!isInForeground && !isNotificationShown) return;
  // A lost confirmation only causes an e-mail.
  await callApi(alertEndpoints.confirmAlertDelivery, { params: { id: alert.id } }).catch(
    () => undefined,
  );
}
