import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, typography } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useFontScale } from './FontScaleLimit';

type Props = { icon: IconName; text: string; tone?: Tone; accessibilityLabel?: string };

export function IconText({ icon, text, tone, accessibilityLabel }: Props): ReactElement {
  const lineHeight = typography.caption.lineHeight * useFontScale();
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      role={accessibilityLabel ? 'img' : undefined}
      style={styles.row}
    >
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={15} tone={tone} />
      </View>
      <Text isSecondary style={styles.text} tone={tone} variant={tone ? 'label' : 'caption'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
