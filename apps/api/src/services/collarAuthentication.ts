import { timingSafeEqual } from 'node:crypto';

import { idSchema } from '@roamwell/contracts/common';

import type { ServiceContext } from '../core/context';
import { hashSecret } from '../core/secrets';
import { findCollarSecretHash } from '../repositories/collars';

/** `collarId` is untrusted text. It must be in canonical form, since topic names contain it. */
export async function authenticateCollar(
  { db }: Pick<ServiceContext, 'db'>,
  collarId: string,
  secret: string,
): Promise<boolean> {
  if (idSchema.safeParse(collarId).data !== collarId) return false;
  const secretHash = await findCollarSecretHash(db, collarId);
  return secretHash !== undefined && timingSafeEqual(secretHash, hashSecret(secret));
}
