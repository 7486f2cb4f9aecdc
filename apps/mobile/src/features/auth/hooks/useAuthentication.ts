import {
  accountEndpoints,
  type MagicLinkRequest,
  type MagicLinkSession,
  type PasswordChange,
  type Reauthentication,
  type Session,
  type SignInRequest,
  type SignUpRequest,
} from '@roamwell/contracts/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { discardAllEdits } from '@/src/features/fences/outbox/fenceOutbox';
import { callApi } from '@/src/services/apiClient';
import { invalidateResource } from '@/src/services/queryClient';
import { endSession, startSession, useSessionStore } from '@/src/services/session';

import { getRegionalSettings } from '../utils/getRegionalSettings';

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

export function useRequestMagicLink(): UseMutationResult<void, Error, MagicLinkRequest> {
  return useMutation({
    mutationFn: (body) => callApi(accountEndpoints.requestMagicLink, { body }),
  });
}

export function useRedeemMagicLink(): UseMutationResult<MagicLinkSession, Error, string> {
  return useMutation({
    mutationFn: (token) =>
      callApi(accountEndpoints.redeemMagicLink, { body: { token, ...getRegionalSettings() } }),
    onSuccess(session) {
      // The request reads the token synchronously, so it revokes the session that is being replaced.
      if (useSessionStore.getState().credentials)
        callApi(accountEndpoints.signOut).catch(() => undefined);
      storeSession(session);
      void invalidateResource('account');
    },
  });
}

// Both refetch the account after a refusal, since `requiresCurrentPassword` changes with time.

export function useSetPassword(): UseMutationResult<void, Error, PasswordChange> {
  return useMutation({
    mutationFn: (body) => callApi(accountEndpoints.setPassword, { body }),
    onSettled: () => void invalidateResource('account'),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, Reauthentication> {
  return useMutation({
    mutationFn: (body) => callApi(accountEndpoints.deleteAccount, { body }),
    onSuccess: () => discardAllEdits().then(endSession),
    onError: () => void invalidateResource('account'),
  });
}
