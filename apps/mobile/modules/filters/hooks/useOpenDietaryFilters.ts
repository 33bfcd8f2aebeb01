import { router } from 'expo-router';

import type { SearchFilters } from '@/shared/lib/generated';

import { openFiltersSheet } from '../lib/openFiltersSheet';
import { createScopeParams, EMPTY_SCOPE } from '../stores/searchScopeStore';
import { saveSessionFilters } from '../stores/sessionFiltersStore';
import { useActiveFilters } from './useActiveFilters';

/** Returns a function that opens the Filters sheet with only allergens and diets. */
export function useOpenDietaryFilters(): () => void {
  const filters = useActiveFilters();

  function applyFilters(editedFilters: SearchFilters) {
    const removedDefaults = saveSessionFilters(editedFilters);
    router.setParams(createScopeParams({ ...EMPTY_SCOPE, removedDefaults }));
  }

  return () => openFiltersSheet({ filters, isDietaryOnly: true }, applyFilters);
}
