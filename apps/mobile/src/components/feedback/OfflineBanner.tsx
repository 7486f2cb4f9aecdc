import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/src/services/connectivity';

import { Banner, type BannerProps } from './Banner';

type Props = Pick<BannerProps, 'message' | 'isCompact' | 'style'>;

/** Renders nothing while the API is reachable. */
export function OfflineBanner({ message, ...bannerProps }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Banner
      {...bannerProps}
      icon="cloud-offline-outline"
      message={message ?? t('offline.message')}
      title={t('offline.title')}
      tone="warning"
    />
  );
}
