import {
  type Account,
  accountEndpoints,
  type User,
  type UserUpdate,
} from '@roamwell/contracts/accounts';
import type { DogAlertKind } from '@roamwell/contracts/alerts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/src/components/feedback/Toasts';
import { ACCOUNT_KEY, patchAccount } from '@/src/features/household/api/accountCache';
import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';

/** Updates run one at a time, so each starts from the result of the one before. */
const USER_MUTATION_OPTIONS = {
  scope: { id: 'user' },
  onSuccess: (user: User): Promise<void> => patchAccount(() => ({ user })),
};

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  return useMutation({
    ...USER_MUTATION_OPTIONS,
    mutationFn: (body) => callApi(accountEndpoints.updateUser, { body }),
  });
}

export function useSetAlertEnabled(kind: DogAlertKind): UseMutationResult<User, Error, boolean> {
  return useMutation({
    ...USER_MUTATION_OPTIONS,
    mutationFn(isEnabled) {
      const mutedKinds = queryClient.getQueryData<Account>(ACCOUNT_KEY)?.user.mutedAlertKinds ?? [];
      const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
      const mutedAlertKinds = isEnabled ? otherKinds : [...otherKinds, kind];
      return callApi(accountEndpoints.updateUser, { body: { mutedAlertKinds } });
    },
    onError: (error) => showErrorToast(error),
  });
}
