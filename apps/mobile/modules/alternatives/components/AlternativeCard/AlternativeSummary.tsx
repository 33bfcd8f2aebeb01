import { Pressable, View } from 'react-native';

import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { AllergenWarningTags } from '@/modules/products/components/AllergenWarningTags';
import { ProductSummaryLayout } from '@/modules/products/components/ProductSummaryLayout';
import { ProductTitle } from '@/modules/products/components/ProductTitle';
import { ScoreBadge } from '@/modules/products/components/ScoreBadge';
import { TrafficLightRow } from '@/modules/products/components/TrafficLightRow';
import { AppText } from '@/shared/components/AppText';
import type { ProductSummary } from '@/shared/lib/generated';

interface AlternativeSummaryProps {
  product: ProductSummary;
  isBest: boolean;
  showsTrafficLights: boolean;
  onPress: () => void;
}

export function AlternativeSummary({
  product,
  isBest,
  showsTrafficLights,
  onPress,
}: AlternativeSummaryProps) {
  const avoidedAllergens = useAvoidedAllergens();

  const title = (
    <View className="flex-row gap-2">
      <View className="flex-1">
        {isBest && (
          <AppText variant="caption" weight="bold" color="brand" className="uppercase">
            Best swap
          </AppText>
        )}
        <ProductTitle product={product} />
      </View>
      <ScoreBadge product={product} />
    </View>
  );

  return (
    <Pressable role="button" className="px-3 pt-3 active:opacity-70" onPress={onPress}>
      <ProductSummaryLayout product={product} thumbnailSize={60} title={title}>
        {showsTrafficLights && <TrafficLightRow trafficLights={product.trafficLights} />}
        <AllergenWarningTags product={product} avoidedAllergens={avoidedAllergens} />
      </ProductSummaryLayout>
    </Pressable>
  );
}
