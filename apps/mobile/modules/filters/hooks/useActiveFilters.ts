import { useDefaultExclusions } from '@/modules/session/stores/sessionStore';
import type { SearchFilters } from '@/shared/lib/generated';

import { mergeFilters } from '../lib/searchFilters';
import { useSearchScope } from '../stores/searchScopeStore';
import { useSessionFilters } from '../stores/sessionFiltersStore';

/** Combines the default exclusions, the session's filters and the screen's search scope. */
export function useActiveFilters(): SearchFilters {
  const sessionFilters = useSessionFilters();
  const { parsedFilters, removedDefaults } = useSearchScope();
  const exclude = useDefaultExclusions().filter((allergen) => !removedDefaults.includes(allergen));

  return mergeFilters(mergeFilters(sessionFilters, parsedFilters), { exclude });
}
