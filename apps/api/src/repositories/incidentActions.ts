import { type Insertable, sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

type ResponderRow = { incidentId: string; userId: string; displayName: string; ts: Date };

export async function insertIncidentAction(
  db: Database,
  action: Insertable<Tables['incidentActions']>,
): Promise<void> {
  await db.insertInto('incidentActions').values(action).execute();
}

/** Earliest first. A user who has left the household is no longer responding. */
export async function listResponders(db: Database, incidentIds: string[]): Promise<ResponderRow[]> {
  const { rows } = await sql<ResponderRow>`
    SELECT latest.incident_id, latest.user_id, users.display_name, latest.ts
    FROM (
      SELECT DISTINCT ON (incident_id, user_id) * FROM incident_actions
      WHERE incident_id = ANY(${incidentIds}) AND type <> 'resumed'
      ORDER BY incident_id, user_id, id DESC
    ) AS latest
    JOIN users ON users.id = latest.user_id
    JOIN incidents ON incidents.id = latest.incident_id
    JOIN dogs ON dogs.id = incidents.dog_id
    JOIN memberships ON (memberships.user_id, memberships.household_id) = (users.id, dogs.household_id)
    WHERE latest.type = 'responded'
    ORDER BY latest.id
  `.execute(db);
  return rows;
}
