import { z } from 'zod';

import { Allergen, UserRole, type UserResponse } from '@/shared/lib/generated';
import { createPersistedStore } from '@/shared/lib/storage/createPersistedStore';

/** A guest has neither field. An expired session has a `user` and no `token`. */
interface SessionState {
  user: UserResponse | null;
  /** Saved through `TokenStorage`, never in AsyncStorage. */
  token: string | null;
}

const NO_EXCLUSIONS: Allergen[] = [];

const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: z.enum(UserRole),
  defaultExclusions: z.array(z.enum(Allergen)),
  createdAt: z.string(),
});

export const useSessionStore = createPersistedStore<SessionState>({
  name: 'session',
  schema: z.object({ user: userSchema.nullable() }),
  initialState: { user: null, token: null },
});

/** The account on this device. It stays set after the session expires, until sign-out. */
export function useCurrentUser(): UserResponse | null {
  return useSessionStore((state) => state.user);
}

export function useHasActiveSession(): boolean {
  return useSessionStore((state) => state.token !== null);
}

export function useDefaultExclusions(): Allergen[] {
  return useSessionStore((state) => state.user?.defaultExclusions ?? NO_EXCLUSIONS);
}

export function startSession(user: UserResponse, token: string): void {
  useSessionStore.setState({ user, token });
}

/** Ignores a `user` whose response arrived after that account left the device. */
export function updateSessionUser(user: UserResponse): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

export function expireSession(): void {
  useSessionStore.setState({ token: null });
}

export function endSession(): void {
  useSessionStore.setState({ user: null, token: null });
}
