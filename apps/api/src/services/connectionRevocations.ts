import type { CommitScope, ServiceContext } from '../core/context';
import {
  deleteRevocation,
  insertRevocations,
  leaseRevocations,
  type RevocationRow,
} from '../repositories/connectionRevocations';

/** Also longer than a broker takes from an authentication reply to listing the connection. */
const RETRY_DELAY_MS = 5000;
const RETRY_BATCH_SIZE = 50;

export type ConnectionRevoker = {
  /** With `isRepeated`, the connections are closed a second time even if the first succeeds. */
  revokeConnections: (
    transaction: CommitScope,
    usernames: string[],
    options?: { isRepeated: boolean },
  ) => Promise<void>;
  retryDueRevocations: () => Promise<void>;
  /** Waits for the attempts in flight. */
  close: () => Promise<void>;
};

/**
 * A transactional outbox for a broker whose connections outlive this process. A revocation stays
 * stored until `closeConnections` has succeeded on some replica.
 */
export function createConnectionRevoker(
  { db, clock, logger }: ServiceContext,
  closeConnections: (username: string) => Promise<void>,
): ConnectionRevoker {
  const pendingAttempts = new Set<Promise<void>>();

  function getRetryTime(): Date {
    return new Date(clock.getNow().getTime() + RETRY_DELAY_MS);
  }

  async function applyRevocation({ id, username }: RevocationRow, isKept = false): Promise<void> {
    try {
      await closeConnections(username);
      if (!isKept) await deleteRevocation(db, id);
    } catch (error) {
      logger.error({ err: error, username }, 'Closing revoked connections failed');
    }
  }

  return {
    async revokeConnections(transaction, usernames, options) {
      for (const revocation of await insertRevocations(transaction.db, usernames, getRetryTime())) {
        transaction.afterCommit(() => {
          const attempt = applyRevocation(revocation, options?.isRepeated);
          pendingAttempts.add(attempt);
          void attempt.then(() => pendingAttempts.delete(attempt));
        });
      }
    },
    async retryDueRevocations() {
      const lease = { now: clock.getNow(), leaseEnd: getRetryTime(), limit: RETRY_BATCH_SIZE };
      const revocations = await leaseRevocations(db, lease);
      await Promise.all(revocations.map((revocation) => applyRevocation(revocation)));
    },
    async close() {
      await Promise.all(pendingAttempts);
    },
  };
}
