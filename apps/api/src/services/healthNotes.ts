import type { HealthNote, NoteContent } from '@roamwell/contracts/healthRecords';

import type { Actor, ServiceContext } from '../core/context';
import { ForbiddenError } from '../core/errors';
import { announceChange, runTransaction, type Transaction } from '../core/transaction';
import { deleteNoteRow, listNoteRows, upsertNote } from '../repositories/healthRecords';
import { type Access, requireDogAccess } from './access';
import { checkRecordDate } from './dogHealth';

async function requireNoteAccess(
  transaction: Transaction,
  actor: Actor,
  dogId: string,
  id: string,
): Promise<Access> {
  const access = await requireDogAccess(transaction, actor, dogId, 'member');
  const [note] = await listNoteRows(transaction.db, dogId, { id });
  if (note && note.authorId !== actor.userId && access.role !== 'owner') {
    throw new ForbiddenError('Only its author or the household owner can change this note');
  }
  return access;
}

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
    const { householdId, timeZone } = await requireNoteAccess(transaction, actor, dogId, id);
    const { db, now } = transaction;
    checkRecordDate(content.date, timeZone, now);
    await upsertNote(db, { ...content, dogId, id, authorId: actor.userId, createdAt: now });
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
    const { householdId } = await requireNoteAccess(transaction, actor, dogId, id);
    await deleteNoteRow(transaction.db, dogId, id);
    announceChange(transaction, householdId, 'health');
  });
}
