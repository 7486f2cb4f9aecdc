import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type ReminderRow = Tables['healthReminders'];
export type ReminderWithDog = ReminderRow & { dogName: string; householdId: string };

/** Lists the reminders that are open or closed on or after `sinceDate`, oldest first. */
export function listRecentReminders(
  db: Database,
  dogIds: string[],
  sinceDate: string,
): Promise<ReminderRow[]> {
  return db
    .selectFrom('healthReminders')
    .selectAll()
    .where('dogId', 'in', dogIds)
    .where(({ eb, or }) => or([eb('status', '=', 'open'), eb('closedDate', '>=', sinceDate)]))
    .orderBy('date')
    .orderBy('ts')
    .orderBy('metric')
    .execute();
}

/** Lists open reminders first, then the newest. */
export function listReminderRows(
  db: Database,
  filter: { dogId: string } | { id: string },
  limit: number,
): Promise<ReminderWithDog[]> {
  return db
    .selectFrom('healthReminders')
    .innerJoin('dogs', 'dogs.id', 'dogId')
    .selectAll('healthReminders')
    .select(['dogs.name as dogName', 'householdId'])
    .where(({ eb }) =>
      'id' in filter ? eb('healthReminders.id', '=', filter.id) : eb('dogId', '=', filter.dogId),
    )
    .orderBy(sql`status = 'open'`, 'desc')
    .orderBy('date', 'desc')
    .orderBy('metric')
    .limit(limit)
    .execute();
}

/** A reminder that closes must precede the next open one of its metric. */
export async function upsertReminders(db: Database, reminders: ReminderRow[]): Promise<void> {
  await sql`
    INSERT INTO health_reminders
      (id, dog_id, metric, date, ts, evidence, status, closed_date, recovery_day_count)
    SELECT * FROM json_to_recordset(${JSON.stringify(reminders)}) AS input (
      id uuid, "dogId" uuid, metric text, date date, ts timestamptz, evidence jsonb,
      status text, "closedDate" date, "recoveryDayCount" integer
    )
    ON CONFLICT (id) DO UPDATE SET evidence = excluded.evidence, status = excluded.status,
      closed_date = excluded.closed_date, recovery_day_count = excluded.recovery_day_count
  `.execute(db);
}

export async function listReminderNotificationIds(
  db: Database,
  reminders: ReminderRow[],
): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    SELECT notifications.id FROM alerts JOIN notifications ON alert_id = alerts.id
    WHERE dog_id = ANY(${reminders.map(({ dogId }) => dogId)})
      AND payload ->> 'reminderId' = ANY(${reminders.map(({ id }) => id)})
  `.execute(db);
  return rows.map(({ id }) => id);
}
