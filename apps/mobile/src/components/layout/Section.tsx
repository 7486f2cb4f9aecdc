import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { spacing, TOUCH_TARGET_SIZE, typography } from '@/src/theme';

type Props = PropsWithChildren<{ title: string; action?: ReactNode }>;

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title} variant="heading">
          {title}
        </Text>
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overhangs, so that its label aligns with the cards and adds no height.
  action: {
    marginRight: -spacing.md,
    marginVertical: (typography.heading.lineHeight - TOUCH_TARGET_SIZE) / 2,
  },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  section: { gap: spacing.md, marginTop: spacing.sm },
  title: { flex: 1 },
});
