import { timingSafeEqual } from 'node:crypto';

import { idSchema } from '@roamwell/contracts/common';

import { createBatchLoader } from '../../core/batchLoader';
import type { ServiceContext } from '../../core/context';
import { hashSecret } from '../../core/secrets';
import type { Database } from '../../db/database';
import { findCollarSecretHashes } from '../../repositories/collars';

const secretHashLoaders = new WeakMap<
  Database,
  (collarId: string) => Promise<Buffer | undefined>
>();

/** Batched, so that a fleet that reconnects at once occupies one connection of the pool. */
function loadSecretHash(db: Database, collarId: string): Promise<Buffer | undefined> {
  const loadHash =
    secretHashLoaders.get(db) ?? createBatchLoader((ids) => findCollarSecretHashes(db, ids));
  secretHashLoaders.set(db, loadHash);
  return loadHash(collarId);
}

/** `collarId` is untrusted text. It must be in canonical form, since topic names contain it. */
export async function authenticateCollar(
  { db }: Pick<ServiceContext, 'db'>,
  collarId: string,
  secret: string,
): Promise<boolean> {
  if (idSchema.safeParse(collarId).data !== collarId) return false;
  const secretHash = await loadSecretHash(db, collarId);
  return secretHash !== undefined && timingSafeEqual(secretHash, hashSecret(secret));
}
