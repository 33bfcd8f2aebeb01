import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { PageReviewResponse, ReviewResponse } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

/** Refetches everything that shows a product's reviews, average rating or review count. */
export function invalidateReviewQueries(queryClient: QueryClient, productId: string): void {
  const affectedKeys = [
    queryKeys.product(productId),
    queryKeys.allReviews,
    queryKeys.discover,
    queryKeys.allCuratorData,
  ];
  for (const queryKey of affectedKeys) void queryClient.invalidateQueries({ queryKey });
}

/** Takes a deleted or hidden review off its product's list at once, and refetches the rest. */
export function removeCachedReview(queryClient: QueryClient, review: ReviewResponse): void {
  queryClient.setQueryData<InfiniteData<PageReviewResponse>>(
    queryKeys.reviews(review.productId),
    (data) => data && omitReview(data, review.id),
  );
  invalidateReviewQueries(queryClient, review.productId);
}

export function omitReview(
  data: InfiniteData<PageReviewResponse>,
  reviewId: string | undefined,
): InfiniteData<PageReviewResponse> {
  return {
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== reviewId),
    })),
  };
}
