import {
  type Account,
  accountEndpoints,
  type User,
  type UserUpdate,
} from '@roamwell/contracts/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  return useMutation({
    mutationFn: (body) => callApi(accountEndpoints.updateUser, { body }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: ['account'] });
      queryClient.setQueryData<Account>(['account'], (account) => account && { ...account, user });
    },
  });
}
