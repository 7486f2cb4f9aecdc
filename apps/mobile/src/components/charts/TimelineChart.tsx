import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { useColors } from '@/src/theme';
import { formatDuration } from '@/src/utils/formatTime';

import { ChartCard } from './ChartCard';
import { buildRectanglePath } from './geometry';
import { Gaps } from './marks';
import type { ChartProps, Interval, LegendItem, Scales, Series } from './types';

const SEGMENT_HEIGHT = 24;
/** One minute is a fifth of a pixel on a phone. */
const MIN_SEGMENT_WIDTH = 1;

/** `laneIndex` is null when nothing was recorded. */
export type Segment = Interval & { laneIndex: number | null };

type Props = ChartProps<Segment> & {
  /** Bottom first. */
  lanes: Series[];
  laneTitle: string;
};

function formatLength({ startMs, endMs }: Interval): string {
  return formatDuration(endMs - startMs);
}

/** States over time, with one lane for each. */
export function TimelineChart({
  lanes,
  laneTitle,
  formatInterval,
  ...cardProps
}: Props): ReactElement {
  const { t } = useTranslation('charts');
  const color = useColors().controlBorder;
  const { points: segments } = cardProps;
  const gaps = segments.filter(({ laneIndex }) => laneIndex === null);
  const legendItems: LegendItem[] = lanes.map((lane) => ({ ...lane, shape: 'bar' }));
  if (gaps.length > 0) legendItems.push({ shape: 'gap', label: t('noData'), color });

  function buildLanePath(laneIndex: number, { xScale, yScale }: Scales): string {
    const y = yScale(laneIndex) - SEGMENT_HEIGHT / 2;
    return segments
      .filter((segment) => segment.laneIndex === laneIndex)
      .map(({ startMs, endMs }) => {
        const width = Math.max(xScale(endMs) - xScale(startMs), MIN_SEGMENT_WIDTH);
        return buildRectanglePath(xScale(startMs), y, width, SEGMENT_HEIGHT);
      })
      .join('');
  }

  return (
    <ChartCard
      {...cardProps}
      buildRow={(segment) => ({
        header: formatInterval(segment),
        cells:
          segment.laneIndex === null
            ? null
            : [lanes[segment.laneIndex].label, formatLength(segment)],
      })}
      describePoint={(segment) => ({
        caption: formatInterval(segment),
        value: segment.laneIndex === null ? t('noData') : lanes[segment.laneIndex].label,
        detail: formatLength(segment),
      })}
      legendItems={legendItems}
      renderMarks={(scales) => (
        <>
          <Gaps {...scales} intervals={gaps} />
          {lanes.map((lane, index) => (
            <Path d={buildLanePath(index, scales)} fill={lane.color} key={lane.label} />
          ))}
        </>
      )}
      valueColumns={[laneTitle, t('duration')]}
      yAxis={{
        title: laneTitle,
        domain: [-0.5, lanes.length - 0.5],
        ticks: lanes.map(({ label }, value) => ({ value, label })),
      }}
    />
  );
}
