import type { Account } from '@roamwell/contracts/accounts';
import type { Household } from '@roamwell/contracts/households';

import { queryClient } from '@/src/services/queryClient';

export const ACCOUNT_KEY = ['account'];

/** Cancels a fetch in flight first, since its reply may predate the change. */
export async function patchAccount(
  getChanges: (account: Account) => Partial<Account>,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY, exact: true });
  queryClient.setQueryData<Account>(
    ACCOUNT_KEY,
    (account) => account && { ...account, ...getChanges(account) },
  );
}

/** Replaces a household, or adds it as the newest membership. */
export function cacheHousehold(household: Household): Promise<void> {
  return patchAccount(({ households }) => ({
    households: households.some(({ id }) => id === household.id)
      ? households.map((cached) => (cached.id === household.id ? household : cached))
      : [household, ...households],
  }));
}

export function removeCachedHousehold(householdId: string): Promise<void> {
  return patchAccount(({ households }) => ({
    households: households.filter(({ id }) => id !== householdId),
  }));
}
