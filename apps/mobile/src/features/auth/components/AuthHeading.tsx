import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { spacing } from '@/src/theme';

type Props = { illustration: ReactElement; title: string; message: string };

export function AuthHeading({ illustration, title, message }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      {illustration}
      <Text isCentered role="heading" style={styles.title} variant="display">
        {title}
      </Text>
      <Text isCentered isSecondary>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
});
