import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/src/theme';
import { FontScaleLimit } from '@/src/components/ui/FontScaleLimit';

type Props = PropsWithChildren<{
  header?: ReactNode;
  /** Stays in view below the content; holds the primary button. */
  footer?: ReactNode;
  /** False for a map or a virtualized list, which then fills the screen without padding. */
  isScrollable?: boolean;
  /** True above the tab bar, which already clears the home indicator. */
  isTab?: boolean;
}>;

export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingBottom: isTab ? 0 : insets.bottom, paddingTop: insets.top }]}
    >
      <FontScaleLimit>{header}</FontScaleLimit>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && (
        <View style={styles.footer}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  fill: { flex: 1 },
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  screen: { backgroundColor: colors.background, flex: 1 },
}));
