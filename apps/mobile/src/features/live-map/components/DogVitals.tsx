import type { Dog } from '@roamwell/contracts/dogs';
import type { ActivityState } from '@roamwell/contracts/tracking';
import { HOUR_MS } from '@roamwell/domain/time';
import { getSignalProblem } from '@roamwell/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/src/components/ui/Icon';
import { IconText } from '@/src/components/ui/IconText';
import { Text } from '@/src/components/ui/Text';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { useServerNow } from '@/src/hooks/useServerNow';
import { spacing } from '@/src/theme';
import { formatDateTime, formatDuration, formatTime } from '@/src/utils/formatTime';

import { useStatusFreshness } from '../hooks/useStatusFreshness';
import { BatteryLevel } from './BatteryLevel';

/** An older time is ambiguous without its date. */
const MAX_TIME_ONLY_AGE_MS = 12 * HOUR_MS;

const ACTIVITY_ICONS: Record<ActivityState, IconName> = {
  run: 'flash-outline',
  walk: 'paw-outline',
  rest: 'moon-outline',
  jump: 'trending-up-outline',
};

type Props = { dog: Dog };

/** Live activity, battery and signal age, with the cause when the location is out of date. */
export function DogVitals({ dog }: Props): ReactElement | null {
  const { t } = useTranslation('liveMap');
  const { timeZone } = useHousehold(dog.householdId);
  const nowMs = useServerNow();
  const freshness = useStatusFreshness(dog.householdId);
  const { activityState, batteryPct, charging, lastFix, lastUsableFixAt } = dog.status;
  const signalProblem = freshness === 'refreshing' ? null : getSignalProblem(dog.status, nowMs);
  if (!dog.collarId || (!lastFix && batteryPct === null && !signalProblem)) return null;

  function describeSignal(problem: string): string {
    if (!lastUsableFixAt) return problem;
    const isRecent = nowMs - Date.parse(lastUsableFixAt) < MAX_TIME_ONLY_AGE_MS;
    const time = (isRecent ? formatTime : formatDateTime)(lastUsableFixAt, timeZone);
    return t('signal.withTime', { problem, time });
  }

  const isActivityLive = signalProblem !== 'noSignal' && freshness === 'current' && !charging;
  return (
    <View style={styles.items}>
      {activityState && isActivityLive && (
        <IconText icon={ACTIVITY_ICONS[activityState]} text={t(`activities.${activityState}`)} />
      )}
      {batteryPct !== null && <BatteryLevel isCharging={charging} percent={batteryPct} />}
      {lastFix && (
        <Text isSecondary style={styles.age} variant="caption">
          {t('updated', { age: formatDuration(nowMs - Date.parse(lastFix.ts)) })}
        </Text>
      )}
      {signalProblem && (
        <IconText
          icon="cellular-outline"
          text={describeSignal(t(`signal.${signalProblem}`))}
          tone="warning"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two digits, so that the line does not wrap and unwrap as the age ticks.
  age: { minWidth: 114 },
  items: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
});
