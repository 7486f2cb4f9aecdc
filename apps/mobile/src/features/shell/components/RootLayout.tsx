import { loadAsync } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmDialog } from '@/src/components/feedback/ConfirmDialog';
import { Toasts } from '@/src/components/feedback/Toasts';
import { iconFontAssets } from '@/src/components/ui/Icon';
import { useLinkCapture } from '@/src/features/auth/hooks/usePendingLink';
import { onSessionEnd, useSessionStore } from '@/src/services/session';
import { fontAssets, useColors } from '@/src/theme';

import { eraseUserData } from '../services/eraseUserData';
import { restoreStoredState } from '../services/restoreStoredState';
import { AppFrame } from './AppFrame';
import { RequestGate } from './RequestGate';

void SplashScreen.preventAutoHideAsync();
onSessionEnd(eraseUserData);
// The fonts load while the router initializes. After a failure, text uses the system's font.
const fontLoading = loadAsync({ ...fontAssets, ...iconFontAssets }).catch(() => undefined);

function useIsReady(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.all([fontLoading, restoreStoredState()]).then(() => setIsReady(true));
  }, []);
  return isReady;
}

export function RootLayout(): ReactElement | null {
  const colors = useColors();
  const isSignedIn = useSessionStore(({ credentials }) => credentials !== null);
  const isReady = useIsReady();
  useLinkCapture(isReady);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  const { background, border, primary, surface, text } = colors;
  const navigationColors = {
    ...DefaultTheme.colors,
    background,
    border,
    card: surface,
    primary,
    text,
  };
  return (
    <AppFrame>
      <ThemeProvider value={{ ...DefaultTheme, colors: navigationColors }}>
        <RequestGate>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </RequestGate>
      </ThemeProvider>
      <ConfirmDialog />
      <Toasts />
    </AppFrame>
  );
}
