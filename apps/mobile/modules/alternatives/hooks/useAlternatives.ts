import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDietaryFilters } from '@/modules/filters/hooks/useDietaryFilters';
import { listAlternatives, type AlternativesResponse } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

/**
 * Fetches the alternatives that pass the current exclusions and diets. There is no placeholder
 * data, because the results of the previous filters may contain a newly excluded allergen.
 */
export function useAlternatives(productId: string): UseQueryResult<AlternativesResponse> {
  const filters = useDietaryFilters();

  return useQuery({
    queryKey: queryKeys.alternatives(productId, filters),
    queryFn: async ({ signal }) =>
      (await listAlternatives({ path: { product_id: productId }, query: filters, signal })).data,
  });
}
