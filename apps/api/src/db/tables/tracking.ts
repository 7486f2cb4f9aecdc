import type { JSONColumnType } from 'kysely';

export type TrackingTables = {
  dogStates: {
    dogId: string;
    householdId: string;
    state: JSONColumnType<object>;
    nextDeadlineAt: Date | null;
  };
};
