import type { Dog } from '@roamwell/contracts/dogs';
import type { PositionFix } from '@roamwell/contracts/tracking';
import { LOW_BATTERY_PCT } from '@roamwell/domain/tracking';
import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useDistanceText } from '@/src/features/live-map/hooks/useDistanceText';
import {
  requestPhonePosition,
  usePhonePosition,
} from '@/src/features/live-map/hooks/usePhonePosition';
import { useStatusFreshness } from '@/src/features/live-map/hooks/useStatusFreshness';
import { getDogAppearance } from '@/src/features/live-map/utils/dogAppearance';
import { useIsOffline } from '@/src/services/connectivity';
import { spacing } from '@/src/theme';
import { formatDuration } from '@/src/utils/formatTime';
import { formatSpeed } from '@/src/utils/formatUnits';

import { type FeedbackState, getTrackingProblem } from '../../utils/liveIncident';
import { FeedbackChip } from '../FeedbackStatus';
import { FigureRow } from '../FigureRow';
import { TrackingNotice } from './TrackingNotice';

function DistanceLine({ fix }: { fix: PositionFix }): ReactElement | null {
  const { t } = useTranslation('danger');
  const [isLocating, startTransition] = useTransition();
  const hasPhonePosition = usePhonePosition() !== null;
  const distanceText = useDistanceText(fix);
  if (distanceText) return <Text variant="title">{distanceText}</Text>;
  if (hasPhonePosition) return null;
  return (
    <Touchable
      disabled={isLocating}
      onPress={() => startTransition(async () => void (await requestPhonePosition()))}
      style={styles.locateButton}
    >
      <Icon name="compass-outline" tone="primary" />
      <Text tone="primary" variant="strong">
        {t('facts.showDistance')}
      </Text>
    </Touchable>
  );
}

type Props = { dog: Dog; feedbackState: FeedbackState; nowMs: number };

/** Where the dog is, and how far that can be trusted. */
export function LiveFacts({ dog, feedbackState, nowMs }: Props): ReactElement {
  const { t } = useTranslation(['danger', 'liveMap']);
  const { units } = useAccount().user;
  const { lastFix, batteryPct } = dog.status;
  const problem = getTrackingProblem(dog.status, nowMs, useIsOffline());
  const statusFreshness = useStatusFreshness(dog.householdId);
  // With any problem the zone reads "Last seen", as it does on the Map of an offline phone.
  const freshness = problem ? 'stale' : statusFreshness;
  const appearance = getDogAppearance(dog, nowMs, freshness);
  const { labelKey, icon, tone } = appearance.coveredState ?? appearance;
  return (
    <View style={styles.facts} testID="incident-facts">
      {problem && <TrackingNotice nowMs={nowMs} problem={problem} status={dog.status} />}
      {lastFix && <DistanceLine fix={lastFix} />}
      <View style={styles.chips}>
        <Chip icon={icon} label={t(`liveMap:${labelKey}`)} testID="incident-zone" tone={tone} />
        <FeedbackChip state={feedbackState} />
      </View>
      <FigureRow
        figures={[
          {
            label: t('facts.speed'),
            value: lastFix && freshness === 'current' ? formatSpeed(lastFix.speedMps, units) : null,
          },
          {
            label: t('facts.updated'),
            value:
              lastFix && t('facts.age', { age: formatDuration(nowMs - Date.parse(lastFix.ts)) }),
            tone: problem ? 'warning' : undefined,
          },
          {
            label: t('facts.battery'),
            value: batteryPct === null ? null : t('facts.percent', { percent: batteryPct }),
            tone: batteryPct !== null && batteryPct <= LOW_BATTERY_PCT ? 'error' : undefined,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  facts: { gap: spacing.sm },
  // As tall in the layout as the line of text that replaces it.
  locateButton: { alignItems: 'center', flexDirection: 'row', gap: 6, marginVertical: -7 },
});
