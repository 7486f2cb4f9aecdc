import type { HealthNote, NoteContent } from '@roamwell/contracts/healthRecords';

import type { Actor, ServiceContext } from '../../core/context';
import { announceChange, runTransaction } from '../../core/transaction';
import { deleteNoteRow, listNoteRows, upsertNote } from '../../repositories/healthRecords';
import { requireDogAccess } from '../access';
import { checkRecordDate } from './dogHealth';

export async function listNotes(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<{ items: HealthNote[] }> {
  await requireDogAccess(context, actor, dogId, 'member');
  return { items: await listNoteRows(context.db, dogId) };
}

export function saveNote(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  id: string,
  content: NoteContent,
): Promise<HealthNote> {
  return runTransaction(context, async (transaction) => {
    const { householdId, timeZone } = await requireDogAccess(transaction, actor, dogId, 'owner');
    const { db, now } = transaction;
    checkRecordDate(content.date, timeZone, now);
    await upsertNote(db, { ...content, dogId, id, createdAt: now });
    announceChange(transaction, householdId, 'health');
    const [note] = await listNoteRows(db, dogId, { id });
    return note;
  });
}

export function deleteNote(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  id: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { householdId } = await requireDogAccess(transaction, actor, dogId, 'owner');
    await deleteNoteRow(transaction.db, dogId, id);
    announceChange(transaction, householdId, 'health');
  });
}
