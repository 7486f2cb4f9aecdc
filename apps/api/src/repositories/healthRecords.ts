import type { HealthNote, WeightEntry } from '@roamwell/contracts/healthRecords';
import type { DateRange } from '@roamwell/domain/health';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

/** Newest first. */
export async function listNoteRows(
  db: Database,
  dogId: string,
  { id, startDate, endDate }: Partial<DateRange & { id: string }> = {},
): Promise<HealthNote[]> {
  let query = db.selectFrom('healthNotes').selectAll().where('dogId', '=', dogId);
  if (id) query = query.where('id', '=', id);
  if (startDate) query = query.where('date', '>=', startDate);
  if (endDate) query = query.where('date', '<=', endDate);
  const rows = await query.orderBy('date', 'desc').orderBy('createdAt', 'desc').execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function upsertNote(db: Database, note: Tables['healthNotes']): Promise<void> {
  await db
    .insertInto('healthNotes')
    .values(note)
    .onConflict((conflict) =>
      conflict.columns(['dogId', 'id']).doUpdateSet({ date: note.date, text: note.text }),
    )
    .execute();
}

export async function deleteNoteRow(db: Database, dogId: string, id: string): Promise<void> {
  await db.deleteFrom('healthNotes').where('dogId', '=', dogId).where('id', '=', id).execute();
}

/** Oldest first. */
export function listWeightEntries(db: Database, dogId: string): Promise<WeightEntry[]> {
  return db
    .selectFrom('weightEntries')
    .select(['date', 'weightKg'])
    .where('dogId', '=', dogId)
    .orderBy('date')
    .execute();
}

export async function upsertWeightEntry(
  db: Database,
  dogId: string,
  { date, weightKg }: WeightEntry,
): Promise<void> {
  await db
    .insertInto('weightEntries')
    .values({ dogId, date, weightKg })
    .onConflict((conflict) => conflict.columns(['dogId', 'date']).doUpdateSet({ weightKg }))
    .execute();
}

export async function deleteWeightEntry(db: Database, dogId: string, date: string): Promise<void> {
  await db
    .deleteFrom('weightEntries')
    .where('dogId', '=', dogId)
    .where('date', '=', date)
    .execute();
}

/** Lists the danger incidents that began from `start` up to but excluding `end`. */
export function listIncidentTimes(
  db: Database,
  dogId: string,
  { start, end }: { start: Date; end: Date },
): Promise<{ id: string; ts: Date }[]> {
  return db
    .selectFrom('incidents')
    .select(['id', 'startedAt as ts'])
    .where('dogId', '=', dogId)
    .where('startedAt', '>=', start)
    .where('startedAt', '<', end)
    .orderBy('startedAt')
    .execute();
}
