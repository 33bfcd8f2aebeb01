import { router } from 'expo-router';

import type { SearchFilters } from '@/shared/lib/generated';

import { openFiltersSheet } from '../lib/openFiltersSheet';
import { subtractFilters } from '../lib/searchFilters';
import { createScopeParams, useSearchScope } from '../stores/searchScopeStore';
import { saveSessionFilters } from '../stores/sessionFiltersStore';
import { useActiveFilters } from './useActiveFilters';

/** Returns a function that opens the Filters sheet with only allergens and diets. */
export function useOpenDietaryFilters(): () => void {
  const filters = useActiveFilters();
  const scope = useSearchScope();

  function applyFilters(editedFilters: SearchFilters) {
    const parsedFilters = {
      exclude: scope.parsedFilters.exclude.filter((value) => editedFilters.exclude.includes(value)),
      diet: scope.parsedFilters.diet.filter((value) => editedFilters.diet.includes(value)),
    };
    const removedDefaults = saveSessionFilters(subtractFilters(editedFilters, parsedFilters));
    router.setParams(createScopeParams({ parsedFilters, removedDefaults }));
  }

  return () => openFiltersSheet({ filters, isDietaryOnly: true }, applyFilters);
}
