import type { Alert } from '@roamwell/contracts/alerts';
import type { JSONColumnType } from 'kysely';

export type AlertTables = {
  alerts: {
    id: string;
    householdId: string;
    dogId: string;
    kind: Alert['kind'];
    ts: Date;
    payload: JSONColumnType<Alert['payload']>;
  };
};
