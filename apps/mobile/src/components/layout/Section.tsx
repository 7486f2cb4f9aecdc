import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { spacing } from '@/src/theme';

type Props = PropsWithChildren<{ title: string; action?: ReactNode }>;

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title} variant="heading">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  section: { gap: spacing.md, marginTop: spacing.sm },
  title: { flex: 1 },
});
