import type { StoreApi } from 'zustand';

import { useSearchScopeStore } from '@/modules/filters/stores/searchScopeStore';
import { useSessionFiltersStore } from '@/modules/filters/stores/sessionFiltersStore';
import { useRecentSearchesStore } from '@/modules/search/stores/recentSearchesStore';
import { useInterruptedRequestStore } from '@/modules/product-requests/stores/interruptedRequestStore';
import { useSessionStore } from '@/modules/session/stores/sessionStore';
import { useCheckQueueStore } from '@/modules/shopping-list/stores/checkQueueStore';

/** Loaded from the device before the first screen renders. */
const persistedStores = [
  useInterruptedRequestStore,
  useSessionStore,
  useCheckQueueStore,
  useSessionFiltersStore,
  useRecentSearchesStore,
];

/** Reset when an account leaves the device, because they reveal what that person avoids. */
const privateStores: Pick<StoreApi<object>, 'setState' | 'getInitialState'>[] = [
  useInterruptedRequestStore,
  useSessionFiltersStore,
  useSearchScopeStore,
  useRecentSearchesStore,
];

export async function hydrateStores(): Promise<void> {
  await Promise.all(persistedStores.map(async (store) => store.persist.rehydrate()));
}

export function resetPrivateStores(): void {
  for (const store of privateStores) store.setState(store.getInitialState(), true);
}
