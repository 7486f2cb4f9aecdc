import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { Screen } from '@/src/components/layout/Screen';
import { Button } from '@/src/components/ui/Button';

import { AppFrame } from '../components/AppFrame';

/** Replaces `RootLayout` after a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <AppFrame>
      <Screen>
        <MessageView
          illustration={<DogIllustration scene="searching" />}
          message={t('crash.message')}
          title={t('crash.title')}
        >
          <Button label={t('common:retry')} onPress={retry} />
        </MessageView>
      </Screen>
    </AppFrame>
  );
}
