import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { AccountContext, useAccountQuery } from '@/src/features/household/hooks/useAccount';
import { startLiveUpdates } from '@/src/services/liveUpdates';
import { useSessionStore } from '@/src/services/session';

import { LiveUpdates } from './LiveUpdates';

export function SignedInLayout(): ReactElement {
  const { credentials } = useSessionStore();
  const accountQuery = useAccountQuery();
  useEffect(() => (credentials ? startLiveUpdates(credentials) : undefined), [credentials]);

  if (!accountQuery.data) {
    return (
      <Screen>
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }
  return (
    <AccountContext value={accountQuery.data}>
      <LiveUpdates />
      <Stack screenOptions={{ headerShown: false }} />
    </AccountContext>
  );
}
