import type { DietaryFilters } from '../lib/searchFilters';
import { useActiveFilters } from './useActiveFilters';

/** The active filters that also apply to alternatives. */
export function useDietaryFilters(): DietaryFilters {
  const { exclude, diet } = useActiveFilters();
  return { exclude, diet };
}
