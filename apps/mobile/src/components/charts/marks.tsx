import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Defs, G, Line, Path, Pattern, Rect, Text, type TextProps } from 'react-native-svg';

import { fontFamilies, useColors } from '@/src/theme';

import { mergeAdjacentIntervals } from './geometry';
import type { Interval, Scales } from './types';

export const BAND_OPACITY = 0.18;
const MIN_LABELED_GAP_WIDTH = 56;

export function PlotText(props: TextProps): ReactElement {
  const colors = useColors();
  return (
    <Text fill={colors.textSecondary} fontFamily={fontFamilies.bold} fontSize={11} {...props} />
  );
}

export function HatchedPath({ path, color }: { path: string; color: string }): ReactElement {
  const patternId = useId();
  return (
    <>
      <Defs>
        <Pattern height={5} id={patternId} patternUnits="userSpaceOnUse" width={5}>
          <Path d="M-1,1L1,-1M0,5L5,0M4,6L6,4" stroke={color} strokeWidth={1.3} />
        </Pattern>
      </Defs>
      <Path d={path} fill={`url(#${patternId})`} stroke={color} />
    </>
  );
}

type Bounds = { x: number; y: number; width: number; height: number };

export function GapRectangle(bounds: Bounds): ReactElement {
  const colors = useColors();
  return (
    <Rect
      {...bounds}
      fill={colors.tones.neutral.background}
      fillOpacity={0.7}
      rx={3}
      stroke={colors.controlBorder}
      strokeDasharray="1 3"
    />
  );
}

/** Marks intervals without data at full height, so that none reads as a zero. */
export function Gaps({
  intervals,
  xScale,
  yScale,
}: Scales & { intervals: Interval[] }): ReactElement[] {
  const { t } = useTranslation('charts');
  const [bottom, top] = yScale.range();
  return mergeAdjacentIntervals(intervals).map(({ startMs, endMs }) => {
    const x = xScale(startMs);
    const width = xScale(endMs) - x;
    return (
      <G key={startMs}>
        <GapRectangle height={bottom - top} width={width} x={x} y={top} />
        {width >= MIN_LABELED_GAP_WIDTH && (
          <PlotText textAnchor="middle" x={x + width / 2} y={bottom - 10}>
            {t('noData')}
          </PlotText>
        )}
      </G>
    );
  });
}

type GuideLineProps = { xRange: number[]; y: number; color: string; isDashed: boolean };

export function GuideLine({ xRange, y, color, isDashed }: GuideLineProps): ReactElement {
  return (
    <Line
      stroke={color}
      strokeDasharray={isDashed ? '5 3' : undefined}
      strokeWidth={1.5}
      x1={xRange[0]}
      x2={xRange[1]}
      y1={y}
      y2={y}
    />
  );
}
