import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { mergeFilters } from '@/modules/filters/lib/searchFilters';
import { createScopeParams, EMPTY_SCOPE } from '@/modules/filters/stores/searchScopeStore';
import {
  getSessionFilters,
  saveSessionFilters,
} from '@/modules/filters/stores/sessionFiltersStore';
import type { Allergen, SearchFilters } from '@/shared/lib/generated';

import { recordSearch, type RecentSearch } from '../stores/recentSearchesStore';

/** Opens Results, or replaces its search when it is the current screen. */
function showResults(query: string, removedDefaults: Allergen[]): void {
  Keyboard.dismiss();
  router.navigate({
    pathname: '/results',
    params: { q: query, ...createScopeParams({ ...EMPTY_SCOPE, removedDefaults }) },
  });
}

/** Searches with the session's filters and all default exclusions. */
export function startSearch(query: string): void {
  recordSearch(query, getSessionFilters());
  showResults(query, []);
}

/** Searches with exactly `filters`, and keeps them for the session. */
export function startFilteredSearch(query: string, filters: SearchFilters): void {
  const removedDefaults = saveSessionFilters(filters);
  recordSearch(query, getSessionFilters());
  showResults(query, removedDefaults);
}

/** Restores a search's filters. Current exclusions stay, since a guest has no default ones. */
export function replaySearch({ query, filters }: RecentSearch): void {
  saveSessionFilters(mergeFilters(filters, { exclude: getSessionFilters().exclude }));
  recordSearch(query, filters);
  showResults(query, []);
}
