import type { Dog } from '@roamwell/contracts/dogs';
import { getDisplayState, getSignalProblem } from '@roamwell/domain/tracking';

import type { IconName } from '@/src/components/ui/Icon';
import type { liveMap } from '@/src/i18n/en/liveMap';
import type { Tone } from '@/src/theme';

type StateName = keyof typeof liveMap.states;
type ZoneName = keyof typeof liveMap.pastStates;

/**
 * `refreshing`: the status predates this launch or return to the foreground, and its refetch has not
 * succeeded yet. `stale`: no newer status can arrive.
 */
export type StatusFreshness = 'current' | 'refreshing' | 'stale';

export type StateAppearance = {
  labelKey: `states.${StateName}` | `pastStates.${ZoneName}`;
  icon: IconName;
  tone: Tone;
};
/** `coveredState` is what Danger or Offline takes precedence over. */
export type DogAppearance = StateAppearance & { coveredState?: StateAppearance };

const STATE_STYLES: Record<StateName, Omit<StateAppearance, 'labelKey'>> = {
  inside: { icon: 'shield-checkmark', tone: 'safe' },
  outside: { icon: 'alert-circle', tone: 'warning' },
  restricted: { icon: 'ban', tone: 'restricted' },
  danger: { icon: 'warning', tone: 'danger' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  unknown: { icon: 'hourglass-outline', tone: 'neutral' },
  noFence: { icon: 'shield-outline', tone: 'neutral' },
  noCollar: { icon: 'link-outline', tone: 'neutral' },
};

function describeState(name: StateName): StateAppearance {
  return { ...STATE_STYLES[name], labelKey: `states.${name}` };
}

function describePastZone(zone: ZoneName): StateAppearance {
  const tone = zone === 'inside' ? 'neutral' : STATE_STYLES[zone].tone;
  return { labelKey: `pastStates.${zone}`, icon: 'time-outline', tone };
}

/** Inside is green only while the phone and the collar are in contact and the fix is recent. */
export function getDogAppearance(
  { collarId, status }: Pick<Dog, 'collarId' | 'status'>,
  nowMs: number,
  freshness: StatusFreshness,
): DogAppearance {
  if (!collarId) return describeState('noCollar');
  const { zoneState, hasSafeFence } = status;
  const hasNoFence = zoneState === 'outside' && !hasSafeFence;
  const zone = hasNoFence || zoneState === 'unknown' ? undefined : zoneState;

  const displayState = getDisplayState(status, nowMs);
  if (displayState === 'danger') {
    const coveredDog = { collarId, status: { ...status, danger: null } };
    const coveredState = getDogAppearance(coveredDog, nowMs, freshness);
    return { ...describeState('danger'), coveredState };
  }
  // While refreshing, the status's age measures how long the app was closed, not collar silence.
  if ((freshness === 'refreshing' ? status.displayState : displayState) === 'offline')
    return { ...describeState('offline'), coveredState: zone && describePastZone(zone) };
  if (!zone) return describeState(hasNoFence ? 'noFence' : 'unknown');
  if (freshness !== 'current') return describePastZone(zone);
  if (zone === 'inside' && getSignalProblem(status, nowMs))
    return { ...describePastZone(zone), labelKey: 'states.inside' };
  return describeState(zone);
}
