import { create } from 'zustand';

import { deviceStorage } from '@/src/services/deviceStorage';

import { localNotifications } from '../services/localNotifications';
import type { PermissionState } from '../services/localNotifications.types';

const PROMPTED_KEY = 'roamwell.notificationsPrompted';

type NotificationState = {
  /** Null until the system has answered. */
  permission: PermissionState | null;
  /** True when the push gateway refused to register this device. */
  isRegistrationRefused: boolean;
};

export const useNotificationStore = create<NotificationState>(() => ({
  permission: null,
  isRegistrationRefused: false,
}));

export async function refreshPermission(): Promise<void> {
  useNotificationStore.setState({ permission: await localNotifications.getPermission() });
}

export async function requestPermission(): Promise<void> {
  useNotificationStore.setState({ permission: await localNotifications.requestPermission() });
}

/** Prompts at most once per sign-in. After that, only the banner in Alerts asks. */
export async function requestPermissionOnce(): Promise<void> {
  if (await deviceStorage.getItem(PROMPTED_KEY)) return;
  await deviceStorage.setItem(PROMPTED_KEY, 'true');
  await requestPermission();
}
