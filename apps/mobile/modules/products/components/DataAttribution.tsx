import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ExternalLink } from '@/shared/components/ExternalLink';
import type { ProductSummary } from '@/shared/lib/generated';

/** Credits Open Food Facts, as its licenses require, when any of `products` holds its data. */
export function DataAttribution({ products }: { products: Pick<ProductSummary, 'dataSources'>[] }) {
  if (!products.some(({ dataSources }) => dataSources.includes('open_food_facts'))) return null;

  return (
    <View className="items-center pt-3">
      <AppText variant="caption" color="secondary" className="text-center">
        Includes data (ODbL) and photos (CC BY-SA) from Open Food Facts contributors.
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <ExternalLink label="Open Food Facts" url="https://world.openfoodfacts.org" />
        <ExternalLink label="ODbL" url="https://opendatacommons.org/licenses/odbl/1-0/" />
        <ExternalLink label="CC BY-SA" url="https://creativecommons.org/licenses/by-sa/3.0/" />
      </View>
    </View>
  );
}
