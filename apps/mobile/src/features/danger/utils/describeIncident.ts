import type { Units } from '@roamwell/contracts/accounts';
import type { DangerEvent, Incident, TimelineEntry } from '@roamwell/contracts/incidents';

import type { Appearance } from '@/src/components/ui/Icon';
import { describeFeedback } from '@/src/features/dogs/utils/describeFeedback';
import { i18n } from '@/src/i18n';
import { formatTime } from '@/src/utils/formatTime';
import { formatSpeed } from '@/src/utils/formatUnits';

type Description = Appearance & { title: string; subtitle?: string };

const OUTCOME_APPEARANCES = {
  backInside: { icon: 'home-outline', tone: 'safe' },
  stayedInside: { icon: 'shield-checkmark-outline', tone: 'safe' },
  stillOutside: { icon: 'alert-circle-outline', tone: 'warning' },
  unknown: { icon: 'help-circle-outline', tone: 'neutral' },
  pending: { icon: 'time-outline', tone: 'neutral' },
} as const;

const CROSSING_APPEARANCES = {
  inside: { icon: 'home-outline', tone: 'safe' },
  outside: { icon: 'exit-outline', tone: 'warning' },
  restricted: { icon: 'ban-outline', tone: 'restricted' },
} as const;

const RESPONSE_APPEARANCES = {
  responded: { icon: 'walk-outline', tone: 'primary' },
  withdrew: { icon: 'person-remove-outline', tone: 'neutral' },
  resumed: { icon: 'shield-outline', tone: 'primary' },
} as const;

export function describeOutcome(incident: Incident, timeZone: string): Description {
  const { outcome, hasLeftSafeArea, returnedAt, dogName } = incident;
  const key =
    outcome === 'backInside' && !hasLeftSafeArea ? 'stayedInside' : (outcome ?? 'pending');
  const time = returnedAt ? formatTime(returnedAt, timeZone) : '';
  return {
    ...OUTCOME_APPEARANCES[key],
    title: i18n.t(`danger:outcomes.${key}.title`),
    subtitle: i18n.t(`danger:outcomes.${key}.message`, { name: dogName, time }),
  };
}

export function describeEvent(
  { speedMps, heartRateBpm, motionStress }: DangerEvent,
  units: Units,
): Description {
  const readings = [
    heartRateBpm && i18n.t('danger:trigger.heartRate', { heartRateBpm: Math.round(heartRateBpm) }),
    motionStress && i18n.t('danger:trigger.motionStress'),
  ];
  return {
    icon: 'flash-outline',
    tone: 'error',
    title:
      speedMps === null
        ? i18n.t('danger:trigger.sprintWithoutSpeed')
        : i18n.t('danger:trigger.sprint', { speed: formatSpeed(speedMps, units) }),
    subtitle: readings.filter(Boolean).join(' · '),
  };
}

export function describeTimelineEntry(entry: TimelineEntry, units: Units): Description {
  const name =
    ('displayName' in entry && entry.displayName) || i18n.t('danger:timeline.formerMember');
  switch (entry.type) {
    case 'event':
      return describeEvent(entry, units);
    case 'crossing':
      return {
        ...CROSSING_APPEARANCES[entry.zoneState],
        title: i18n.t(`danger:timeline.crossings.${entry.zoneState}`, {
          fenceName: entry.fenceName,
        }),
      };
    case 'feedback': {
      const { title: feedback, ...appearance } = describeFeedback(entry);
      return {
        ...appearance,
        title: i18n.t(`danger:timeline.feedback.${entry.source}`, { feedback }),
      };
    }
    case 'command':
      return {
        icon: 'megaphone-outline',
        tone: entry.status === 'failed' ? 'error' : 'primary',
        title: i18n.t('danger:timeline.command', {
          name,
          kind: i18n.t(`commands:kinds.${entry.kind}`),
        }),
        subtitle: entry.failureReason ?? i18n.t(`commands:statuses.${entry.status}`),
      };
    case 'ended':
      return {
        icon: 'flag-outline',
        tone: 'neutral',
        title: i18n.t('danger:timeline.ended'),
        subtitle: i18n.t(`danger:timeline.endReasons.${entry.reason}`),
      };
    default:
      return {
        ...RESPONSE_APPEARANCES[entry.type],
        title: i18n.t(`danger:timeline.${entry.type}`, { name }),
      };
  }
}
