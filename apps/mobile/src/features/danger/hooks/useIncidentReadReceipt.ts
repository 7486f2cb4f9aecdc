import { incidentEndpoints } from '@roamwell/contracts/incidents';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { callApi } from '@/src/services/apiClient';
import { useIsOffline } from '@/src/services/connectivity';
import { invalidateResource } from '@/src/services/queryClient';

/**
 * Marks the incident's alerts as read for each `eventId`, which cancels their repeat and e-mail.
 * A screen that is open in the background does not count.
 */
export function useIncidentReadReceipt(id: string, eventId: string | undefined): void {
  const isOffline = useIsOffline();
  useFocusEffect(
    useCallback(() => {
      if (!eventId || isOffline) return;
      function sendReceipt(): void {
        if (AppState.currentState === 'background') return;
        // A lost receipt only causes a repeated alert.
        callApi(incidentEndpoints.markIncidentRead, { params: { id } }).then(
          () => invalidateResource('alerts'),
          () => undefined,
        );
      }
      sendReceipt();
      const subscription = AppState.addEventListener('change', sendReceipt);
      return () => subscription.remove();
    }, [id, eventId, isOffline]),
  );
}
