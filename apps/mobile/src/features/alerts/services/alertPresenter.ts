import { type Alert, alertEndpoints, getReturnTime } from '@roamwell/contracts/alerts';
import { AppState } from 'react-native';

import { hideToast, showToast } from '@/src/components/feedback/Toasts';
import { i18n } from '@/src/i18n';
import { callApi } from '@/src/services/apiClient';
import { onSessionEnd } from '@/src/services/session';
import { formatDuration } from '@/src/utils/formatTime';

import { ALERT_APPEARANCES } from '../utils/alertAppearances';
import { localNotifications } from './localNotifications';
import type { AlertHandler } from './localNotifications.types';

const TOAST_DURATION_MS = 10_000;

const presentedAlertIds = new Set<string>();
/** The alerts whose push with `isRepeat` was presented. */
const repeatedAlertIds = new Set<string>();
const toastSuppressors = new Set<(alert: Alert) => boolean>();
let lastToast: { alert: Alert; priority: number; endMs: number } | undefined;

onSessionEnd(() => {
  presentedAlertIds.clear();
  repeatedAlertIds.clear();
  lastToast = undefined;
});

export function recordPresentation(alertId: string): void {
  presentedAlertIds.add(alertId);
}

export function wasAlertPresented(alertId: string): boolean {
  return presentedAlertIds.has(alertId);
}

/** For a view that shows the alerts matching `isDisplayed` itself. Returns a function that undoes it. */
export function suppressToasts(isDisplayed: (alert: Alert) => boolean): () => void {
  toastSuppressors.add(isDisplayed);
  if (lastToast && Date.now() < lastToast.endMs && isDisplayed(lastToast.alert)) {
    lastToast = undefined;
    hideToast();
  }
  return () => void toastSuppressors.delete(isDisplayed);
}

/** An alert that reaches this device late may already have a return. */
function formatMessage(alert: Alert): string {
  const returnedAt = getReturnTime(alert);
  if (!returnedAt) return alert.message;
  const duration = formatDuration(Date.parse(returnedAt) - Date.parse(alert.ts));
  return i18n.t('messageWithReturn', { ns: 'alerts', message: alert.message, duration });
}

/** Returns false in the background, and while a more important alert holds the toast. */
function showAlertToast(alert: Alert, openAlert: AlertHandler): boolean {
  const { icon, tone, priority } = ALERT_APPEARANCES[alert.kind];
  if (AppState.currentState === 'background') return false;
  if ([...toastSuppressors].some((isDisplayed) => isDisplayed(alert))) return true;
  if (lastToast && priority < lastToast.priority && Date.now() < lastToast.endMs) return false;
  lastToast = { alert, priority, endMs: Date.now() + TOAST_DURATION_MS };
  const action = { label: i18n.t('view', { ns: 'alerts' }), onPress: () => openAlert(alert) };
  showToast({ icon, tone, title: alert.title, message: alert.message, action }, TOAST_DURATION_MS);
  return true;
}

/** Returns false when the system did not show the notification. */
async function showNotification(alert: Alert): Promise<boolean> {
  try {
    if ((await localNotifications.getPermission()) !== 'granted') return false;
    // Replacing a notification that is still showing can be silent.
    if (alert.isRepeat) await localNotifications.dismissAlert(alert.id);
    await localNotifications.showAlert(alert);
    return true;
  } catch {
    return false;
  }
}

/** Shows `alert`, and confirms its delivery only if the user can see it, since that delays the e-mail. */
export async function presentAlert(alert: Alert, openAlert: AlertHandler): Promise<void> {
  if ((alert.isRepeat ? repeatedAlertIds : presentedAlertIds).has(alert.id)) return;
  if (alert.isRepeat) repeatedAlertIds.add(alert.id);
  recordPresentation(alert.id);

  const displayedAlert = { ...alert, message: formatMessage(alert) };
  const isToastShown = showAlertToast(displayedAlert, openAlert);
  const isNotificationShown = await showNotification(displayedAlert);
  if (!isToastShown && !isNotificationShown) return;
  // A lost confirmation only causes an e-mail.
  await callApi(alertEndpoints.confirmAlertDelivery, { params: { id: alert.id } }).catch(
    () => undefined,
  );
}
