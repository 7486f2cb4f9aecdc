import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, spacing, type ToneColors, useColors } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'neutral' | 'plain' | 'danger' | 'destructive';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  /** Truncates a label that holds a long name. */
  isSingleLine?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isSingleLine,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const variantColors: Record<Variant, ToneColors> = {
    primary: { foreground: colors.onPrimary, background: colors.primary },
    secondary: colors.tones.primary,
    neutral: { foreground: colors.text, background: colors.tones.neutral.background },
    plain: { foreground: colors.primary, background: 'transparent' },
    danger: colors.tones.danger,
    destructive: colors.tones.error,
  };
  const { foreground, background } = variantColors[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: background },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isBusy && <Icon color={foreground} name={icon} size={isCompact ? 18 : 20} />}
      <Text
        isCentered
        numberOfLines={isSingleLine ? 1 : undefined}
        style={[styles.label, { color: foreground }]}
        variant={isCompact ? 'label' : 'strong'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  compact: { borderRadius: radius.md, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  regular: { borderRadius: radius.lg, minHeight: 54, paddingHorizontal: spacing.lg },
});
