import type { Alert } from '@roamwell/contracts/alerts';
import { HOUR_MS } from '@roamwell/domain/time';
import { useEffect, useRef } from 'react';

import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useHouseholdEvents } from '@/src/features/household/hooks/useHouseholdEvents';
import { useAppServices } from '@/src/services/appServices';
import { invalidateResource } from '@/src/services/queryClient';
import { getServerNowMs } from '@/src/services/serverClock';

import { presentAlert, recordPresentation, wasAlertPresented } from '../services/alertPresenter';
import { localNotifications } from '../services/localNotifications';
import type { AlertHandler } from '../services/localNotifications.types';
import { useAlerts } from './useAlerts';
import { useNotificationSetup } from './useNotificationSetup';
import { useOpenAlert } from './useOpenAlert';

/** An older alert is history, such as that of a household that the user has just joined. */
const MAX_MISSED_ALERT_AGE_MS = 12 * HOUR_MS;

/** Keeps the first of `alerts` for each dog and kind, so that a backlog is not replayed in full. */
function omitSupersededAlerts(alerts: Alert[]): Alert[] {
  return alerts.filter(
    (alert) =>
      alert === alerts.find(({ dogId, kind }) => dogId === alert.dogId && kind === alert.kind),
  );
}

/** Presents alerts whose push was missed, when polling or a refetch first lists them. */
function useMissedAlerts(openAlert: AlertHandler): void {
  const { id: userId, mutedAlertKinds } = useAccount().user;
  const alerts = useAlerts().data?.pages[0].items;
  const previousAlertsRef = useRef<Alert[]>(undefined);

  useEffect(() => {
    const previousAlerts = previousAlertsRef.current;
    previousAlertsRef.current = alerts;
    // The first list, restored or fetched, is history.
    if (!alerts || !previousAlerts) return;
    const previousIds = new Set(previousAlerts.map(({ id }) => id));
    const missedAlerts = omitSupersededAlerts(alerts).filter(
      ({ id, kind, payload, readBy, ts }) =>
        // Presenting a test alert from the list would hide that its push failed.
        kind !== 'test' &&
        // A reminder is listed just after midnight, and its push is held until the morning.
        !(kind === 'health' && Date.parse(payload.notifyAt) > getServerNowMs()) &&
        !mutedAlertKinds.includes(kind) &&
        getServerNowMs() - Date.parse(ts) < MAX_MISSED_ALERT_AGE_MS &&
        !previousIds.has(id) &&
        !readBy.includes(userId) &&
        !wasAlertPresented(id),
    );
    // Oldest first, which leaves the newest in the toast.
    for (const alert of missedAlerts.reverse()) void presentAlert(alert, openAlert);
  }, [alerts, mutedAlertKinds, openAlert, userId]);
}

/** Receives, presents and confirms alerts for as long as a user is signed in. */
export function useAlertUpdates(): void {
  const { pushGateway } = useAppServices();
  const openAlert = useOpenAlert();

  useEffect(
    () =>
      pushGateway.onReceive((alert) => {
        void presentAlert(alert, openAlert);
        void invalidateResource('alerts');
      }),
    [openAlert, pushGateway],
  );
  useEffect(
    () =>
      localNotifications.addTapHandler((alert) => {
        // After a cold start, the refetch would otherwise present the tapped alert again.
        recordPresentation(alert.id);
        openAlert(alert);
      }),
    [openAlert],
  );
  useHouseholdEvents((event) => {
    if (event.type === 'alert') void invalidateResource('alerts');
  });
  useMissedAlerts(openAlert);
  useNotificationSetup();
}
