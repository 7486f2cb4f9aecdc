import { clampValue } from '@roamwell/domain/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, radius, spacing, useColors } from '@/src/theme';

type Props = { fraction: number; color?: string; segmentCount?: number };

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color, segmentCount = 1 }: Props): ReactElement {
  const styles = useStyles();
  const { primary } = useColors();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: segmentCount }, (_, index) => {
        const filledFraction = clampValue(fraction * segmentCount - index, 0, 1);
        return (
          <View key={index} style={styles.track}>
            <View
              style={[
                styles.fill,
                { backgroundColor: color ?? primary, width: `${filledFraction * 100}%` },
              ]}
            />
          </View>
        );
      })}
    </View>
  );
}

export function LabeledProgressBar({
  label,
  value,
  ...barProps
}: Props & { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.labeledBar}>
      <View style={styles.row}>
        <Text style={styles.label} variant="label">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
      <ProgressBar {...barProps} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { borderRadius: radius.full, height: 8 },
  label: { flex: 1 },
  labeledBar: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  track: { backgroundColor: colors.border, borderRadius: radius.full, flex: 1 },
}));
