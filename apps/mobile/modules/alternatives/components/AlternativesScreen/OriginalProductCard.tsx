import { View } from 'react-native';

import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { AllergenWarningTags } from '@/modules/products/components/AllergenWarningTags';
import { ProductThumbnail } from '@/modules/products/components/ProductThumbnail';
import { ScoreBadge } from '@/modules/products/components/ScoreBadge';
import { AppText } from '@/shared/components/AppText';
import type { ProductSummary } from '@/shared/lib/generated';

export function OriginalProductCard({ product }: { product: ProductSummary }) {
  const avoidedAllergens = useAvoidedAllergens();

  return (
    <View className="flex-row items-center gap-3 rounded-card bg-input px-3 py-2.5">
      <ProductThumbnail product={product} size={48} />
      <View className="flex-1 gap-1">
        <View accessible>
          <AppText variant="caption" color="secondary">
            Instead of
          </AppText>
          <AppText variant="label" numberOfLines={2}>
            {product.name}
          </AppText>
        </View>
        <AllergenWarningTags product={product} avoidedAllergens={avoidedAllergens} />
      </View>
      <ScoreBadge product={product} />
    </View>
  );
}
