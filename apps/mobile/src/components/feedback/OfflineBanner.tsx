import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/src/services/connectivity';

import { Banner, type BannerProps } from './Banner';

type Props = Pick<BannerProps, 'message' | 'style'>;

/** Renders nothing while the API is reachable. */
export function OfflineBanner({ message, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={message ?? t('offline.message')}
      style={style}
      title={t('offline.title')}
      tone="warning"
    />
  );
}
