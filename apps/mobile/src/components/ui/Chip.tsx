import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useColors } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; icon: IconName; tone: Tone; testID?: string };

/** A state, shown as an icon, a word and a color. */
export function Chip({ label, icon, tone, testID }: Props): ReactElement {
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Icon name={icon} size={15} tone={tone} />
      <Text style={styles.label} testID={testID} tone={tone} variant="label">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
