import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { spacing } from '@/src/theme';

type Props = PropsWithChildren<{ illustration: ReactNode; title: string; message: string }>;

/** An empty or error state. `children` are its buttons. The container sets the side margins. */
export function MessageView({ illustration, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.view}>
      {illustration}
      <Text isCentered role="heading" variant="title">
        {title}
      </Text>
      <Text isCentered isSecondary style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
  message: { maxWidth: 340 },
  view: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
});
