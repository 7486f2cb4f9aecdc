import { alertEndpoints, getAlertPath } from '@roamwell/contracts/alerts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { callApi } from '@/src/services/apiClient';
import { ApiError } from '@/src/services/apiError';
import { invalidateResource } from '@/src/services/queryClient';

import { localNotifications } from '../services/localNotifications';
import type { AlertHandler } from '../services/localNotifications.types';

const MAX_RETRY_COUNT = 5;

/** Returns a function that opens an alert's screen and marks the alert as read. */
export function useOpenAlert(): AlertHandler {
  // A failure shows no error over the map: the alert stays unread, and the e-mail still goes.
  const { mutate: markAlertRead } = useMutation({
    mutationFn: (id: string) => callApi(alertEndpoints.markAlertRead, { params: { id } }),
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
    onSuccess: () => invalidateResource('alerts'),
  });
  return useCallback(
    (alert) => {
      markAlertRead(alert.id);
      void localNotifications.dismissAlert(alert.id);
      const path = getAlertPath(alert);
      // From a stacked screen, navigating to the Map would push a second copy of the tabs.
      if (path.startsWith('/?') && router.canDismiss()) router.dismissTo(path);
      else router.navigate(path);
    },
    [markAlertRead],
  );
}
