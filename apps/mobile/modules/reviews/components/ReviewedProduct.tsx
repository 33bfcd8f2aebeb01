import { View } from 'react-native';

import { ProductThumbnail } from '@/modules/products/components/ProductThumbnail';
import { ProductTitle } from '@/modules/products/components/ProductTitle';
import type { ProductSummary } from '@/shared/lib/generated';

export function ReviewedProduct({ product }: { product: ProductSummary }) {
  return (
    <View className="flex-row items-center gap-3">
      <ProductThumbnail product={product} size={48} />
      <View className="flex-1">
        <ProductTitle product={product} />
      </View>
    </View>
  );
}
