import { timingSafeEqual } from 'node:crypto';

import { idSchema } from '@roamwell/contracts/common';

import { createBatchLoader } from '../../core/batchLoader';
import type { ServiceContext } from '../../core/context';
import { hashSecret } from '../../core/secrets';
import { runTransaction } from '../../core/transaction';
import type { Database } from '../../db/database';
import { extendCollarSuspension, findCollarSecretHashes } from '../../repositories/collars';
import type { ConnectionRevoker } from '../connectionRevocations';

const secretHashLoaders = new WeakMap<
  Database,
  (collarId: string) => Promise<Buffer | undefined>
>();

/** Batched, so that a fleet that reconnects at once occupies one connection of the pool. */
function loadSecretHash(
  { db, clock }: ServiceContext,
  collarId: string,
): Promise<Buffer | undefined> {
  const loadHash =
    secretHashLoaders.get(db) ??
    createBatchLoader((ids) => findCollarSecretHashes(db, ids, clock.getNow()));
  secretHashLoaders.set(db, loadHash);
  return loadHash(collarId);
}

/** `collarId` is untrusted text. It must be in canonical form, since topic names contain it. */
export async function authenticateCollar(
  context: ServiceContext,
  collarId: string,
  secret: string,
): Promise<boolean> {
  if (idSchema.safeParse(collarId).data !== collarId) return false;
  const secretHash = await loadSecretHash(context, collarId);
  return secretHash !== undefined && timingSafeEqual(secretHash, hashSecret(secret));
}

/** Closes the collar's connection, and refuses its credentials on every replica until `until`. */
export function suspendCollar(
  context: ServiceContext,
  revoker: ConnectionRevoker,
  collarId: string,
  until: Date,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await extendCollarSuspension(transaction.db, collarId, until);
    await revoker.revokeConnections(transaction, [collarId]);
  });
}
