import { DATABASE_UNAVAILABLE_CODE } from '@roamwell/contracts/service';

import type { ServiceContext } from '../core/context';
import { RequestError } from '../core/errors';
import { findEarliestNotificationDueTime, pingDatabase } from '../repositories/readiness';

export const UNAVAILABLE_MESSAGE = 'Roamwell is unavailable right now';

export async function checkDatabase({ db }: ServiceContext): Promise<void> {
  try {
    await pingDatabase(db);
  } catch {
    throw new RequestError(503, DATABASE_UNAVAILABLE_CODE, UNAVAILABLE_MESSAGE);
  }
}

export async function checkReadiness(context: ServiceContext): Promise<{ status: 'ok' }> {
  await checkDatabase(context);
  if (!context.broker.isAvailable()) {
    throw new RequestError(503, 'brokerUnavailable', UNAVAILABLE_MESSAGE);
  }
  return { status: 'ok' };
}

export async function getNotificationLagS({ db, clock }: ServiceContext): Promise<number> {
  const dueAt = await findEarliestNotificationDueTime(db);
  return dueAt ? Math.max(0, clock.getNow().getTime() - dueAt.getTime()) / 1000 : 0;
}
