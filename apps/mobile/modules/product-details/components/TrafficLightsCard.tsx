import { View } from 'react-native';

import { ScoreBadge } from '@/modules/products/components/ScoreBadge';
import { TrafficLightGrid } from '@/modules/products/components/TrafficLightGrid';
import { isScoreIncomplete } from '@/modules/products/lib/healthScore';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import type { ProductResponse } from '@/shared/lib/generated';

export function TrafficLightsCard({ product }: { product: ProductResponse }) {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <AppText variant="heading">Per 100 {product.servingUnit}</AppText>
        <AppText variant="caption" color="secondary" className="flex-1 text-right">
          {isScoreIncomplete(product) ? 'Label incomplete' : '0 is best, 8\u00A0is\u00A0worst'}
        </AppText>
        <ScoreBadge product={product} />
      </View>
      <TrafficLightGrid trafficLights={product.trafficLights} />
    </Card>
  );
}
