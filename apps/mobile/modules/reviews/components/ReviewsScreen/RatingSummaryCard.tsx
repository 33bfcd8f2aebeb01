import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card, Divider } from '@/shared/components/Card';
import { StarRating } from '@/shared/components/StarRating';
import { formatCount } from '@/shared/lib/formatting';
import type { ProductResponse } from '@/shared/lib/generated';

import { ReviewedProduct } from '../ReviewedProduct';

function AverageRating({ rating, reviewCount }: { rating: number; reviewCount: number }) {
  const ratingText = rating.toFixed(1);
  const countText = formatCount(reviewCount, 'review');

  return (
    <View
      accessible
      role="summary"
      aria-label={`Average rating ${ratingText} out of 5, from ${countText}`}
      className="flex-row items-center gap-3"
    >
      <AppText variant="display" role="none" className="min-w-12 text-center">
        {ratingText}
      </AppText>
      <View className="gap-0.5">
        <StarRating rating={rating} size={18} />
        <AppText variant="footnote" color="secondary">
          {countText}
        </AppText>
      </View>
    </View>
  );
}

export function RatingSummaryCard({ product }: { product: ProductResponse }) {
  return (
    <Card className="gap-3">
      <ReviewedProduct product={product} />
      {product.averageRating !== null && (
        <>
          <Divider />
          <AverageRating rating={product.averageRating} reviewCount={product.reviewCount} />
        </>
      )}
    </Card>
  );
}
