import { randomUUID } from 'node:crypto';

import type { Alert, AlertContent, AlertPage, AlertPageQuery } from '@roamwell/contracts/alerts';
import { getHouseholdTopic } from '@roamwell/contracts/topics';

import type { Actor, JobContext, ServiceContext } from '../../core/context';
import { InvalidInputError, NotFoundError } from '../../core/errors';
import { getNextCursor } from '../../core/pagination';
import {
  announceChange,
  publishAfterCommit,
  runTransaction,
  type Transaction,
} from '../../core/transaction';
import {
  type AlertFilter,
  type AlertSortKey,
  countUnreadAlerts,
  type DogReturn,
  findAlert,
  findAlertSubjects,
  insertAlertReads,
  insertAlerts,
  listAlertPage,
  replaceTestAlert,
  updateReturnTimes,
} from '../../repositories/alerts';
import {
  applyDeliveryConfirmation,
  deleteReadNotifications,
} from '../../repositories/notifications';
import { requireHouseholdAccess } from '../access';
import { buildAlertText } from './alertKinds';
import { enqueueNotifications } from './notifications';

type AlertCreation = { dogId: string; householdId: string; content: AlertContent };

function publishAlerts(transaction: Transaction<JobContext>, alerts: Alert[]): void {
  for (const alert of alerts) {
    publishAfterCommit(transaction, getHouseholdTopic(alert.householdId), { type: 'alert', alert });
  }
}

/** Stores the alerts with their notifications. The caller has locked the dogs against deletion. */
export async function createAlerts(
  transaction: Transaction<JobContext>,
  creations: AlertCreation[],
): Promise<Alert[]> {
  if (creations.length === 0) return [];
  const subjects = await findAlertSubjects(
    transaction.db,
    creations.map(({ dogId }) => dogId),
  );
  const alerts = creations.map(({ dogId, householdId, content }): Alert => {
    const subject = subjects.get(dogId);
    if (!subject) throw new Error(`Cannot create an alert: dogId ${dogId} does not exist`);
    return {
      ...content,
      ...buildAlertText(content, subject, transaction.now),
      id: randomUUID(),
      householdId,
      dogId,
      // The page cursor has millisecond precision.
      ts: new Date(content.ts).toISOString(),
      readBy: [],
    };
  });
  await insertAlerts(transaction.db, alerts);
  await enqueueNotifications(transaction, alerts);
  publishAlerts(transaction, alerts);
  return alerts;
}

/** Goes through the same outbox, push gateway and mailer as a dog's alert, to the actor alone. */
export function sendTestAlert(
  context: ServiceContext,
  actor: Actor,
  requestedHouseholdId?: string,
): Promise<Alert> {
  return runTransaction(context, async (transaction) => {
    const { householdId } = await requireHouseholdAccess(
      transaction,
      actor,
      requestedHouseholdId,
      'member',
    );
    const alert: Alert = {
      id: randomUUID(),
      householdId,
      dogId: null,
      kind: 'test',
      ts: transaction.now.toISOString(),
      title: 'Test alert from Roamwell',
      message: 'Alerts about your dogs will reach you this way.',
      payload: {},
      readBy: [],
    };
    await replaceTestAlert(transaction.db, actor.userId, alert);
    await enqueueNotifications(transaction, [alert], actor.userId);
    return alert;
  });
}

/** Call this after `createAlerts`, since one batch can hold both an exit and its return. */
export async function markDogsReturned(
  transaction: Transaction,
  returns: DogReturn[],
): Promise<void> {
  if (returns.length === 0) return;
  publishAlerts(transaction, await updateReturnTimes(transaction.db, returns));
}

function formatCursor({ tsMs, sequenceNumber }: AlertSortKey): string {
  return `${tsMs}-${sequenceNumber}`;
}

function parseCursor(cursor: string): AlertSortKey {
  const match = /^(\d{1,13})-(\d{1,15})$/.exec(cursor);
  if (!match) {
    throw new InvalidInputError("That page of alerts doesn't exist", { field: 'cursor' });
  }
  return { tsMs: Number(match[1]), sequenceNumber: Number(match[2]) };
}

export async function listAlerts(
  context: ServiceContext,
  actor: Actor,
  { householdId, cursor, limit }: AlertPageQuery,
): Promise<AlertPage> {
  if (householdId) await requireHouseholdAccess(context, actor, householdId, 'member');
  const filter = { userId: actor.userId, householdId };
  const before = cursor ? parseCursor(cursor) : undefined;
  const [rows, unreadCount] = await Promise.all([
    listAlertPage(context.db, filter, limit + 1, before),
    countUnreadAlerts(context.db, filter),
  ]);
  return {
    items: rows.slice(0, limit).map(({ alert }) => alert),
    nextCursor: getNextCursor(rows, limit, ({ sortKey }) => formatCursor(sortKey)),
    unreadCount,
  };
}

async function requireAlert({ db }: ServiceContext, actor: Actor, alertId: string): Promise<Alert> {
  const alert = await findAlert(db, { userId: actor.userId, alertId });
  if (!alert) throw new NotFoundError('alert');
  return alert;
}

export function recordAlertReads(context: ServiceContext, filter: AlertFilter): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const householdIds = await insertAlertReads(transaction.db, filter);
    await deleteReadNotifications(transaction.db, filter.userId);
    for (const householdId of householdIds) announceChange(transaction, householdId, 'alerts');
  });
}

export async function markAlertRead(
  context: ServiceContext,
  actor: Actor,
  alertId: string,
): Promise<Alert> {
  const alert = await requireAlert(context, actor, alertId);
  if (alert.readBy.includes(actor.userId)) return alert;
  await recordAlertReads(context, { userId: actor.userId, alertId });
  return requireAlert(context, actor, alertId);
}

export function markAllAlertsRead(context: ServiceContext, actor: Actor): Promise<void> {
  return recordAlertReads(context, { userId: actor.userId });
}

export async function confirmAlertDelivery(
  context: ServiceContext,
  actor: Actor,
  alertId: string,
): Promise<void> {
  await requireAlert(context, actor, alertId);
  await applyDeliveryConfirmation(context.db, actor.userId, alertId);
}
