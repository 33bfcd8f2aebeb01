import { onlineManager } from '@tanstack/react-query';

import type { UserResponse } from '@/shared/lib/generated';
import { createOfflineError, hasHttpStatus } from '@/shared/lib/http/HttpRequestError';

import { useSessionStore } from '../stores/sessionStore';
import { requestSignIn } from './signInRequest';

export class SignInCancelledError extends Error {
  constructor() {
    super('Sign in to continue.');
  }
}

/**
 * Runs `write` with an active session. For a guest, or after a 401, it opens Sign-in and then runs
 * `write` once, unless the account has changed. No other failure is retried.
 */
export async function runMemberWrite<Result>(
  write: (user: UserResponse) => Promise<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw createOfflineError();

  const { user: author, token } = useSessionStore.getState();
  if (author && token) {
    try {
      return await write(author);
    } catch (error) {
      if (!hasHttpStatus(error, 401)) throw error;
    }
  }

  const user = await requestSignIn();
  if (!user) throw new SignInCancelledError();
  if (author && author.id !== user.id) {
    throw new Error("You switched accounts, so that change wasn't saved.");
  }
  return write(user);
}
