import type { Alert } from '@roamwell/contracts/alerts';
import type { Generated, JSONColumnType } from 'kysely';

export type NotificationChannel = 'push' | 'email';

export type AlertTables = {
  alerts: {
    id: string;
    sequenceNumber: Generated<number>;
    householdId: string;
    dogId: string | null;
    /** Set on a test alert, which only this user sees. */
    recipientId: string | null;
    kind: Alert['kind'];
    ts: Date;
    title: string;
    message: string;
    payload: JSONColumnType<Alert['payload']>;
  };
  alertReads: { alertId: string; userId: string };
  notifications: {
    id: Generated<number>;
    alertId: string;
    userId: string;
    householdId: string;
    channel: NotificationChannel;
    dueAt: Date;
    confirmedDueAt: Date | null;
    isRepeat: boolean;
    attemptCount: Generated<number>;
  };
};
