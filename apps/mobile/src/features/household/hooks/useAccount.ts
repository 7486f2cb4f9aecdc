import { type Account, accountEndpoints } from '@roamwell/contracts/accounts';
import type { Household } from '@roamwell/contracts/households';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { callApi } from '@/src/services/apiClient';
import { offlinePersister } from '@/src/services/queryPersistence';

import { ACCOUNT_KEY } from '../api/accountCache';
import { useHouseholdStore } from '../stores/useHouseholdStore';

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => callApi(accountEndpoints.getAccount),
    persister: offlinePersister,
    meta: { isPolled: true },
  });
}

/** Signed-in screens render only once the account is loaded, so they read it without a check. */
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

/** Overrides the selected household for one screen, without affecting the screens behind it. */
export const HouseholdScopeContext = createContext<string | null>(null);

/** Returns the household with `householdId`, or else the one in scope, or else the selected one. */
export function useHousehold(householdId?: string): Household {
  const { households } = useAccount();
  const selectedHouseholdId = useHouseholdStore((state) => state.selectedHouseholdId);
  const scopedHouseholdId = useContext(HouseholdScopeContext);
  const targetId = householdId ?? scopedHouseholdId ?? selectedHouseholdId;
  return households.find(({ id }) => id === targetId) ?? households[0];
}

export function useIsOwner(householdId?: string): boolean {
  return useHousehold(householdId).role === 'owner';
}
