import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { ProductThumbnail } from '@/modules/products/components/ProductThumbnail';
import { AppText } from '@/shared/components/AppText';
import { StarRating } from '@/shared/components/StarRating';
import { useIsCompactLayout } from '@/shared/hooks/useIsCompactLayout';
import { formatAmount, formatCount } from '@/shared/lib/formatting';
import type { ProductResponse } from '@/shared/lib/generated';

/** A longer name gets a smaller font, since this screen never truncates it. */
const MAX_HEADLINE_LENGTH = 44;

function ReviewsLink({
  product: { id, averageRating, reviewCount },
}: {
  product: ProductResponse;
}) {
  const ratingText = averageRating?.toFixed(1);
  const countText = reviewCount === 0 ? 'No reviews yet' : formatCount(reviewCount, 'review');

  return (
    <Pressable
      role="button"
      aria-label={ratingText ? `${countText}, rated ${ratingText} out of 5` : countText}
      onPress={() => router.push(`/product/${id}/reviews`)}
      className="-my-2.5 min-h-touch flex-row flex-wrap items-center gap-x-1.5 py-3 active:opacity-60"
    >
      <StarRating rating={averageRating ?? 0} />
      {ratingText !== undefined && (
        <AppText variant="footnote" weight="semibold">
          {ratingText}
        </AppText>
      )}
      <AppText variant="footnote" weight="semibold" color="brand">
        {countText}
      </AppText>
    </Pressable>
  );
}

export function ProductHeading({ product }: { product: ProductResponse }) {
  const isCompact = useIsCompactLayout();
  const { name, brand, servingSizeG, servingUnit } = product;
  const servingText =
    servingSizeG !== null && `${formatAmount(servingSizeG, servingUnit)}\u00A0serving`;
  const subtitle = [brand, servingText].filter(Boolean).join(' · ');

  return (
    <View className="flex-row gap-3.5">
      <ProductThumbnail product={product} size={isCompact ? 72 : 96} />
      <View className="flex-1 justify-center gap-0.5">
        <AppText variant={name.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}>
          {name}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="callout" color="secondary">
            {subtitle}
          </AppText>
        )}
        <ReviewsLink product={product} />
      </View>
    </View>
  );
}
