import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/src/theme';

import { LiveRegion } from '../feedback/LiveRegion';
import { Text } from './Text';

export type FieldProps = { label: string; error?: string; hint?: string; isLabelHidden?: boolean };

/** A form control with its label above, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  isLabelHidden,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <LiveRegion role="alert" textParts={[error]}>
          <Text tone="error" variant="caption">
            {error}
          </Text>
        </LiveRegion>
      )}
      {!error && !!hint && (
        <Text isSecondary variant="caption">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The outline that text, date and picker controls share. */
export const useInputFrameStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radius.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 54,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  focused: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0px 0px 0px 1px ${colors.error}` },
}));
