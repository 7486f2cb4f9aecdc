import type { Alert } from '@roamwell/contracts/alerts';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

/** Selects among the alerts of the households that `userId` belongs to. */
export type AlertFilter = {
  userId: string;
  householdId?: string;
  alertId?: string;
  incidentId?: string;
};
export type AlertSortKey = { tsMs: number; sequenceNumber: number };
export type AlertSubject = { dogName: string; timeZone: string };
export type DogReturn = { dogId: string; returnedAt: string };

type AlertQuery = SelectQueryBuilder<Tables, 'alerts', object>;
type AlertRow = Selectable<Tables['alerts']> & { readBy: string[] };

const readByColumn = sql<string[]>`
  ARRAY(SELECT user_id::text FROM alert_reads WHERE alert_id = alerts.id ORDER BY user_id)
`.as('readBy');

function buildAlert({ sequenceNumber, recipientId, ts, ...columns }: AlertRow): Alert {
  return { ...columns, ts: ts.toISOString() } as Alert;
}

function selectAlerts(
  db: Database,
  { userId, householdId, alertId, incidentId }: AlertFilter,
): AlertQuery {
  const householdIds = db
    .selectFrom('memberships')
    .select('memberships.householdId')
    .where('memberships.userId', '=', userId);
  let query = db
    .selectFrom('alerts')
    .where('alerts.householdId', 'in', householdIds)
    .where(sql<boolean>`(recipient_id IS NULL OR recipient_id = ${userId})`);
  if (householdId !== undefined) query = query.where('alerts.householdId', '=', householdId);
  if (alertId !== undefined) query = query.where('alerts.id', '=', alertId);
  if (incidentId !== undefined) query = query.where(sql`payload ->> 'incidentId'`, '=', incidentId);
  return query;
}

function selectUnreadAlerts(db: Database, filter: AlertFilter): AlertQuery {
  return selectAlerts(db, filter).where(
    sql<boolean>`NOT EXISTS (
      SELECT FROM alert_reads WHERE alert_id = alerts.id AND user_id = ${filter.userId}
    )`,
  );
}

/** Returns what an alert's text needs, by dog id. */
export async function findAlertSubjects(
  db: Database,
  dogIds: string[],
): Promise<Map<string, AlertSubject>> {
  const rows = await db
    .selectFrom('dogs')
    .innerJoin('households', 'households.id', 'dogs.householdId')
    .select(['dogs.id', 'dogs.name as dogName', 'households.timeZone'])
    .where('dogs.id', '=', sql<string>`ANY(${dogIds})`)
    .execute();
  return new Map(rows.map(({ id, ...subject }) => [id, subject]));
}

export async function insertAlerts(db: Database, alerts: Alert[]): Promise<void> {
  await sql`
    INSERT INTO alerts (id, household_id, dog_id, kind, ts, title, message, payload)
    SELECT * FROM json_to_recordset(${JSON.stringify(alerts)}) AS input (
      id uuid, "householdId" uuid, "dogId" uuid, kind text, ts timestamptz,
      title text, message text, payload jsonb
    )
  `.execute(db);
}

/** Stores `alert` in place of the recipient's previous test alert. */
export async function replaceTestAlert(
  db: Database,
  recipientId: string,
  { id, householdId, kind, ts, title, message, payload }: Alert,
): Promise<void> {
  await db.deleteFrom('alerts').where('recipientId', '=', recipientId).execute();
  await db
    .insertInto('alerts')
    .values({
      id,
      householdId,
      recipientId,
      kind,
      ts: new Date(ts),
      title,
      message,
      payload: JSON.stringify(payload),
    })
    .execute();
}

/** Gives each alert that awaits a return the first one at or after its `ts`, and returns those. */
export async function updateReturnTimes(db: Database, returns: DogReturn[]): Promise<Alert[]> {
  const { rows } = await sql<AlertRow>`
    UPDATE alerts SET payload = payload || jsonb_build_object('returnedAt', matches."returnedAt")
    FROM (
      SELECT DISTINCT ON (alerts.id) alerts.id, input."returnedAt"
      FROM json_to_recordset(${JSON.stringify(returns)}) AS input ("dogId" uuid, "returnedAt" text)
      JOIN alerts ON alerts.dog_id = input."dogId" AND alerts.ts <= input."returnedAt"::timestamptz
      WHERE alerts.payload -> 'returnedAt' = 'null'
      ORDER BY alerts.id, input."returnedAt"::timestamptz
    ) AS matches
    WHERE alerts.id = matches.id
    RETURNING alerts.*, ${readByColumn}
  `.execute(db);
  return rows.map(buildAlert);
}

export async function findAlert(db: Database, filter: AlertFilter): Promise<Alert | undefined> {
  const row = await selectAlerts(db, filter).selectAll().select(readByColumn).executeTakeFirst();
  return row && buildAlert(row);
}

export async function findAlertsById(db: Database, ids: string[]): Promise<Map<string, Alert>> {
  const rows = await db
    .selectFrom('alerts')
    .selectAll()
    .select(readByColumn)
    .where('id', '=', sql<string>`ANY(${ids})`)
    .execute();
  return new Map(rows.map((row) => [row.id, buildAlert(row)]));
}

/** Lists up to `limit` alerts that sort before `before`, newest first. */
export async function listAlertPage(
  db: Database,
  filter: AlertFilter,
  limit: number,
  before: AlertSortKey | undefined,
): Promise<{ alert: Alert; sortKey: AlertSortKey }[]> {
  let query = selectAlerts(db, filter);
  if (before) {
    query = query.where(
      sql<boolean>`(ts, sequence_number) < (${new Date(before.tsMs)}, ${before.sequenceNumber})`,
    );
  }
  const rows = await query
    .selectAll()
    .select(readByColumn)
    .orderBy('ts', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    alert: buildAlert(row),
    sortKey: { tsMs: row.ts.getTime(), sequenceNumber: row.sequenceNumber },
  }));
}

export async function countUnreadAlerts(db: Database, filter: AlertFilter): Promise<number> {
  const { unreadCount } = await selectUnreadAlerts(db, filter)
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .executeTakeFirstOrThrow();
  return unreadCount;
}

/** Marks the matching alerts as read, and returns the ids of the households where any changed. */
export async function insertAlertReads(db: Database, filter: AlertFilter): Promise<string[]> {
  // The row lock skips an alert that is being deleted, which would fail the foreign key.
  const unreadAlerts = selectUnreadAlerts(db, filter)
    .select(['id', 'householdId'])
    .orderBy('id')
    .forKeyShare();
  const { rows } = await sql<{ householdId: string }>`
    WITH unread AS ${unreadAlerts}, inserted AS (
      INSERT INTO alert_reads (alert_id, user_id)
      SELECT id, ${filter.userId}::uuid FROM unread
      ON CONFLICT DO NOTHING
    )
    SELECT DISTINCT household_id FROM unread
  `.execute(db);
  return rows.map(({ householdId }) => householdId);
}
