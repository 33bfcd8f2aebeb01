import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import type { ProductSummary } from '@/shared/lib/generated';

export function ProductTitle({ product }: { product: Pick<ProductSummary, 'name' | 'brand'> }) {
  return (
    <View>
      <AppText variant="label" numberOfLines={2}>
        {product.name}
      </AppText>
      {product.brand !== '' && (
        <AppText variant="footnote" color="secondary" numberOfLines={1}>
          {product.brand}
        </AppText>
      )}
    </View>
  );
}
