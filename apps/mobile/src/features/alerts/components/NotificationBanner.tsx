import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/src/components/feedback/Banner';

import { localNotifications } from '../services/localNotifications';
import { requestPermission, useNotificationStore } from '../stores/useNotificationStore';

/** Renders nothing while this device can show notifications. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { permission, isRegistrationRefused } = useNotificationStore();
  const isDenied = permission === 'denied' || isRegistrationRefused;
  if (!isDenied && permission !== 'requestable') return null;

  let action: BannerProps['action'];
  if (!isDenied) {
    action = { label: t('permission.request'), onPress: requestPermission };
  } else if (localNotifications.openSettings) {
    action = { label: t('permission.openSettings'), onPress: localNotifications.openSettings };
  }
  return (
    <Banner
      action={action}
      icon="notifications-off-outline"
      isStatic
      message={t(action ? 'permission.message' : 'permission.browserMessage')}
      title={t('permission.title')}
      tone="warning"
    />
  );
}
