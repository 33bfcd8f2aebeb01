import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { useSessionStore } from '@/modules/session/stores/sessionStore';
import { abortPendingWrites } from '@/shared/lib/http/configureHttpClient';

import { resetPrivateStores } from './stores';

function clearAccountData(queryClient: QueryClient, userId: string): void {
  // A write of several steps would otherwise continue with the next account's token.
  abortPendingWrites();
  resetPrivateStores();
  void Image.clearMemoryCache();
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
