import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type Query, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientSave,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { deserializeCache, serializeCache } from './cacheSerialization';
import { queryKeys } from './queryKeys';

const STORAGE_KEY = 'queryCache';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && !partialMatchKey(queryKey, queryKeys.allCuratorData);
}

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEY,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    // A release may expect other response shapes, so each version starts with an empty cache.
    buster: Constants.expoConfig?.version,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}

/** Stores the cache now. The provider's own writes are throttled to one a second. */
export function storeCacheImmediately(queryClient: QueryClient): Promise<void> {
  return persistQueryClientSave({ queryClient, ...createPersistOptions() });
}

export function deleteStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
