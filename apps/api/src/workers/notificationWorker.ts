import type { ServiceContext } from '../core/context';
import type { NotificationChannel } from '../db/tables/alerts';
import { deliverDueNotifications } from '../services/alerts/notifications';

const POLL_INTERVAL_MS = 1000;

type DeliveryLoop = { requestRun: () => void; stop: () => Promise<void> };

/** Runs one batch at a time. A request during a batch causes one more batch after it. */
function startDeliveryLoop(context: ServiceContext, channel: NotificationChannel): DeliveryLoop {
  let activeRun: Promise<void> | undefined;
  let isRunRequested = false;
  let isStopped = false;

  async function deliverBatches(): Promise<void> {
    do {
      isRunRequested = false;
      try {
        if (await deliverDueNotifications(context, channel)) isRunRequested = true;
      } catch (error) {
        context.logger.error({ err: error, channel }, 'Notification batch failed');
      }
    } while (isRunRequested && !isStopped);
    activeRun = undefined;
  }

  function requestRun(): void {
    isRunRequested = true;
    activeRun ??= deliverBatches();
  }

  const pollTimer = setInterval(requestRun, POLL_INTERVAL_MS);
  return {
    requestRun,
    async stop() {
      isStopped = true;
      clearInterval(pollTimer);
      await activeRun;
    },
  };
}

/** Each channel has its own loop, so a slow SMTP server cannot delay a push. */
export function startNotificationWorker(context: ServiceContext): { stop: () => Promise<void> } {
  const pushLoop = startDeliveryLoop(context, 'push');
  const emailLoop = startDeliveryLoop(context, 'email');
  context.signals.on('notificationsDue', pushLoop.requestRun);
  return {
    async stop() {
      context.signals.off('notificationsDue', pushLoop.requestRun);
      await Promise.all([pushLoop.stop(), emailLoop.stop()]);
    },
  };
}
