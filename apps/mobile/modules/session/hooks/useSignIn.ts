import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { createSession, type UserResponse } from '@/shared/lib/generated';
import { createOfflineError, HttpRequestError } from '@/shared/lib/http/HttpRequestError';
import {
  usePlatformServices,
  type CredentialRequest,
} from '@/shared/lib/platform/platformServices';

import { startSession } from '../stores/sessionStore';

export function getSignInErrorMessage(error: Error): string {
  const hasOwnMessage = error instanceof HttpRequestError && error.status !== 401;
  return hasOwnMessage ? error.message : 'Sign-in failed, try again';
}

/** Exchanges a platform credential for a session. The result is null if the user cancelled. */
export function useSignIn(): UseMutationResult<UserResponse | null, Error, CredentialRequest> {
  const { reportError } = usePlatformServices();
  // Apple sends the name only once, so it is kept for a retry after a failed exchange.
  const displayName = useRef<string>(undefined);

  return useMutation({
    mutationFn: async (requestCredential) => {
      if (!onlineManager.isOnline()) throw createOfflineError();
      const credential = await requestCredential();
      if (!credential) return null;

      displayName.current = credential.displayName ?? displayName.current;
      const { data } = await createSession({
        body: { ...credential, displayName: displayName.current },
      });
      startSession(data.user, data.token);
      return data.user;
    },
    onError: (error) => {
      if (!(error instanceof HttpRequestError)) reportError(error);
    },
  });
}
