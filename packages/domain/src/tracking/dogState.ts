import type { AlertContent } from '@roamwell/contracts/alerts';
import type { ReportedFix, UplinkOf } from '@roamwell/contracts/collarMessages';
import type { IncidentEndReason } from '@roamwell/contracts/incidents';
import type {
  ActivityState,
  FeedbackMode,
  PositionFix,
  ZoneState,
} from '@roamwell/contracts/tracking';

import type { Position } from '../geometry';
import type { ZoneFence } from '../zones';

export type ZoneAlertKind = 'fenceExit' | 'restrictedEntry';
export type ZoneAlertCause = Extract<AlertContent, { kind: ZoneAlertKind }>['payload']['cause'];

export type UsableFix = Position & {
  timeMs: number;
  accuracyM: number;
  activityState?: ActivityState;
  /** Set when the position is past a boundary and the zone state ignored it. */
  isDrift?: true;
};

export type IncidentState = {
  id: string;
  startedAtMs: number;
  /** The latest event, and the end of its timer. */
  eventId: string;
  endsAtMs: number;
  /** Absent during Danger. */
  end?: { timeMs: number; reason: IncidentEndReason };
};

/**
 * Stored as JSON and rewritten with every batch, so a field is absent unless its rule needs it.
 * Nested values are immutable: a rule replaces them.
 */
export type DogState = {
  revision: number;

  lastFix?: PositionFix;
  activityState?: ActivityState;
  usableFix?: UsableFix;

  zoneState: ZoneState;
  hasSafeFence: boolean;
  /** The fence that contains the dog or, while Outside, the one that it left. */
  fenceName?: string;

  /** The last alert of each kind. */
  zoneAlerts?: Partial<Record<ZoneAlertKind, { timeMs: number; isReturnConfirmed: boolean }>>;
  /** The time of the newest zone alert that has no return time yet. */
  openAlertAtMs?: number;
  /** When the dog came back Inside; kept until the return is confirmed. */
  returnedAtMs?: number;
  /** A suppressed transition into `zoneState`. It alerts at `dueAtMs` if no usable fix follows. */
  pendingAlert?: { cause: ZoneAlertCause; dueAtMs?: number };

  pause?: { startMs: number; untilMs: number; userId: string };
  /** Ended pauses that a buffered fix can still fall into, oldest first. */
  endedPauses?: [startMs: number, endMs: number][];

  /** The latest incident. It stays after its end, since a late event can belong to it. */
  incident?: IncidentState;
  recentDangerEventIds?: string[];

  collarStatus?: {
    timeMs: number;
    batteryPct: number;
    charging: boolean;
    feedbackMode?: FeedbackMode;
    feedbackModeAtMs?: number;
  };
  /** The lowest battery threshold that has fired and not rearmed. Higher ones are disarmed too. */
  firedThresholdPct?: number;

  lastSeenAtMs?: number;
  /** `silent` is Offline with the alert still to come. */
  outage?: 'silent' | 'alerted';
  /** The server time from which a fix is expected; absent once the lost position has alerted. */
  awaitingFixSinceMs?: number;
  /** Kept while a server restart postpones an offline alert. */
  listeningSinceMs?: number;
};

export type TrackedFix = PositionFix & Pick<ReportedFix, 'activityState'>;
export type CollarStatusReport = Omit<UplinkOf<'collarStatus'>, 'type'>;
export type DangerReport = Omit<UplinkOf<'danger'>, 'type'> & { ts: string };

export type DogEvent =
  /** Any uplink message. `fix`, `collarStatus` and `danger` imply it. */
  | { type: 'contact' }
  | { type: 'fix'; fix: TrackedFix }
  | { type: 'collarStatus'; status: CollarStatusReport }
  | { type: 'danger'; report: DangerReport; newIncidentId: string }
  | { type: 'dangerResumed'; eventId: string }
  | { type: 'fencesChanged' }
  | { type: 'pauseStarted'; until: string; userId: string }
  | { type: 'pauseEnded' }
  /** A collar was claimed for the dog or released from it. */
  | { type: 'collarChanged' }
  /** `listeningSinceMs` is the time since which the server has been able to receive uplinks. */
  | { type: 'tick'; listeningSinceMs: number };

/** Effects apply in order: `returned` closes only the zone alerts before it. */
export type DogEffect =
  | { type: 'alert'; content: AlertContent }
  | { type: 'returned'; returnedAt: string }
  | { type: 'incident'; incident: IncidentState }
  | { type: 'dangerEvent'; report: DangerReport; incidentId: string | null };

export type ReducerContext = { nowMs: number; fences: readonly ZoneFence[] };

/** One event's work in progress. `state` is a shallow copy that the rules assign to. */
export type Reduction = ReducerContext & { state: DogState; effects: DogEffect[] };

export function createDogState(): DogState {
  return { revision: 0, zoneState: 'unknown', hasSafeFence: false };
}
