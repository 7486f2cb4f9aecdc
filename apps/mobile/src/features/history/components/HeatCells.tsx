import type { HeatCell } from '@roamwell/domain/history';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapShapes } from '@/src/components/map/MapShapes';
import { Text } from '@/src/components/ui/Text';
import { lightColors, spacing } from '@/src/theme';
import { formatDuration } from '@/src/utils/formatTime';

const HEAT_COLOR = lightColors.tones.rest.foreground;
const MAX_OPACITY = 0.85;
const LEGEND_FRACTIONS = [0.005, 0.05, 0.2, 0.5, 1];

/** A cube root, since on a linear scale the night's rest would hide every other place. */
function computeOpacity(fractionOfLongest: number): number {
  return MAX_OPACITY * Math.cbrt(fractionOfLongest);
}

/** `cells` are longest first. */
type Props = { cells: HeatCell[] };

/** A `MapView` child. */
export const HeatCells = memo(function HeatCells({ cells }: Props): ReactElement {
  const polygons = cells.map(({ id, polygon, durationMs }) => ({
    id,
    vertices: polygon,
    color: HEAT_COLOR,
    strokeWidth: 0,
    fillOpacity: computeOpacity(durationMs / cells[0].durationMs),
  }));
  return <MapShapes polygons={polygons} />;
});

export const HeatLegend = memo(function HeatLegend({ cells }: Props): ReactElement | null {
  const { t } = useTranslation('history');
  if (cells.length === 0) return null;
  return (
    <View style={styles.legend}>
      <View style={styles.scale}>
        {LEGEND_FRACTIONS.map((fraction) => (
          <View key={fraction} style={[styles.swatch, { opacity: computeOpacity(fraction) }]} />
        ))}
      </View>
      <Text isSecondary style={styles.label} variant="caption">
        {t('heatLegend', { duration: formatDuration(cells[0].durationMs) })}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { flex: 1 },
  legend: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  scale: {
    backgroundColor: lightColors.surface,
    borderRadius: 3,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  swatch: { backgroundColor: HEAT_COLOR, height: 14, width: 9 },
});
