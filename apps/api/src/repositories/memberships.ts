import type { Database } from '../db/database';

export async function listHouseholdUserIds(db: Database, householdId: string): Promise<string[]> {
  const query = db
    .selectFrom('memberships')
    .select('userId')
    .where('householdId', '=', householdId);
  return (await query.execute()).map(({ userId }) => userId);
}
