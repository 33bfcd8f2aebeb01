import { useLocalSearchParams } from 'expo-router';
import { create } from 'zustand';

import type { Allergen } from '@/shared/lib/generated';

import type { DietaryFilters } from '../lib/searchFilters';

/**
 * The filter state that lasts for one search. A screen has a scope only if the screen that opened
 * it passed one, so any other way in gets all default exclusions.
 */
export interface SearchScope {
  /** The filters that the server parsed from the query. */
  parsedFilters: DietaryFilters;
  removedDefaults: Allergen[];
}

export const EMPTY_SCOPE: SearchScope = {
  parsedFilters: { exclude: [], diet: [] },
  removedDefaults: [],
};

/** Scopes by id. Routes carry only the id, so that a link cannot remove a default exclusion. */
export const useSearchScopeStore = create(() => ({ scopes: new Map<string, SearchScope>() }));

/** Returns the route parameters that give a screen `scope`. */
export function createScopeParams(scope: SearchScope): { scopeId: string } {
  const scopeId = Math.random().toString(36).slice(2);
  useSearchScopeStore.setState(({ scopes }) => ({ scopes: new Map(scopes).set(scopeId, scope) }));
  return { scopeId };
}

export function useSearchScope(): SearchScope {
  const { scopeId = '' } = useLocalSearchParams<{ scopeId?: string }>();
  return useSearchScopeStore(({ scopes }) => scopes.get(scopeId) ?? EMPTY_SCOPE);
}
