import { useQueryClient } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import type { ButtonProps } from '@/shared/components/Button';
import { ConfirmedActionButton } from '@/shared/components/ConfirmedActionButton';
import { hideReview, type ReviewResponse } from '@/shared/lib/generated';
import { showToast } from '@/shared/lib/toast';

import { removeCachedReview } from '../lib/reviewCache';

interface HideReviewButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  review: ReviewResponse;
}

export function HideReviewButton({ review, ...buttonProps }: HideReviewButtonProps) {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMemberMutation({
    mutationFn: () => hideReview({ path: { review_id: review.id } }),
    onSuccess: () => {
      removeCachedReview(queryClient, review);
      showToast('Review hidden');
    },
  });

  return (
    <ConfirmedActionButton
      label="Hide"
      accessibilityLabel={`Hide review by ${review.authorName}`}
      icon={EyeOff}
      isLoading={isPending}
      dialog={{
        title: 'Hide this review?',
        message: 'Only its author will see it, and it won’t count toward the rating.',
        confirmLabel: 'Hide review',
      }}
      onConfirm={mutate}
      {...buttonProps}
    />
  );
}
