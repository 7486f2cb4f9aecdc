import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/src/components/feedback/Banner';
import { useIsOffline } from '@/src/services/connectivity';

import { useFences } from '../hooks/useFences';

type Props = Pick<BannerProps, 'isCompact' | 'style'>;

/** Says why a map draws no fences. While the API is unreachable, `OfflineBanner` does. */
export function FenceLoadBanner(bannerProps: Props): ReactElement | null {
  const { t } = useTranslation(['fences', 'common']);
  const { error, hasLoadFailed, refetch } = useFences();
  const isOffline = useIsOffline();
  if (!hasLoadFailed || isOffline) return null;
  return (
    <Banner
      {...bannerProps}
      action={{ label: t(error ? 'common:retry' : 'common:loading'), onPress: refetch }}
      icon="alert-circle-outline"
      title={t('loadFailed')}
      tone="warning"
    />
  );
}
