import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/src/components/feedback/NotFoundView';
import { Screen } from '@/src/components/layout/Screen';
import { clearPendingLink } from '@/src/features/auth/hooks/usePendingLink';
import { usePageTitle } from '@/src/hooks/usePageTitle';
import { useSessionStore } from '@/src/services/session';

function openStartScreen(): void {
  clearPendingLink();
  router.dismissTo(useSessionStore.getState().credentials ? '/' : '/sign-in');
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  usePageTitle(t('notFound.title'));
  return (
    <Screen>
      <NotFoundView
        action={{ label: t('notFound.action'), onPress: openStartScreen }}
        message={t('notFound.message')}
        title={t('notFound.title')}
      />
    </Screen>
  );
}
