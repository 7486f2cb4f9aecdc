import type { Activity, ChartGuide, DaySummary } from '@roamwell/contracts/healthActivity';
import { type DateRange, formatMinutes, MINUTES_PER_DAY } from '@roamwell/domain/health';
import { scaleBand, type ScaleLinear, scaleLinear } from 'd3-scale';
import { DateTime } from 'luxon';

/** The plot area within the template's 700 × 190 view box. */
const PLOT = { left: 44, right: 696, top: 26, bottom: 168 };
const TICK_COUNT = 4;
/** A recorded zero stays visible. */
const MIN_BAR_HEIGHT = 2;
const DATE_LABEL_INTERVAL = 4;
const WEIGHT_INSET = 40;
/** Pads the weight axis, so that a small change does not look large. */
const WEIGHT_AXIS_PADDING_FRACTION = 0.08;
const MARKER_SYMBOLS = { reminder: '▲', danger: '◆', note: '●' };

type BarChartOptions = {
  title: string;
  unit: string;
  /** Divides each value for the axis: 60 shows minutes as hours. */
  divisor: number;
  /** Fixes the axis, which otherwise fits the values. */
  tickValues?: number[];
  layers: { label: string; color: string; getValue: (day: DaySummary) => number | null }[];
  guide: ChartGuide | null;
};

export function formatDate(date: string, format = 'MMM d, yyyy'): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(format);
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

function createValueScale(min: number, max: number): ScaleLinear<number, number> {
  return scaleLinear().domain([min, max]).rangeRound([PLOT.bottom, PLOT.top]).nice(TICK_COUNT);
}

function listTicks(
  scaleY: ScaleLinear<number, number>,
  values = scaleY.ticks(TICK_COUNT),
): object[] {
  return values.map((value) => ({ y: scaleY(value), label: value }));
}

export function buildBarChartView(
  { days, markers }: Pick<Activity, 'days' | 'markers'>,
  { title, unit, divisor, tickValues, layers, guide }: BarChartOptions,
): object {
  const getTotal = (day: DaySummary, layerCount = layers.length): number =>
    layers.slice(0, layerCount).reduce((sum, { getValue }) => sum + (getValue(day) ?? 0), 0);
  // A dog that rests most of the day has a rest threshold that no day can reach.
  const threshold =
    guide && guide.warningThreshold <= MINUTES_PER_DAY ? guide.warningThreshold : null;
  const maxValue = Math.max(
    ...days.map((day) => getTotal(day)),
    threshold ?? 0,
    guide?.usualHigh ?? 0,
  );
  const scaleY = createValueScale(0, Math.max(maxValue / divisor, TICK_COUNT));
  if (tickValues) scaleY.domain([0, Math.max(...tickValues, maxValue / divisor)]);
  const getY = (value: number): number => scaleY(value / divisor);
  const dates = days.map(({ date }) => date);
  const scaleX = scaleBand(dates, [PLOT.left, PLOT.right]).padding(0.3).round(true);
  const columns = days.map((day, dayIndex) => {
    const kinds = new Set(markers.filter(({ date }) => date === day.date).map(({ kind }) => kind));
    const getExtent = (firstLayerIndex: number, layerCount: number): object => {
      const y = getY(getTotal(day, layerCount));
      if (firstLayerIndex === 0 && getTotal(day) === 0) {
        return { y: y - MIN_BAR_HEIGHT, height: MIN_BAR_HEIGHT };
      }
      return { y, height: getY(getTotal(day, firstLayerIndex)) - y };
    };
    const isMissing = day.wearMinutes === 0 || layers[0].getValue(day) === null;
    const hasLabel = (days.length - 1 - dayIndex) % DATE_LABEL_INTERVAL === 0;
    return {
      x: scaleX(day.date),
      centerX: scaleX(day.date)! + scaleX.bandwidth() / 2,
      isMissing,
      segments: isMissing
        ? []
        : layers.map(({ color }, index) => ({ color, ...getExtent(index, index + 1) })),
      isShaded: isMissing || !day.isValid,
      hatch: !isMissing && !day.isValid && getExtent(0, layers.length),
      symbols: [...kinds].map((kind) => MARKER_SYMBOLS[kind]).join(''),
      dateLabel: hasLabel && formatDate(day.date, 'MMM d'),
    };
  });
  return {
    title,
    unit,
    layers,
    columns,
    plot: PLOT,
    barWidth: scaleX.bandwidth(),
    ticks: listTicks(scaleY, tickValues),
    guide: guide && {
      baselineText: `${formatMinutes(guide.baseline)} (${formatDateRange(guide)})`,
      rangeText: `${formatMinutes(guide.usualLow)} – ${formatMinutes(guide.usualHigh)}`,
      thresholdText: formatMinutes(guide.warningThreshold),
      baselineY: getY(guide.baseline),
      thresholdY: threshold && getY(threshold),
      lowY: getY(guide.usualLow),
      highY: getY(guide.usualHigh),
    },
  };
}

/** `entries` are at least two, oldest first. */
export function buildWeightChartView(
  entries: { date: string; value: number }[],
  unit: string,
): object {
  const values = entries.map(({ value }) => value);
  const scaleY = createValueScale(
    Math.min(...values) * (1 - WEIGHT_AXIS_PADDING_FRACTION),
    Math.max(...values) * (1 + WEIGHT_AXIS_PADDING_FRACTION),
  );
  const endDates = [entries[0].date, entries.at(-1)!.date];
  const scaleX = scaleLinear()
    .domain(endDates.map(Date.parse))
    .rangeRound([PLOT.left + WEIGHT_INSET, PLOT.right - WEIGHT_INSET]);
  return {
    title: 'Weight',
    unit,
    plot: PLOT,
    ticks: listTicks(scaleY),
    points: entries.map(({ date, value }) => ({
      centerX: scaleX(Date.parse(date)),
      y: scaleY(value),
      dateLabel: endDates.includes(date) && formatDate(date),
    })),
  };
}
