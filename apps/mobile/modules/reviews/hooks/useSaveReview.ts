import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import type { ReviewContent, ReviewResponse } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { invalidateReviewQueries } from '../lib/reviewCache';
import { saveReview, type SaveReviewResult } from '../lib/saveReview';

export function useSaveReview(
  productId: string,
  existingReview: ReviewResponse | null,
): UseMutationResult<SaveReviewResult, Error, ReviewContent> {
  const queryClient = useQueryClient();

  return useMemberMutation({
    mutationFn: (content: ReviewContent, user) => {
      // Another account may have signed in since the form opened.
      const reviewId = existingReview?.userId === user.id ? existingReview.id : undefined;
      return saveReview(productId, reviewId, content);
    },
    onSuccess: ({ review }) => {
      queryClient.setQueryData(queryKeys.ownReview(productId, review.userId), review);
      invalidateReviewQueries(queryClient, productId);
    },
  });
}
