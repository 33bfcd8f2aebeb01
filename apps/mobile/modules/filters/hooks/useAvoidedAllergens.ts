import { useDefaultExclusions } from '@/modules/session/stores/sessionStore';
import type { Allergen } from '@/shared/lib/generated';

import { mergeFilters } from '../lib/searchFilters';
import { useActiveFilters } from './useActiveFilters';

/** The allergens to warn about: the active exclusions, and defaults that the search removed. */
export function useAvoidedAllergens(): Allergen[] {
  return mergeFilters(useActiveFilters(), { exclude: useDefaultExclusions() }).exclude;
}
