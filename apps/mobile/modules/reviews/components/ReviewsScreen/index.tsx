import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import { useLocalSearchParams } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { useProduct } from '@/modules/products/hooks/useProduct';
import { useCurrentUser } from '@/modules/session/stores/sessionStore';
import { ActionBar } from '@/shared/components/ActionBar';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import type { ReviewResponse } from '@/shared/lib/generated';

import { useOwnReview } from '../../hooks/useOwnReview';
import { useReviews } from '../../hooks/useReviews';
import { openReviewForm } from '../../lib/openReviewForm';
import { RatingSummaryCard } from './RatingSummaryCard';
import { ReviewCard } from './ReviewCard';

function OwnReviewSection({ review }: { review: ReviewResponse }) {
  return (
    <>
      <AppText variant="heading" className="pt-1">
        Your review
      </AppText>
      <ReviewCard review={review} />
      <AppText variant="heading" className="pt-1">
        Other shoppers
      </AppText>
    </>
  );
}

function NoReviews({ hasOwnReview }: { hasOwnReview: boolean }) {
  if (hasOwnReview) return <AppText color="secondary">No one else has reviewed it yet.</AppText>;

  return (
    <EmptyStateView
      illustration={glowingStar}
      title="No reviews yet"
      message="Tried it? Tell other shoppers what you thought."
    />
  );
}

export function ReviewsScreen() {
  const { id: productId } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const productQuery = useProduct(productId);
  const ownReviewQuery = useOwnReview(productId);
  const ownReview = ownReviewQuery.data ?? null;
  const reviewsQuery = useReviews(productId, ownReview?.id);

  function refetchAll() {
    void productQuery.refetch();
    if (ownReviewQuery.isEnabled) void ownReviewQuery.refetch();
    return reviewsQuery.refetch();
  }

  return (
    <Screen>
      <NavigationHeader title="Reviews" />
      <PagedList
        query={{ ...reviewsQuery, refetch: refetchAll }}
        getItemKey={(review) => review.id}
        renderItem={(review) => <ReviewCard review={review} />}
        header={
          <>
            {productQuery.data && <RatingSummaryCard product={productQuery.data} />}
            {ownReview && <OwnReviewSection review={ownReview} />}
          </>
        }
        emptyState={<NoReviews hasOwnReview={ownReview !== null} />}
      />
      <ActionBar>
        <Button
          label={user ? 'Write review' : 'Sign in to write a review'}
          icon={PencilLine}
          onPress={() => void openReviewForm(productId)}
        />
      </ActionBar>
    </Screen>
  );
}
