import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createThemedStyles, MAX_COLUMN_WIDTH } from '@/src/theme';

/** A phone-width column that stays above the keyboard. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {children}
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
