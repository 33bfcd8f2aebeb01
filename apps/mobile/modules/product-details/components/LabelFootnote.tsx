import { View } from 'react-native';

import { DataAttribution } from '@/modules/products/components/DataAttribution';
import { AppText } from '@/shared/components/AppText';
import { formatMonth } from '@/shared/lib/formatting';
import type { ProductResponse } from '@/shared/lib/generated';

export function LabelFootnote({ product }: { product: ProductResponse }) {
  const lines = [
    product.labelDate !== null && `Label data from ${formatMonth(product.labelDate)}.`,
    'Recipes change, so always check the pack.',
    product.dataSources.includes('usda') && 'Source: USDA FoodData Central.',
  ];

  return (
    <View>
      <AppText variant="caption" color="secondary" className="text-center">
        {lines.filter(Boolean).join('\n')}
      </AppText>
      <DataAttribution products={[product]} />
    </View>
  );
}
