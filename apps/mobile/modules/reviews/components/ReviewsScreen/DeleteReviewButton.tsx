import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import { ConfirmedActionButton } from '@/shared/components/ConfirmedActionButton';
import { deleteReview, type ReviewResponse } from '@/shared/lib/generated';
import { hasHttpStatus } from '@/shared/lib/http/HttpRequestError';
import { queryKeys } from '@/shared/lib/query/queryKeys';
import { showToast } from '@/shared/lib/toast';

import { removeCachedReview } from '../../lib/reviewCache';

async function deleteReviewIfPresent(reviewId: string): Promise<void> {
  try {
    await deleteReview({ path: { review_id: reviewId } });
  } catch (error) {
    if (!hasHttpStatus(error, 404)) throw error;
  }
}

export function DeleteReviewButton({ review }: { review: ReviewResponse }) {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMemberMutation({
    mutationFn: () => deleteReviewIfPresent(review.id),
    onSuccess: () => {
      queryClient.setQueryData(queryKeys.ownReview(review.productId, review.userId), null);
      removeCachedReview(queryClient, review);
      showToast('Review deleted');
    },
  });

  return (
    <ConfirmedActionButton
      label="Delete"
      accessibilityLabel="Delete your review"
      icon={Trash}
      variant="destructiveText"
      isLoading={isPending}
      dialog={{
        title: 'Delete your review?',
        message: 'Your rating and text will be removed. This can’t be undone.',
        confirmLabel: 'Delete review',
      }}
      onConfirm={mutate}
    />
  );
}
