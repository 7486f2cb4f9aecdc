import { setTimeout } from 'node:timers/promises';

import type { ServiceContext } from '../core/context';
import { expireInvites } from '../services/accounts/invites';
import { sendDueMagicLinks } from '../services/accounts/magicLinks';
import { expireCommands } from '../services/commands/commandDelivery';
import { runDueHealthJobs } from '../services/health/healthJob';
import { resendDueConfigs } from '../services/sync/configSync';
import { applyDogDeadlines } from '../services/tracking/dogStates';
import { purgeDeletedFixes } from '../services/tracking/fixes';

/** Applies whatever is due. It must be safe to run on several replicas at once. */
type SweepTask = (context: ServiceContext, signal: AbortSignal) => Promise<unknown>;

const SWEEP_INTERVAL_MS = 1000;
/** A shorter outage does not explain a collar's silence, and postpones no alert. */
const MIN_OUTAGE_DURATION_MS = 60_000;

/** Silence counts against a collar only since the server, database and broker are all available. */
function createDogDeadlineTask(): SweepTask {
  let listeningSinceMs = Infinity;
  let failingSinceMs = Infinity;
  return async (context) => {
    const nowMs = context.clock.getNow().getTime();
    const isAfterOutage = nowMs - failingSinceMs >= MIN_OUTAGE_DURATION_MS;
    listeningSinceMs = isAfterOutage ? nowMs : Math.min(listeningSinceMs, nowMs);
    try {
      await applyDogDeadlines(context, listeningSinceMs);
      failingSinceMs = context.broker.isAvailable() ? Infinity : Math.min(failingSinceMs, nowMs);
    } catch (error) {
      failingSinceMs = Math.min(failingSinceMs, nowMs);
      throw error;
    }
  };
}

/** Runs each task in its own loop, so that a slow or failing task delays no other. */
export function startSweep(context: ServiceContext): { stop: () => Promise<void> } {
  const tasks: Record<string, SweepTask> = {
    applyDogDeadlines: createDogDeadlineTask(),
    expireCommands,
    expireInvites,
    purgeDeletedFixes,
    resendDueConfigs,
    retryDueRevocations: async ({ broker }) => broker.retryDueRevocations?.(),
    runDueHealthJobs,
    sendDueMagicLinks,
  };
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask([taskName, runTask]: [string, SweepTask]): Promise<void> {
    while (!signal.aborted) {
      await runTask(context, signal).catch((error: unknown) =>
        context.logger.error({ err: error, taskName }, 'Sweep task failed'),
      );
      await setTimeout(SWEEP_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = Object.entries(tasks).map(repeatTask);
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
