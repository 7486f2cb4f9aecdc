import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '@/src/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFontScale } from './FontScaleLimit';

type Props = { title: string; subtitle?: string; icon: IconName; tone?: Tone; onPress: () => void };

const MIN_TILE_WIDTH = 115;

/** Sizes a child of `TileGrid`: two share a row, until large text needs all of it. */
export function useTileStyle(): ViewStyle {
  return { flexBasis: '40%', flexGrow: 1, minWidth: MIN_TILE_WIDTH * useFontScale() };
}

/** A shortcut that takes one of the two columns of a `TileGrid`. */
export function Tile({ title, subtitle, icon, tone, onPress }: Props): ReactElement {
  const tileStyle = useTileStyle();
  return (
    <Touchable onPress={() => onPress()} style={tileStyle}>
      <Card style={styles.card}>
        <IconCircle icon={icon} size={44} tone={tone} />
        <View>
          <Text variant="strong">{title}</Text>
          {!!subtitle && (
            <Text isSecondary variant="caption">
              {subtitle}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
