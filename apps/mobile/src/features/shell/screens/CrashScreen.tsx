import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { Screen } from '@/src/components/layout/Screen';
import { Button } from '@/src/components/ui/Button';
import { queryClient } from '@/src/services/queryClient';

import { AppFrame } from '../components/AppFrame';

/** Replaces `RootLayout` after a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const [isRetrying, setIsRetrying] = useState(false);

  async function handleRetry(): Promise<void> {
    setIsRetrying(true);
    // Cached data that caused the error would cause it again.
    await queryClient.refetchQueries();
    setIsRetrying(false);
    await retry();
  }

  return (
    <AppFrame>
      <Screen>
        <MessageView
          illustration={<DogIllustration scene="searching" />}
          message={t('crash.message')}
          title={t('crash.title')}
        >
          <Button isBusy={isRetrying} label={t('common:retry')} onPress={handleRetry} />
        </MessageView>
      </Screen>
    </AppFrame>
  );
}
