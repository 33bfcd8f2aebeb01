import { router } from 'expo-router';

import type { UserResponse } from '@/shared/lib/generated';

import { useSessionStore } from '../stores/sessionStore';

const pendingResolvers: ((user: UserResponse | null) => void)[] = [];

/**
 * Opens Sign-in, and resolves once it has closed: to the user, or to null if they cancelled.
 * Concurrent callers share one screen.
 */
export function requestSignIn(): Promise<UserResponse | null> {
  if (pendingResolvers.length === 0) router.push('/sign-in');
  return new Promise((resolve) => pendingResolvers.push(resolve));
}

/** Called when the Sign-in screen unmounts, which covers its button, a swipe and Android back. */
export function resolveSignInRequests(): void {
  const { user, token } = useSessionStore.getState();
  for (const resolve of pendingResolvers.splice(0)) resolve(token ? user : null);
}
