import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCurrentUser, useHasActiveSession } from '@/modules/session/stores/sessionStore';
import { getOwnReview, type ReviewResponse } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

/** The user's review of a product, even if it is hidden. The data is null when there is none. */
export function useOwnReview(productId: string): UseQueryResult<ReviewResponse | null> {
  const user = useCurrentUser();
  const hasActiveSession = useHasActiveSession();

  return useQuery({
    queryKey: queryKeys.ownReview(productId, user?.id ?? null),
    queryFn: async ({ signal }) =>
      (await getOwnReview({ path: { product_id: productId }, signal })).data.review,
    enabled: hasActiveSession,
  });
}
