import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { Screen } from '@/src/components/layout/Screen';
import { Button } from '@/src/components/ui/Button';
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
      <MessageView
        illustration={<DogIllustration scene="searching" />}
        message={t('notFound.message')}
        title={t('notFound.title')}
      >
        <Button label={t('notFound.action')} onPress={openStartScreen} />
      </MessageView>
    </Screen>
  );
}
