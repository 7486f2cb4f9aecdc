import type { HealthOverview } from '@roamwell/contracts/healthActivity';
import { MIN_VALID_DAY_SAMPLES } from '@roamwell/domain/health';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { type DogRecord, useDog } from '@/src/features/dogs/hooks/useDogs';
import { DogVitals } from '@/src/features/live-map/components/DogVitals';
import { spacing, useColors } from '@/src/theme';
import { formatDateTime, formatTime } from '@/src/utils/formatTime';

import { formatHoursMinutes, formatMinuteCount } from '../../utils/formatHealth';
import { LabeledProgressBar } from '../ProgressBar';

/** A leaf, so that a fix re-renders nothing else. */
function LiveActivity({ dogId }: { dogId: string }): ReactElement | undefined {
  const dog = useDog(dogId);
  return dog && <DogVitals dog={dog} />;
}

type Props = { dog: DogRecord; overview: HealthOverview };

export function ComparisonCard({ dog, overview }: Props): ReactElement {
  const { t } = useTranslation(['health', 'charts']);
  const colors = useColors();
  const { asOf, timeZone, comparison, today, usualSoFar, validDayCount, requiredDayCount } =
    overview;
  const maxMinutes = Math.max(today.activeMinutes, overview.usualDay?.activeMinutes ?? 0, 1);
  return (
    <Card>
      <View style={styles.heading}>
        <Text isSecondary variant="micro">
          {formatDateTime(asOf, timeZone)}
        </Text>
        <Text role="heading" variant="title">
          {t(`comparison.${comparison}`, { name: dog.name })}
        </Text>
        <LiveActivity dogId={dog.id} />
      </View>
      {usualSoFar ? (
        <>
          <LabeledProgressBar
            color={colors.accent}
            fraction={today.activeMinutes / maxMinutes}
            label={t('comparison.soFar')}
            value={
              today.wearMinutes > 0 ? formatMinuteCount(today.activeMinutes) : t('charts:noData')
            }
          />
          <LabeledProgressBar
            color={colors.controlBorder}
            fraction={usualSoFar.activeMinutes / maxMinutes}
            label={t('comparison.usualSoFar', { time: formatTime(asOf, timeZone) })}
            value={formatMinuteCount(usualSoFar.activeMinutes)}
          />
        </>
      ) : (
        <>
          <LabeledProgressBar
            fraction={validDayCount / requiredDayCount}
            label={t('baseline.collecting')}
            segmentCount={requiredDayCount}
            value={t('baseline.progress', { count: validDayCount, total: requiredDayCount })}
          />
          <Text isSecondary variant="caption">
            {t('baseline.explanation', {
              duration: formatHoursMinutes(MIN_VALID_DAY_SAMPLES),
              total: requiredDayCount,
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
