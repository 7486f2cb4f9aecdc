import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmDialog } from '@/src/components/feedback/ConfirmDialog';
import { Toasts } from '@/src/components/feedback/Toasts';
import { iconFontAssets } from '@/src/components/ui/Icon';
import { useSessionStore } from '@/src/services/session';
import { createThemedStyles, fontAssets, MAX_COLUMN_WIDTH, useColors } from '@/src/theme';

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
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const isSignedIn = useSessionStore(({ credentials }) => credentials !== null);
  const isReady = useIsSessionRestored() && (areFontsLoaded || fontError !== null);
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
    <GestureHandlerRootView style={styles.window}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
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
      </KeyboardAvoidingView>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    backgroundColor: colors.background,
    flex: 1,
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: 'hidden',
    width: '100%',
  },
  window: { alignItems: 'center', backgroundColor: colors.tones.primary.background, flex: 1 },
}));
