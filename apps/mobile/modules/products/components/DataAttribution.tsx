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
        Contains data from Open Food Facts, available under the Open Database License. Its photos
        are under CC BY-SA.
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <ExternalLink label="Open Food Facts" url="https://world.openfoodfacts.org" />
        <ExternalLink label="Data license" url="https://opendatacommons.org/licenses/odbl/1-0/" />
        <ExternalLink label="Photo license" url="https://creativecommons.org/licenses/by-sa/3.0/" />
      </View>
    </View>
  );
}
