import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { searchProducts, type SearchFilters, type SearchPage } from '@/shared/lib/generated';
import { paginationOptions } from '@/shared/lib/query/pagination';
import { queryKeys } from '@/shared/lib/query/queryKeys';

/** Has no placeholder data, because earlier results may contain a newly excluded allergen. */
export function useSearchResults(
  query: string,
  filters: SearchFilters,
): UseInfiniteQueryResult<InfiniteData<SearchPage>> {
  const parameters = { q: query, ...filters };

  return useInfiniteQuery({
    queryKey: queryKeys.search(parameters),
    queryFn: async ({ pageParam, signal }) =>
      (await searchProducts({ query: { ...parameters, page: pageParam }, signal })).data,
    ...paginationOptions,
  });
}
