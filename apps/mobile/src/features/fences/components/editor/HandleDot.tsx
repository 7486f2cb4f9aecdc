import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { lightColors, radius } from '@/src/theme';

const DIAMETERS = { edge: 18, vertex: 18, selected: 24, invalid: 26, held: 44 };
const ICONS = { edge: 'add', invalid: 'alert', held: 'trash-outline' } as const;

export type HandleAppearance = keyof typeof DIAMETERS;

type Props = { appearance: HandleAppearance; color: string };

/** Uses the light colors, like everything drawn on the map. */
export const HandleDot = memo(function HandleDot({ appearance, color }: Props): ReactElement {
  const diameter = DIAMETERS[appearance];
  const size = { height: diameter, width: diameter };
  if (appearance === 'vertex') return <View style={[styles.dot, size, { borderColor: color }]} />;
  if (appearance === 'selected')
    return <View style={[styles.dot, size, { backgroundColor: color }]} />;
  const isEdge = appearance === 'edge';
  return (
    <View style={[styles.dot, size, isEdge ? styles.edge : styles.error]}>
      <Icon
        color={isEdge ? color : lightColors.surface}
        name={ICONS[appearance]}
        size={appearance === 'held' ? 22 : 16}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    backgroundColor: lightColors.surface,
    borderColor: lightColors.surface,
    borderRadius: radius.full,
    borderWidth: 4,
    justifyContent: 'center',
    // In a browser the touched element captures the pointer, and this one unmounts during a drag.
    pointerEvents: 'none',
  },
  edge: { borderWidth: 0, opacity: 0.9 },
  error: { backgroundColor: lightColors.error, borderWidth: 2 },
});
