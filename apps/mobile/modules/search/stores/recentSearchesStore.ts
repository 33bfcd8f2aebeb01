import { z } from 'zod';

import { countFilters } from '@/modules/filters/lib/filterEntries';
import { searchFiltersSchema } from '@/modules/filters/lib/searchFilters';
import type { SearchFilters } from '@/shared/lib/generated';
import { createPersistedStore } from '@/shared/lib/storage/createPersistedStore';

const MAX_SEARCH_COUNT = 10;

const recentSearchSchema = z.object({
  query: z.string(),
  /** The session's filters at the time, which never include default exclusions. */
  filters: searchFiltersSchema,
  at: z.iso.datetime(),
});

export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** Newest first. */
export const useRecentSearchesStore = createPersistedStore<{ searches: RecentSearch[] }>({
  name: 'recentSearches',
  schema: z.object({ searches: z.array(recentSearchSchema) }),
  initialState: { searches: [] },
});

/** Adds a search, in place of an earlier one with the same query. */
export function recordSearch(query: string, filters: SearchFilters): void {
  if (query === '' && countFilters(filters) === 0) return;

  useRecentSearchesStore.setState(({ searches }) => ({
    searches: [
      { query, filters, at: new Date().toISOString() },
      ...searches.filter((search) => search.query.toLowerCase() !== query.toLowerCase()),
    ].slice(0, MAX_SEARCH_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ searches: [] });
}
