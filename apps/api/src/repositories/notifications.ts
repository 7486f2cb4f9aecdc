import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import type { NotificationChannel } from '../db/tables/alerts';

export type PlannedNotification = {
  alertId: string;
  householdId: string;
  channel: NotificationChannel;
  dueAt: Date;
  /** Replaces `dueAt` when a device confirms the push; null cancels the notification instead. */
  confirmedDueAt: Date | null;
  isRepeat: boolean;
};

export type LeasedNotification = {
  id: number;
  alertId: string;
  userId: string;
  email: string;
  timeZone: string;
  isRepeat: boolean;
  isMuted: boolean;
  /** Includes the attempt that holds the lease. */
  attemptCount: number;
};

/** Statements that change several rows lock them in id order, so that they cannot deadlock. */
function lockNotifications(
  db: Database,
): SelectQueryBuilder<Tables, 'notifications', { id: number }> {
  return db.selectFrom('notifications').select('id').orderBy('id').forUpdate();
}

/**
 * Call before a deletion that cascades to notifications. A cascade locks rows in no fixed order,
 * so it would deadlock with the delivery worker or with marking alerts as read.
 */
export async function lockHouseholdNotifications(
  db: Database,
  householdIds: string[],
): Promise<void> {
  await db
    .selectFrom('alerts')
    .select('id')
    .where('householdId', 'in', householdIds)
    .orderBy('id')
    .forUpdate()
    .execute();
  await lockNotifications(db).where('householdId', 'in', householdIds).execute();
}

/** Inserts each of `notifications` once for every user of its household, or for `recipientId` alone. */
export async function insertNotifications(
  db: Database,
  notifications: PlannedNotification[],
  recipientId?: string,
): Promise<void> {
  await sql`
    INSERT INTO notifications
      (alert_id, household_id, channel, due_at, confirmed_due_at, is_repeat, user_id)
    SELECT input.*, memberships.user_id
    FROM json_to_recordset(${JSON.stringify(notifications)}) AS input (
      "alertId" uuid, "householdId" uuid, channel text,
      "dueAt" timestamptz, "confirmedDueAt" timestamptz, "isRepeat" boolean
    )
    JOIN memberships ON memberships.household_id = input."householdId"
    ${recipientId ? sql`WHERE memberships.user_id = ${recipientId}` : sql``}
    FOR KEY SHARE OF memberships
  `.execute(db);
}

/** Moves up to `limit` due rows to `leaseEnd`, and returns them in the order of their alerts. */
export async function leaseNotifications(
  db: Database,
  lease: { channel: NotificationChannel; now: Date; leaseEnd: Date; limit: number },
): Promise<LeasedNotification[]> {
  const { rows } = await sql<LeasedNotification>`
    WITH due AS (
      SELECT id FROM notifications
      WHERE channel = ${lease.channel} AND due_at <= ${lease.now}
      ORDER BY due_at LIMIT ${lease.limit}
      FOR UPDATE SKIP LOCKED
    ), leased AS (
      UPDATE notifications SET due_at = ${lease.leaseEnd}, attempt_count = attempt_count + 1
      WHERE id IN (SELECT id FROM due)
      RETURNING *
    )
    SELECT leased.id, leased.alert_id, leased.user_id, leased.attempt_count, leased.is_repeat,
      users.email, households.time_zone, alerts.kind = ANY(users.muted_alert_kinds) AS is_muted
    FROM leased
    JOIN alerts ON alerts.id = leased.alert_id
    JOIN users ON users.id = leased.user_id
    JOIN households ON households.id = leased.household_id
    ORDER BY alerts.sequence_number
  `.execute(db);
  return rows;
}

export async function updateNotificationDueTime(
  db: Database,
  id: number,
  dueAt: Date,
): Promise<void> {
  await db.updateTable('notifications').set({ dueAt }).where('id', '=', id).execute();
}

export async function deleteNotifications(db: Database, ids: number[]): Promise<void> {
  const lockedIds = lockNotifications(db).where('id', '=', sql<number>`ANY(${ids})`);
  await db.deleteFrom('notifications').where('id', 'in', lockedIds).execute();
}

export async function deleteReadNotifications(db: Database, userId: string): Promise<void> {
  const readAlertIds = db
    .selectFrom('alertReads')
    .select('alertReads.alertId')
    .where('alertReads.userId', '=', userId);
  const lockedIds = lockNotifications(db)
    .where('userId', '=', userId)
    .where('alertId', 'in', readAlertIds);
  await db.deleteFrom('notifications').where('id', 'in', lockedIds).execute();
}

/** Postpones or cancels the user's pending notifications, as each row's `confirmedDueAt` says. */
export async function applyDeliveryConfirmation(
  db: Database,
  userId: string,
  alertId: string,
): Promise<void> {
  const lockedIds = lockNotifications(db)
    .where('userId', '=', userId)
    .where('alertId', '=', alertId);
  await sql`
    WITH locked AS ${lockedIds}, cancelled AS (
      DELETE FROM notifications WHERE id IN (SELECT id FROM locked) AND confirmed_due_at IS NULL
    )
    UPDATE notifications SET due_at = confirmed_due_at
    WHERE id IN (SELECT id FROM locked) AND confirmed_due_at > due_at
  `.execute(db);
}
