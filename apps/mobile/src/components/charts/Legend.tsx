import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/src/components/ui/Text';
import { spacing } from '@/src/theme';

import { buildMarkerPath, buildRectanglePath } from './geometry';
import { BAND_OPACITY, GapRectangle, GuideLine, HatchedPath } from './marks';
import type { LegendItem } from './types';

const BAR_PATH = buildRectanglePath(-5, -6, 10, 12, 3);
const BAND_PATH = buildRectanglePath(-7, -5, 14, 10);

function Swatch({ shape, color }: LegendItem): ReactElement {
  switch (shape) {
    case 'bar':
      return <Path d={BAR_PATH} fill={color} />;
    case 'hatch':
      return <HatchedPath color={color} path={BAR_PATH} />;
    case 'gap':
      return <GapRectangle height={12} width={12} x={-6} y={-6} />;
    case 'band':
      return <Path d={BAND_PATH} fill={color} fillOpacity={BAND_OPACITY} />;
    case 'line':
    case 'dashedLine':
      return <GuideLine color={color} isDashed={shape === 'dashedLine'} xRange={[-7, 7]} y={0} />;
    default:
      return <Path d={buildMarkerPath(shape)} fill={color} />;
  }
}

type Props = { items: LegendItem[] };

export function Legend({ items }: Props): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map((item) => (
        <View key={item.label} style={[styles.item, !!item.valueText && styles.row]}>
          <View aria-hidden>
            <Svg height={14} viewBox="-7 -7 14 14" width={14}>
              <Swatch {...item} />
            </Svg>
          </View>
          <Text isSecondary style={styles.label} variant="micro">
            {item.label}
          </Text>
          {!!item.valueText && (
            <Text style={styles.value} variant="micro">
              {item.valueText}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
  legend: { columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  row: { width: '100%' },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
