import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { paginationOptions } from '@/shared/lib/query/pagination';

interface Page<Item> {
  items: Item[];
  page: number;
  hasNextPage: boolean;
}

type PageRequest<Item> = (options: {
  query: { page: number };
  signal: AbortSignal;
}) => Promise<{ data: Page<Item> }>;

/** Loads one section of the Curator Queue with `requestPage`, a generated list operation. */
export function useQueuePages<Item>(
  queryKey: QueryKey,
  requestPage: PageRequest<Item>,
): UseInfiniteQueryResult<InfiniteData<Page<Item>>> {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await requestPage({ query: { page: pageParam }, signal })).data,
    ...paginationOptions,
    // Other curators work on the same queue.
    staleTime: 0,
  });
}
