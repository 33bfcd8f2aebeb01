import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { AuthorInitial } from '@/shared/components/AuthorInitial';
import { StarRating } from '@/shared/components/StarRating';
import { formatTimeAgo } from '@/shared/lib/formatting';
import type { ReviewResponse } from '@/shared/lib/generated';

interface ReviewBodyProps {
  review: ReviewResponse;
  /** Truncates the text, which is otherwise shown in full. */
  numberOfLines?: number;
}

export function ReviewBody({ review, numberOfLines }: ReviewBodyProps) {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <AuthorInitial name={review.authorName} />
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          <AppText variant="footnote" weight="semibold" numberOfLines={1}>
            {review.authorName}
          </AppText>
          <AppText variant="footnote" color="secondary">
            {formatTimeAgo(review.createdAt)}
          </AppText>
        </View>
        <StarRating rating={review.rating} />
      </View>
      <AppText variant="callout" numberOfLines={numberOfLines}>
        {review.text}
      </AppText>
    </View>
  );
}
