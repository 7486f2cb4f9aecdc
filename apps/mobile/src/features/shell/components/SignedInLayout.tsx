import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { SignOutButton } from '@/src/features/auth/components/SignOutButton';
import { usePendingLink } from '@/src/features/auth/hooks/usePendingLink';
import { IncidentBannerLayout } from '@/src/features/danger/components/banner/IncidentBannerLayout';
import { AccountContext, useAccountQuery } from '@/src/features/household/hooks/useAccount';
import { startLiveUpdates } from '@/src/services/liveUpdates';
import { useSessionStore } from '@/src/services/session';

import { LiveUpdates } from './LiveUpdates';

/** On iOS 26 a rightward drag anywhere goes back by default, even on a slider, chart or map. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false, headerShown: false };

export function SignedInLayout(): ReactElement {
  const { credentials } = useSessionStore();
  const accountQuery = useAccountQuery();
  const isFirstFrame = useIsRestoring();
  useEffect(() => {
    if (credentials && !isFirstFrame) return startLiveUpdates(credentials);
  }, [credentials, isFirstFrame]);
  usePendingLink(accountQuery.data !== undefined);

  if (!accountQuery.data) {
    return (
      <Screen>
        <QueryFallback query={accountQuery} />
        {accountQuery.isError && <SignOutButton />}
      </Screen>
    );
  }
  return (
    <AccountContext value={accountQuery.data}>
      {!isFirstFrame && <LiveUpdates />}
      <IncidentBannerLayout>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </IncidentBannerLayout>
    </AccountContext>
  );
}
