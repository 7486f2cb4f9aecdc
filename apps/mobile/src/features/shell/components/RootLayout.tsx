import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmDialog } from '@/src/components/feedback/ConfirmDialog';
import { Toasts } from '@/src/components/feedback/Toasts';
import { iconFontAssets } from '@/src/components/ui/Icon';
import { useLinkCapture } from '@/src/features/auth/hooks/usePendingLink';
import { useSessionStore } from '@/src/services/session';
import { fontAssets, useColors } from '@/src/theme';

import { AppFrame } from './AppFrame';

void SplashScreen.preventAutoHideAsync();

function useIsSessionRestored(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void Promise.resolve(useSessionStore.persist.rehydrate()).then(() => setIsRestored(true));
  }, []);
  return isRestored;
}

export function RootLayout(): ReactElement | null {
  const colors = useColors();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const isSignedIn = useSessionStore(({ credentials }) => credentials !== null);
  const isSessionRestored = useIsSessionRestored();
  useLinkCapture(isSessionRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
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
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
      <ConfirmDialog />
      <Toasts />
    </AppFrame>
  );
}
