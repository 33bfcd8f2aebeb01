import type { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '@/modules/session/stores/sessionStore';

import { resetPrivateStores } from './stores';

function clearAccountData(queryClient: QueryClient, userId: string): void {
  resetPrivateStores();
  // Public queries go too: their keys hold the account's searches and exclusions. Those that are
  // on screen are reset instead of removed, so that they load again.
  queryClient.removeQueries({
    predicate: (query) => query.queryKey.includes(userId) || !query.isActive(),
  });
  void queryClient.resetQueries();
}

/**
 * Clears an account's data when it leaves the device, and refetches when it signs in again.
 * Returns the unsubscribe function.
 */
export function subscribeToAccountChanges(queryClient: QueryClient): () => void {
  return useSessionStore.subscribe((session, previous) => {
    if (previous.user && previous.user.id !== session.user?.id) {
      clearAccountData(queryClient, previous.user.id);
    } else if (previous.user && !previous.token && session.token) {
      void queryClient.invalidateQueries();
    }
  });
}
