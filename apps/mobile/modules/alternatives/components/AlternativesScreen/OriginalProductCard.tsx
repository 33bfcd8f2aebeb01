import { View } from 'react-native';

import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { AllergenWarningTags } from '@/modules/products/components/AllergenWarningTags';
import { ProductSummaryLayout } from '@/modules/products/components/ProductSummaryLayout';
import { ScoreBadge } from '@/modules/products/components/ScoreBadge';
import { AppText } from '@/shared/components/AppText';
import type { ProductSummary } from '@/shared/lib/generated';

export function OriginalProductCard({ product }: { product: ProductSummary }) {
  const avoidedAllergens = useAvoidedAllergens();

  const title = (
    <View className="flex-row items-center gap-2">
      <View accessible className="flex-1">
        <AppText variant="caption" color="secondary">
          Instead of
        </AppText>
        <AppText variant="label" numberOfLines={2}>
          {product.name}
        </AppText>
      </View>
      <ScoreBadge product={product} />
    </View>
  );

  return (
    <View className="rounded-card bg-input px-3 py-2.5">
      <ProductSummaryLayout product={product} thumbnailSize={48} title={title}>
        <AllergenWarningTags product={product} avoidedAllergens={avoidedAllergens} />
      </ProductSummaryLayout>
    </View>
  );
}
