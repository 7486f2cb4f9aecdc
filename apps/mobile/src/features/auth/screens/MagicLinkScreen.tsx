import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { MessageView } from '@/src/components/feedback/MessageView';
import { showToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ApiError } from '@/src/services/apiError';
import { useSessionStore } from '@/src/services/session';

import { FirstPasswordView } from '../components/FirstPasswordView';
import { OpenInAppButton } from '../components/OpenInAppButton';
import { useRedeemMagicLink } from '../hooks/useAuthentication';
import { useLinkSecret } from '../hooks/useLinkSecret';

const TOAST_DURATION_MS = 8000;

function openMap(): void {
  router.dismissTo('/');
}

/** Redeems `token` on a press only, so that a mail scanner that runs the page cannot use it up. */
function RedemptionView({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('auth');
  const isSignedIn = useSessionStore(({ credentials }) => credentials !== null);
  const { data: session, error, isPending, mutate: redeemLink } = useRedeemMagicLink();

  // An effect, since the signed-in routes exist only after the render that follows the sign-in.
  const isFinished = isSignedIn && session?.user.hasPassword;
  useEffect(() => {
    if (!isFinished) return;
    openMap();
    const action = {
      label: t('link.setPassword'),
      onPress: () => router.push('/account/password'),
    };
    showToast(
      {
        tone: 'safe',
        icon: 'checkmark-circle-outline',
        title: t('link.signedIn'),
        message: t('link.forgotPassword'),
        action,
      },
      TOAST_DURATION_MS,
    );
  }, [isFinished, t]);

  if (session && !session.user.hasPassword)
    return <FirstPasswordView onDone={openMap} revokedAccess={session.revokedAccess} />;
  if (!token || (error instanceof ApiError && !error.isTransient)) {
    return (
      <MessageView
        illustration={<DogIllustration scene="searching" />}
        message={error?.message ?? t('link.incomplete')}
        title={t('link.invalidTitle')}
      >
        {isSignedIn ? (
          <Button label={t('link.openMap')} onPress={openMap} />
        ) : (
          <Button label={t('link.requestNew')} onPress={() => router.replace('/sign-in-link')} />
        )}
      </MessageView>
    );
  }
  const isBusy = isPending || session !== undefined;
  return (
    <MessageView
      illustration={<DogIllustration scene="welcome" />}
      message={t(isSignedIn && !isBusy ? 'link.replaceMessage' : 'link.readyMessage')}
      title={t('link.readyTitle')}
    >
      <ErrorBanner error={error} />
      <Button isBusy={isBusy} label={t('signIn.action')} onPress={() => redeemLink(token)} />
      <OpenInAppButton href={`/magic-link#token=${encodeURIComponent(token)}`} />
    </MessageView>
  );
}

export function MagicLinkScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const token = useLinkSecret('token');
  return (
    <Screen header={<TitleBar title={t('link.screenTitle')} />}>
      <RedemptionView key={token} token={token} />
    </Screen>
  );
}
