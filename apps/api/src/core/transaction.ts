import { getHouseholdTopic, type Resource, type Topic } from '@roamwell/contracts/topics';

import type { JobContext, ServiceContext } from './context';
import type { Serializable } from './serializedJson';

export type Transaction<Context extends JobContext = ServiceContext> = Context & {
  /** One reading of the clock for the whole transaction. */
  now: Date;
  /** Defers a side effect until the commit. Effects run in the order of registration. */
  afterCommit: (effect: () => void) => void;
};

/**
 * Lock order, which keeps transactions from deadlocking: `households` (FOR NO KEY UPDATE, so that
 * foreign key checks are not blocked), then `dog_states` by id, then every other table.
 */
export async function runTransaction<Result, Context extends JobContext = ServiceContext>(
  context: Context,
  work: (transaction: Transaction<Context>) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await context.db.transaction().execute((db) =>
    work({
      ...context,
      db,
      now: context.clock.getNow(),
      afterCommit: (effect) => effects.push(effect),
    }),
  );
  for (const effect of effects) {
    try {
      effect();
    } catch (error) {
      // The commit stands, so the caller must not see a failure and repeat the work.
      context.logger.error(error, 'Post-commit effect failed');
    }
  }
  return result;
}

export function publishAfterCommit<Payload>(
  transaction: Transaction<JobContext>,
  topic: Topic<Payload>,
  payload: NoInfer<Serializable<Payload>>,
): void {
  transaction.afterCommit(() => transaction.broker.publish(topic, payload));
}

/** Tells the household's apps to refetch `resources`. */
export function announceChange(
  transaction: Transaction<JobContext>,
  householdId: string,
  ...resources: Resource[]
): void {
  for (const resource of resources) {
    publishAfterCommit(transaction, getHouseholdTopic(householdId), {
      type: 'recordsChanged',
      resource,
    });
  }
}
