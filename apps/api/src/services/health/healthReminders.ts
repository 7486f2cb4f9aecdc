import type { HealthReminder } from '@roamwell/contracts/healthReminders';
import { addDays, buildReminderText, RECOVERY_DAY_COUNT, RULES } from '@roamwell/domain/health';

import type { Actor, JobContext, ServiceContext } from '../../core/context';
import { NotFoundError } from '../../core/errors';
import { getLocalDate } from '../../core/localDays';
import { announceChange, runTransaction, type Transaction } from '../../core/transaction';
import {
  listReminderNotificationIds,
  listReminderRows,
  type ReminderRow,
  type ReminderWithDog,
  upsertReminders,
} from '../../repositories/healthReminders';
import { invalidateEvaluations } from '../../repositories/healthStates';
import { deleteNotifications } from '../../repositories/notifications';
import { requireDogAccess, requireHouseholdAccess } from '../access';

const MAX_LISTED_REMINDER_COUNT = 100;

export function buildReminder(row: ReminderRow, dogName: string): HealthReminder {
  const { id, dogId, metric, date, evidence, status, closedDate } = row;
  return {
    id,
    dogId,
    metric,
    date,
    evidence,
    status,
    closedDate,
    severity: RULES[metric].severity,
    ts: row.ts.toISOString(),
    recovery: { dayCount: row.recoveryDayCount, requiredDayCount: RECOVERY_DAY_COUNT },
    ...buildReminderText(row, dogName),
  };
}

/** Also cancels the held push and e-mail of a reminder that was withdrawn or accepted. */
export async function saveReminders(
  { db }: Transaction<JobContext>,
  rows: ReminderRow[],
): Promise<void> {
  await upsertReminders(db, rows);
  const cancelledRows = rows.filter(
    ({ status }) => status === 'corrected' || status === 'newNormal',
  );
  if (cancelledRows.length === 0) return;
  await deleteNotifications(db, await listReminderNotificationIds(db, cancelledRows));
}

function isOpenWarning({ status, severity }: HealthReminder): boolean {
  return status === 'open' && severity === 'warn';
}

export async function listReminders(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<{ items: HealthReminder[] }> {
  await requireDogAccess(context, actor, dogId, 'member');
  const rows = await listReminderRows(context.db, { dogId }, MAX_LISTED_REMINDER_COUNT);
  const items = rows
    .map((row) => buildReminder(row, row.dogName))
    .sort((first, second) => Number(isOpenWarning(second)) - Number(isOpenWarning(first)));
  return { items };
}

async function requireReminderRow({ db }: ServiceContext, id: string): Promise<ReminderWithDog> {
  const [row] = await listReminderRows(db, { id }, 1);
  if (!row) throw new NotFoundError('reminder');
  return row;
}

export async function getReminder(
  context: ServiceContext,
  actor: Actor,
  id: string,
): Promise<HealthReminder> {
  const row = await requireReminderRow(context, id);
  await requireHouseholdAccess(context, actor, row.householdId, 'member', 'reminder');
  return buildReminder(row, row.dogName);
}

/** A reminder that is already closed is returned as it is. */
export function acceptNewNormal(
  context: ServiceContext,
  actor: Actor,
  id: string,
): Promise<HealthReminder> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { dogId, householdId } = await requireReminderRow(transaction, id);
    const access = await requireHouseholdAccess(
      transaction,
      actor,
      householdId,
      'owner',
      'reminder',
    );
    // This excludes the job, so the row is read again after it.
    await invalidateEvaluations(db, [{ dogId, since: now }], now);
    const row = await requireReminderRow(transaction, id);
    if (row.status !== 'open') return buildReminder(row, row.dogName);

    const lastDate = addDays(getLocalDate(now, access.timeZone), -1);
    // After a move to a time zone further west, `row.date` can be later than `lastDate`.
    const closedDate = lastDate > row.date ? lastDate : row.date;
    const closedRow: ReminderRow = { ...row, status: 'newNormal', closedDate };
    await saveReminders(transaction, [closedRow]);
    announceChange(transaction, householdId, 'health');
    return buildReminder(closedRow, row.dogName);
  });
}
