import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { useCurrentUser } from '@/modules/session/stores/sessionStore';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import type { ReviewResponse } from '@/shared/lib/generated';

import { openReviewForm } from '../../lib/openReviewForm';
import { HideReviewButton } from '../HideReviewButton';
import { ReviewBody } from '../ReviewBody';
import { DeleteReviewButton } from './DeleteReviewButton';
import { ReportReviewButton } from './ReportReviewButton';

function ReviewActions({ review }: { review: ReviewResponse }) {
  const user = useCurrentUser();

  if (user?.id === review.userId) {
    return (
      <>
        <Button
          label="Edit"
          accessibilityLabel="Edit your review"
          icon={Pencil}
          variant="text"
          size="small"
          onPress={() => void openReviewForm(review.productId)}
        />
        <DeleteReviewButton review={review} />
      </>
    );
  }
  if (user?.role === 'curator') return <HideReviewButton review={review} variant="mutedText" />;
  return <ReportReviewButton review={review} />;
}

export function ReviewCard({ review }: { review: ReviewResponse }) {
  return (
    <Card className="pb-0.5">
      {review.hidden && (
        <Notice
          tone="amber"
          icon={EyeOff}
          title="A curator hid your review"
          message="Only you can see it, even if you edit it."
        />
      )}
      <ReviewBody review={review} />
      <View className="-mt-2 flex-row justify-end gap-5">
        {/* The key keeps a recycled row from carrying an open dialog over to another review. */}
        <ReviewActions key={review.id} review={review} />
      </View>
    </Card>
  );
}
