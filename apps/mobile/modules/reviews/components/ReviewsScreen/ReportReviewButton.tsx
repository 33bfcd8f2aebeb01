import Flag from 'lucide-react-native/icons/flag';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import { ConfirmedActionButton } from '@/shared/components/ConfirmedActionButton';
import { reportReview, type ReviewResponse } from '@/shared/lib/generated';
import { showToast } from '@/shared/lib/toast';

export function ReportReviewButton({ review }: { review: ReviewResponse }) {
  const { mutate, isPending, isSuccess } = useMemberMutation({
    mutationFn: () => reportReview({ path: { review_id: review.id } }),
    onSuccess: () => showToast('Thanks. A curator will take a look.'),
  });
  const label = isSuccess ? 'Reported' : 'Report';

  return (
    <ConfirmedActionButton
      label={label}
      accessibilityLabel={`${label} review by ${review.authorName}`}
      icon={Flag}
      variant="mutedText"
      isLoading={isPending}
      isDisabled={isSuccess}
      dialog={{
        title: 'Report this review?',
        message:
          'Report abuse, spam or misleading health claims. Its author won’t know it was you.',
        confirmLabel: 'Report review',
      }}
      onConfirm={mutate}
    />
  );
}
