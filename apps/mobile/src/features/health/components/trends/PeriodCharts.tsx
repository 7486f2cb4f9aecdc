import { MIN_VALID_DAY_SAMPLES } from '@roamwell/domain/health';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/feedback/Banner';
import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { spacing } from '@/src/theme';

import type { Period } from '../../hooks/usePeriod';
import { formatHoursMinutes } from '../../utils/formatHealth';
import { ActivityCharts } from './ActivityCharts';
import { DayTimeline } from './DayTimeline';
import { MarkerList } from './MarkerList';

type Props = { dogId: string; query: Period['query']; onOpenDay: (date: string) => void };

export function PeriodCharts({ dogId, query, onOpenDay }: Props): ReactElement {
  const { t } = useTranslation('health');
  const { data: activity, isPlaceholderData } = query;
  if (!activity) return <SectionFallback query={query} />;
  const isDay = activity.range === 'day';
  return (
    <View
      aria-busy={isPlaceholderData}
      style={[styles.charts, isPlaceholderData && styles.loading]}
    >
      {isDay && <DayTimeline activity={activity} />}
      <ActivityCharts activity={activity} onOpenDay={onOpenDay} />
      <Banner
        icon="information-circle-outline"
        isStatic
        message={
          isDay
            ? t('method.day')
            : t('method.period', { duration: formatHoursMinutes(MIN_VALID_DAY_SAMPLES) })
        }
        title={t(isDay ? 'charts.dayHint' : 'charts.periodHint')}
        tone="neutral"
      />
      <MarkerList dogId={dogId} markers={activity.markers} />
    </View>
  );
}

const styles = StyleSheet.create({ charts: { gap: spacing.lg }, loading: { opacity: 0.5 } });
