import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listReviews, type PageReviewResponse } from '@/shared/lib/generated';
import { paginationOptions } from '@/shared/lib/query/pagination';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { omitReview } from '../lib/reviewCache';

/** A product's visible reviews, newest first, without the one that is pinned above them. */
export function useReviews(
  productId: string,
  pinnedReviewId: string | undefined,
): UseInfiniteQueryResult<InfiniteData<PageReviewResponse>> {
  const path = { product_id: productId };

  return useInfiniteQuery({
    queryKey: queryKeys.reviews(productId),
    queryFn: async ({ pageParam, signal }) =>
      (await listReviews({ path, query: { page: pageParam }, signal })).data,
    select: (data) => omitReview(data, pinnedReviewId),
    ...paginationOptions,
  });
}
