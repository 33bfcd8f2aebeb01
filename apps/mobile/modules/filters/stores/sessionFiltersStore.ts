import { z } from 'zod';

import { useSessionStore } from '@/modules/session/stores/sessionStore';
import type { Allergen, SearchFilters } from '@/shared/lib/generated';
import { createPersistedStore } from '@/shared/lib/storage/createPersistedStore';

import { EMPTY_FILTERS, searchFiltersSchema, subtractFilters } from '../lib/searchFilters';

/** The filters that the user chose. They apply to every search until removed or sign-out. */
export const useSessionFiltersStore = createPersistedStore({
  name: 'sessionFilters',
  schema: z.object({ filters: searchFiltersSchema }),
  initialState: { filters: EMPTY_FILTERS },
});

export function useSessionFilters(): SearchFilters {
  return useSessionFiltersStore((state) => state.filters);
}

export function getSessionFilters(): SearchFilters {
  return useSessionFiltersStore.getState().filters;
}

/**
 * Stores `filters` without the default exclusions, which belong to the account. Returns the
 * default exclusions that `filters` lacks, for the caller to keep in its `SearchScope`.
 */
export function saveSessionFilters(filters: SearchFilters): Allergen[] {
  const defaultExclusions = useSessionStore.getState().user?.defaultExclusions ?? [];
  useSessionFiltersStore.setState({
    filters: subtractFilters(filters, { exclude: defaultExclusions }),
  });
  return defaultExclusions.filter((allergen) => !filters.exclude.includes(allergen));
}
