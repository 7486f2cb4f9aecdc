import {
  accountEndpoints,
  type Session,
  type SignInRequest,
  type SignUpRequest,
} from '@roamwell/contracts/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { startSession } from '@/src/services/session';

function storeSession({ token, user }: Session): void {
  startSession({ token, userId: user.id });
}

export function useSignIn(): UseMutationResult<Session, Error, SignInRequest> {
  return useMutation({
    mutationFn: (body) => callApi(accountEndpoints.signIn, { body }),
    onSuccess: storeSession,
  });
}

export function useSignUp(): UseMutationResult<Session, Error, SignUpRequest> {
  return useMutation({
    mutationFn: (body) => callApi(accountEndpoints.signUp, { body }),
    onSuccess: storeSession,
  });
}
