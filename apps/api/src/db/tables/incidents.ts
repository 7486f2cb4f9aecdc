import type {
  IncidentCause,
  IncidentEndReason,
  IncidentSummary,
  InjurySign,
} from '@roamwell/contracts/incidents';
import type { Position } from '@roamwell/domain/geometry';
import type { Generated } from 'kysely';

/** `inputKey` identifies the data that `summary` was computed from. */
export type SummaryCache = { inputKey: string; summary: IncidentSummary };

export type IncidentTables = {
  incidents: {
    id: string;
    dogId: string;
    startedAt: Date;
    reportedAt: Date;
    eventId: string;
    endsAt: Date;
    endedAt: Date | null;
    endReason: IncidentEndReason | null;
    cause: IncidentCause | null;
    note: Generated<string>;
    injurySigns: InjurySign[] | null;
    summaryCache: SummaryCache | null;
  };
  dangerEvents: {
    dogId: string;
    eventId: string;
    incidentId: string | null;
    ts: Date;
    speedMps: number | null;
    heartRateBpm: number | null;
    motionStress: boolean;
    position: Position | null;
  };
  incidentActions: {
    id: Generated<number>;
    incidentId: string;
    userId: string;
    type: 'responded' | 'withdrew' | 'resumed';
    ts: Date;
  };
};
