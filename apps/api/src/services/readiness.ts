import type { ServiceContext } from '../core/context';
import { RequestError } from '../core/errors';
import { pingDatabase } from '../repositories/readiness';

export async function checkReadiness({ db }: ServiceContext): Promise<{ status: 'ok' }> {
  try {
    await pingDatabase(db);
  } catch {
    throw new RequestError(503, 'databaseUnavailable', 'Roamwell is unavailable right now');
  }
  return { status: 'ok' };
}
