import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/src/theme';

import { createScales, PLOT_HEIGHT } from './geometry';
import { PlotText } from './marks';
import type { Axis, Scales } from './types';

const TICK_LENGTH = 4;
/** Half the width of the widest time label, which must not cross the right edge. */
const LABEL_INSET = 19;

export type PlotProps = { xAxis: Axis; yAxis: Axis; renderMarks: (scales: Scales) => ReactNode };

/** Axes, grid and marks. Memoized, so that scrubbing redraws none of them. */
export const Plot = memo(function Plot({
  xAxis,
  yAxis,
  renderMarks,
  width,
}: PlotProps & { width: number }): ReactElement {
  const colors = useColors();
  const { xScale, yScale } = createScales(xAxis, yAxis, width);
  const [left, right] = xScale.range();
  const [bottom] = yScale.range();
  const gridPath = yAxis.ticks.map(({ value }) => `M${left},${yScale(value)}H${right}`).join('');
  const tickPath = xAxis.ticks
    .map(({ value }) => `M${xScale(value)},${bottom}v${TICK_LENGTH}`)
    .join('');
  return (
    <View aria-hidden style={styles.plot}>
      <Svg height={PLOT_HEIGHT} width={width}>
        <Path d={gridPath} stroke={colors.border} />
        <PlotText x={0} y={12}>
          {yAxis.title}
        </PlotText>
        {yAxis.ticks.map(({ value, label }, index) => (
          <PlotText key={index} textAnchor="end" x={left - 6} y={yScale(value) + 4}>
            {label}
          </PlotText>
        ))}
        {xAxis.ticks.map(({ value, label }, index) => (
          <PlotText
            key={index}
            textAnchor="middle"
            x={Math.min(xScale(value), width - LABEL_INSET)}
            y={PLOT_HEIGHT - 4}
          >
            {label}
          </PlotText>
        ))}
        {renderMarks({ xScale, yScale })}
        <Path d={`M${left},${bottom}H${right}${tickPath}`} stroke={colors.controlBorder} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ plot: { pointerEvents: 'none' } });
