import type { KeyboardEvent, ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles } from '@/src/theme';

import {
  createScales,
  findNearestInterval,
  getMidpointMs,
  PLOT_HEIGHT,
  PLOT_MARGIN,
} from './geometry';
import { Plot, type PlotProps } from './Plot';
import type { Interval } from './types';

/** The first axis on which a touch moves this far decides between scrubbing and scrolling. */
const TOUCH_SLOP_PX = 8;
const CURSOR_WIDTH = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];
const ACTIONS_BY_KEY: Record<string, string | undefined> = {
  ArrowRight: 'increment',
  ArrowLeft: 'decrement',
  Enter: 'activate',
  Escape: 'escape',
};

type Props<Point> = PlotProps & {
  label: string;
  valueText: string;
  /** Undefined until `onLayout` has measured it. */
  width: number | undefined;
  onLayout: (event: LayoutChangeEvent) => void;
  points: Point[];
  /** -1 when no point is selected. */
  selectedIndex: number;
  onSelectPoint: (point: Point | undefined) => void;
  onOpenPoint?: (point: Point) => void;
};

/** A plot whose points are selected by a horizontal drag, the arrow keys or a screen reader. */
export function Scrubber<Point extends Interval>({
  label,
  valueText,
  width = 0,
  onLayout,
  points,
  selectedIndex,
  onSelectPoint,
  onOpenPoint,
  ...plotProps
}: Props<Point>): ReactElement {
  const styles = useStyles();
  const { xScale } = createScales(plotProps.xAxis, plotProps.yAxis, width);
  const selectedPoint: Point | undefined = points[selectedIndex];

  function selectPointAt({ x }: { x: number }): void {
    onSelectPoint(findNearestInterval(points, xScale.invert(x)));
  }

  function handleTap({ x }: { x: number }): void {
    const point = findNearestInterval(points, xScale.invert(x));
    if (point && onOpenPoint) onOpenPoint(point);
    else onSelectPoint(point === selectedPoint ? undefined : point);
  }

  function clearSelection(): void {
    onSelectPoint(undefined);
  }

  function runAction(actionName: string | undefined): void {
    if (actionName === 'increment') onSelectPoint(points[selectedIndex + 1] ?? selectedPoint);
    if (actionName === 'decrement')
      onSelectPoint(selectedPoint ? points[selectedIndex - 1] : points.at(-1));
    if (actionName === 'activate' && selectedPoint) onOpenPoint?.(selectedPoint);
    if (actionName === 'escape') clearSelection();
  }

  // react-native-web forwards `onKeyDown`, which React Native's `ViewProps` lacks.
  const keyboardProps = {
    onKeyDown: ({ key }: KeyboardEvent): void => runAction(ACTIONS_BY_KEY[key]),
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-TOUCH_SLOP_PX, TOUCH_SLOP_PX])
      .failOffsetY([-TOUCH_SLOP_PX, TOUCH_SLOP_PX])
      .onStart(selectPointAt)
      .onUpdate(selectPointAt)
      .onEnd(clearSelection),
    Gesture.Tap().runOnJS(true).maxDistance(TOUCH_SLOP_PX).onStart(handleTap),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...keyboardProps}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        accessible
        aria-label={label}
        aria-valuemax={points.length}
        aria-valuemin={0}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={valueText}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        onBlur={clearSelection}
        onLayout={onLayout}
        style={styles.area}
        tabIndex={0}
      >
        {width > 0 && <Plot {...plotProps} width={width} />}
        {selectedPoint && (
          <View style={[styles.cursor, { left: xScale(getMidpointMs(selectedPoint)) }]} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { height: PLOT_HEIGHT },
  cursor: {
    backgroundColor: colors.text,
    borderRadius: CURSOR_WIDTH,
    bottom: PLOT_MARGIN.bottom,
    marginLeft: -CURSOR_WIDTH / 2,
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    width: CURSOR_WIDTH,
  },
}));
