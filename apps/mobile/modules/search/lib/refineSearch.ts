import { countFilters } from '@/modules/filters/lib/filterEntries';
import { subtractFilters } from '@/modules/filters/lib/searchFilters';
import type { SearchFilters } from '@/shared/lib/generated';

import { startFilteredSearch } from './startSearch';

export interface CurrentSearch {
  query: string;
  /** The filters that were sent with `query`. */
  requestedFilters: SearchFilters;
  /** `query` without the phrases that the server parsed into filters. */
  keywords: string;
  /** `requestedFilters` and the parsed filters. */
  appliedFilters: SearchFilters;
}

/**
 * Repeats `search` with `editedFilters` in place of its applied filters. A removed filter may have
 * come from a phrase in the query, so a removal continues from the keywords.
 */
export function refineSearch(search: CurrentSearch, editedFilters: SearchFilters): void {
  const hasRemoval = countFilters(subtractFilters(search.appliedFilters, editedFilters)) > 0;
  startFilteredSearch(hasRemoval ? search.keywords : search.query, editedFilters);
}
