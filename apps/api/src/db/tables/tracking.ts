import type { FeedbackEvent } from '@roamwell/contracts/feedback';
import type { FixZone } from '@roamwell/domain/danger';
import type { DogState } from '@roamwell/domain/tracking';
import type { JSONColumnType } from 'kysely';

export type TrackingTables = {
  dogStates: {
    dogId: string;
    householdId: string;
    state: JSONColumnType<DogState>;
    nextDeadlineAt: Date | null;
  };
  fixes: FixZone & {
    dogId: string;
    ts: Date;
    collarId: string;
    lat: number;
    lng: number;
    accuracyM: number;
    speedMps: number;
  };
  feedbackEvents: Pick<FeedbackEvent, 'eventId' | 'source' | 'kind'> & {
    dogId: string;
    ts: Date;
    intensity: number | null;
  };
};
