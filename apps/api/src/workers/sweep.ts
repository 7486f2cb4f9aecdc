import { setTimeout } from 'node:timers/promises';

import type { ServiceContext } from '../core/context';
import { classifyFailure } from '../db/failures';
import { expireCommands } from '../services/commands';
import { resendDueConfigs } from '../services/configSync';
import { applyDogDeadlines } from '../services/dogStates';

/** Applies whatever is due. It must be safe to run on several replicas at once. */
type SweepTask = (context: ServiceContext) => Promise<unknown>;

const SWEEP_INTERVAL_MS = 1000;

/** Silence counts against a collar only since this server and its database were last available. */
function createDogDeadlineTask(): SweepTask {
  let listeningSinceMs = Infinity;
  return async (context) => {
    listeningSinceMs = Math.min(listeningSinceMs, context.clock.getNow().getTime());
    try {
      await applyDogDeadlines(context, listeningSinceMs);
    } catch (error) {
      if (classifyFailure(error) === 'unavailable') listeningSinceMs = Infinity;
      throw error;
    }
  };
}

/** Runs each task in its own loop, so that a slow or failing task delays no other. */
export function startSweep(context: ServiceContext): { stop: () => Promise<void> } {
  const tasks: Record<string, SweepTask> = {
    applyDogDeadlines: createDogDeadlineTask(),
    expireCommands,
    resendDueConfigs,
  };
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask([taskName, runTask]: [string, SweepTask]): Promise<void> {
    while (!signal.aborted) {
      await runTask(context).catch((error: unknown) =>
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
