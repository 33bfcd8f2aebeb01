import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import { View } from 'react-native';

import { HideReviewButton } from '@/modules/reviews/components/HideReviewButton';
import { ReviewBody } from '@/modules/reviews/components/ReviewBody';
import { ReviewedProduct } from '@/modules/reviews/components/ReviewedProduct';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { PagedList } from '@/shared/components/PagedList';
import {
  dismissReviewReports,
  listReportedReviews,
  type ReviewWithProduct,
} from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { useQueueMutation } from '../../hooks/useQueueMutation';
import { useQueuePages } from '../../hooks/useQueuePages';

function ReportedReviewCard({ review, product }: ReviewWithProduct) {
  const dismissal = useQueueMutation({
    mutationFn: () => dismissReviewReports({ path: { review_id: review.id } }),
    successMessage: 'Report dismissed',
  });

  return (
    <Card className="gap-3">
      <ReviewedProduct product={product} />
      <ReviewBody review={review} />
      <View className="flex-row gap-2">
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss report of review by ${review.authorName}`}
          variant="secondary"
          size="small"
          className="flex-1"
          isLoading={dismissal.isPending}
          onPress={dismissal.mutate}
        />
        <HideReviewButton review={review} variant="destructive" className="flex-1" />
      </View>
    </Card>
  );
}

export function ReportedReviewsSection({ curatorId }: { curatorId: string }) {
  const query = useQueuePages(queryKeys.curatorReviews(curatorId), listReportedReviews<true>);

  return (
    <PagedList
      query={query}
      getItemKey={({ review }) => review.id}
      renderItem={(item) => <ReportedReviewCard key={item.review.id} {...item} />}
      emptyState={
        <EmptyStateView
          illustration={speechBalloon}
          title="No reported reviews"
          message="When a shopper reports a review, you can hide it or dismiss the report here."
        />
      }
    />
  );
}
