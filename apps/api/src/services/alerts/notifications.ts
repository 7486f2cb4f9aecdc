import type { Alert } from '@roamwell/contracts/alerts';
import { MINUTE_MS } from '@roamwell/domain/time';

import type { JobContext, ServiceContext } from '../../core/context';
import type { Transaction } from '../../core/transaction';
import type { NotificationChannel } from '../../db/tables/alerts';
import { findAlertsById } from '../../repositories/alerts';
import {
  deleteNotifications,
  insertNotifications,
  type LeasedNotification,
  leaseNotifications,
  type PlannedNotification,
  updateNotificationDueTime,
} from '../../repositories/notifications';
import { isUrgentAlert } from './alertKinds';
import { buildAlertMail } from './alertMail';

const CONFIRMATION_TIMEOUT_MS = 15_000;
const UNOPENED_TIMEOUT_MS = 2 * MINUTE_MS;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
/** With the delays above, the attempts span about 24 h. */
const MAX_ATTEMPT_COUNT = 105;

type ChannelDefinition = {
  batchSize: number;
  /** Longer than the slowest send, so that another replica takes over only after a crash. */
  leaseMs: number;
  sendAlert: (
    context: ServiceContext,
    alert: Alert,
    recipient: LeasedNotification,
  ) => Promise<void>;
};

const CHANNELS: Record<NotificationChannel, ChannelDefinition> = {
  push: {
    batchSize: 500,
    leaseMs: 30_000,
    sendAlert: ({ pushGateway }, alert, { userId, isRepeat }) =>
      pushGateway.send(userId, isRepeat ? { ...alert, isRepeat } : alert),
  },
  email: {
    batchSize: 10,
    leaseMs: 2 * MINUTE_MS,
    sendAlert: ({ mailer, settings, clock }, alert, recipient) =>
      mailer.sendMail(buildAlertMail(alert, recipient, settings.publicUrl, clock.getNow())),
  },
};

/** Returns one user's whole schedule, counted from the first push. */
function planNotifications(alert: Alert, nowMs: number): PlannedNotification[] {
  const startMs = alert.kind === 'health' ? Date.parse(alert.payload.notifyAt) : nowMs;
  const target = { alertId: alert.id, householdId: alert.householdId, isRepeat: false };
  if (alert.kind === 'test') {
    // Both channels are under test, so a confirmed push does not cancel the e-mail.
    const schedule = { ...target, dueAt: new Date(startMs), confirmedDueAt: new Date(startMs) };
    return [
      { ...schedule, channel: 'push' },
      { ...schedule, channel: 'email' },
    ];
  }
  const unopenedDueAt = new Date(startMs + UNOPENED_TIMEOUT_MS);
  const notifications: PlannedNotification[] = [
    { ...target, channel: 'push', dueAt: new Date(startMs), confirmedDueAt: null },
    {
      ...target,
      channel: 'email',
      dueAt: new Date(startMs + CONFIRMATION_TIMEOUT_MS),
      confirmedDueAt: isUrgentAlert(alert.kind) ? unopenedDueAt : null,
    },
  ];
  if (alert.kind === 'danger') {
    const schedule = { dueAt: unopenedDueAt, confirmedDueAt: unopenedDueAt };
    notifications.push({ ...target, ...schedule, channel: 'push', isRepeat: true });
  }
  return notifications;
}

/** Writes the outbox rows in the transaction that creates `alerts`, so neither exists alone. */
export async function enqueueNotifications(
  transaction: Transaction<JobContext>,
  alerts: Alert[],
  recipientId?: string,
): Promise<void> {
  await insertNotifications(
    transaction.db,
    alerts.flatMap((alert) => planNotifications(alert, transaction.now.getTime())),
    recipientId,
  );
  transaction.afterCommit(() => transaction.signals.emit('notificationsDue'));
}

/** Returns false when the send failed and a retry is scheduled. */
async function attemptDelivery(
  context: ServiceContext,
  channel: NotificationChannel,
  notification: LeasedNotification,
  alert: Alert,
): Promise<boolean> {
  const { id, alertId, attemptCount } = notification;
  try {
    await CHANNELS[channel].sendAlert(context, alert, notification);
    return true;
  } catch (error) {
    const details = { err: error, channel, alertId, attemptCount };
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      context.logger.error(details, 'Notification dropped after the last attempt');
      return true;
    }
    context.logger.warn(details, 'Notification attempt failed');
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    const retryAt = new Date(context.clock.getNow().getTime() + delayMs);
    await updateNotificationDueTime(context.db, id, retryAt);
    return false;
  }
}

/**
 * Sends one batch of due notifications, at least once each, and returns true when the batch was
 * full. No database connection is held during a send.
 */
export async function deliverDueNotifications(
  context: ServiceContext,
  channel: NotificationChannel,
): Promise<boolean> {
  const { batchSize, leaseMs } = CHANNELS[channel];
  const now = context.clock.getNow();
  const notifications = await leaseNotifications(context.db, {
    channel,
    now,
    leaseEnd: new Date(now.getTime() + leaseMs),
    limit: batchSize,
  });
  if (notifications.length === 0) return false;

  const alerts = await findAlertsById(
    context.db,
    notifications.map(({ alertId }) => alertId),
  );
  const finishedIds = await Promise.all(
    notifications.map(async (notification) => {
      // The alert is missing when its dog was deleted after the lease.
      const alert = alerts.get(notification.alertId);
      const isObsolete =
        !alert || notification.isMuted || (notification.isRepeat && alert.readBy.length > 0);
      const isFinished =
        isObsolete || (await attemptDelivery(context, channel, notification, alert));
      return isFinished ? [notification.id] : [];
    }),
  );
  await deleteNotifications(context.db, finishedIds.flat());
  return notifications.length === batchSize;
}
