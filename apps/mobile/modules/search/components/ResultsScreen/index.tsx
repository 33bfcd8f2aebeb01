import { useRoute } from 'expo-router';
import { z } from 'zod';

import { useActiveFilters } from '@/modules/filters/hooks/useActiveFilters';
import { Screen } from '@/shared/components/Screen';

import { useSearchResults } from '../../hooks/useSearchResults';
import { ResultsHeader } from './ResultsHeader';
import { ResultsList } from './ResultsList';

const paramsSchema = z.object({ q: z.string() }).catch({ q: '' });

export function ResultsScreen() {
  // useLocalSearchParams would decode percent signs in the typed text.
  const { q: query } = paramsSchema.parse(useRoute().params);
  const requestedFilters = useActiveFilters();
  const resultsQuery = useSearchResults(query, requestedFilters);
  const { keywords = query, appliedFilters = requestedFilters } = resultsQuery.data?.pages[0] ?? {};
  const search = { query, requestedFilters, keywords, appliedFilters };

  // The keys reset the typed text and the scroll position for each search.
  return (
    <Screen>
      <ResultsHeader key={query} search={search} />
      <ResultsList
        key={JSON.stringify([query, requestedFilters])}
        search={search}
        resultsQuery={resultsQuery}
      />
    </Screen>
  );
}
