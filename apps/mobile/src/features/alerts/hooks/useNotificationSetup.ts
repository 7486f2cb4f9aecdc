import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useCollarIds } from '@/src/features/dogs/hooks/useDogUpdates';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useAppServices } from '@/src/services/appServices';

import {
  refreshPermission,
  requestPermissionOnce,
  useNotificationStore,
} from '../stores/useNotificationStore';

/** Registers this device for pushes, and keeps the notification permission current. */
export function useNotificationSetup(): void {
  const { pushGateway } = useAppServices();
  const userId = useAccount().user.id;

  useEffect(() => {
    function registerDevice(): void {
      pushGateway.register(userId).then(
        () => useNotificationStore.setState({ isRegistrationRefused: false }),
        () => useNotificationStore.setState({ isRegistrationRefused: true }),
      );
    }
    registerDevice();
    void refreshPermission();
    // The user may be coming back from the system's settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      void refreshPermission();
      if (useNotificationStore.getState().isRegistrationRefused) registerDevice();
    });
    return () => subscription.remove();
  }, [pushGateway, userId]);

  // The prompt waits for the first paired collar, when there is something to be alerted about.
  const hasCollar = useCollarIds().length > 0;
  const isRequestable = useNotificationStore(({ permission }) => permission === 'requestable');
  useEffect(() => {
    if (hasCollar && isRequestable) void requestPermissionOnce();
  }, [hasCollar, isRequestable]);
}
