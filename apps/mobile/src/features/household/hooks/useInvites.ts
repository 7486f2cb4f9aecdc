import type { Household } from '@roamwell/contracts/households';
import {
  type CreatedInvite,
  type Invite,
  type InviteAcceptance,
  type InviteCreation,
  inviteEndpoints,
} from '@roamwell/contracts/invites';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showErrorToast } from '@/src/components/feedback/Toasts';
import { callApi } from '@/src/services/apiClient';
import { invalidateResource, queryClient } from '@/src/services/queryClient';

import { cacheHousehold } from '../api/accountCache';
import { selectHousehold } from '../stores/useHouseholdStore';

export function useInvites(householdId: string): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: ['account', 'invites', householdId],
    queryFn: async () =>
      (await callApi(inviteEndpoints.listInvites, { query: { householdId } })).items,
  });
}

export function useCreateInvite(): UseMutationResult<CreatedInvite, Error, InviteCreation> {
  return useMutation({
    mutationFn: (body) => callApi(inviteEndpoints.createInvite, { body }),
    onSuccess: () => void invalidateResource('account'),
  });
}

export function useRevokeInvite(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi(inviteEndpoints.revokeInvite, { params: { id } }),
    onError: (error) => showErrorToast(error),
    onSettled: () => invalidateResource('account'),
  });
}

export function useAcceptInvite(): UseMutationResult<Household, Error, InviteAcceptance> {
  return useMutation({
    mutationFn: (body) => callApi(inviteEndpoints.acceptInvite, { body }),
    async onSuccess(household) {
      await cacheHousehold(household);
      selectHousehold(household.id);
      // Alerts and incidents span all of the user's households.
      void queryClient.invalidateQueries();
    },
  });
}
