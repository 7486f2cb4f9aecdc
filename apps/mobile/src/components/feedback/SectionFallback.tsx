import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/src/services/connectivity';

import { Banner } from './Banner';
import { QueryFallback } from './QueryFallback';

/** `QueryFallback` for one section of a screen, whose failure takes a single row. */
export function SectionFallback({ query }: ComponentProps<typeof QueryFallback>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.error) return <QueryFallback query={query} />;
  return (
    <Banner
      action={{ label: t('retry'), onPress: query.refetch }}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      isStatic
      title={t(isOffline ? 'offline.unavailable' : 'errors.title')}
      tone={isOffline ? 'neutral' : 'warning'}
    />
  );
}
