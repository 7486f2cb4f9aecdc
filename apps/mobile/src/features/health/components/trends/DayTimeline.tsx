import type { Activity } from '@roamwell/contracts/healthActivity';
import type { ActivityState } from '@roamwell/contracts/tracking';
import { MINUTE_MS } from '@roamwell/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Segment, TimelineChart } from '@/src/components/charts/TimelineChart';
import { useColors } from '@/src/theme';

import { formatHoursMinutes } from '../../utils/formatHealth';
import { createClockAxis } from '../../utils/timeAxes';

const LANE_STATES: ActivityState[] = ['rest', 'walk', 'run', 'jump'];

type Props = { activity: Activity };

export function DayTimeline({ activity }: Props): ReactElement {
  const { t } = useTranslation(['health', 'charts']);
  const colors = useColors();
  const {
    timeline,
    days: [{ wearMinutes }],
  } = activity;
  const gapMinutes = timeline.reduce(
    (sum, { state, durationMinutes }) => (state ? sum : sum + durationMinutes),
    0,
  );
  const segments = timeline.map(({ startTs, durationMinutes, state }): Segment => {
    const startMs = Date.parse(startTs);
    return {
      startMs,
      endMs: startMs + durationMinutes * MINUTE_MS,
      laneIndex: state && LANE_STATES.indexOf(state),
    };
  });
  return (
    <TimelineChart
      {...createClockAxis(activity)}
      icon="time-outline"
      lanes={LANE_STATES.map((state) => ({
        label: t(`states.${state}`),
        color: colors.series[state],
      }))}
      laneTitle={t('axes.state')}
      points={segments}
      summary={{
        caption: t('totals.wear'),
        value: wearMinutes > 0 ? formatHoursMinutes(wearMinutes) : t('charts:noData'),
        detail:
          gapMinutes > 0
            ? t('summary.gaps', { value: formatHoursMinutes(gapMinutes) })
            : t('summary.noGaps'),
      }}
      title={t('charts.timeline')}
      tone="neutral"
    />
  );
}
