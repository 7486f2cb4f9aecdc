import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { useSessionStore } from '@/src/services/session';

/** Renders nothing unless the API's refusal of the token ended the last session. */
export function EndedSessionNotice(): ReactElement | null {
  const { t } = useTranslation('auth');
  if (!useSessionStore((state) => state.refusedToken)) return null;
  return (
    <Banner
      icon="log-out-outline"
      message={t('endedSession.message')}
      title={t('endedSession.title')}
      tone="warning"
    />
  );
}
