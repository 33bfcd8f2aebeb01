import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { SearchScope } from '@/modules/filters/stores/searchScopeStore';
import { PressableCard } from '@/shared/components/Card';
import { Tag, TagGroup } from '@/shared/components/Tag';
import { BENEFIT_ICONS, BENEFIT_LABELS } from '@/shared/constants/labels';
import type { Allergen, ProductSummary } from '@/shared/lib/generated';

import { openProduct } from '../lib/openProduct';
import { AllergenWarningTags } from './AllergenWarningTags';
import { ProductThumbnail } from './ProductThumbnail';
import { ProductTitle } from './ProductTitle';
import { TrafficLightRow } from './TrafficLightRow';

interface ProductCardProps extends PropsWithChildren {
  product: ProductSummary;
  avoidedAllergens: readonly Allergen[];
  searchScope?: SearchScope;
}

/** A list card that opens its product; `children` go below the summary. */
export function ProductCard({
  product,
  avoidedAllergens,
  searchScope,
  children,
}: ProductCardProps) {
  return (
    <PressableCard className="gap-2.5" onPress={() => openProduct(product.id, searchScope)}>
      <View className="flex-row gap-3">
        <ProductThumbnail product={product} size={72} />
        <View className="flex-1 gap-1.5">
          <ProductTitle product={product} />
          <TrafficLightRow trafficLights={product.trafficLights} />
          <AllergenWarningTags product={product} avoidedAllergens={avoidedAllergens} />
          {product.benefitTags.length > 0 && (
            <TagGroup>
              {product.benefitTags.map((benefit) => (
                <Tag
                  key={benefit}
                  label={BENEFIT_LABELS[benefit]}
                  icon={BENEFIT_ICONS[benefit]}
                  tone="green"
                />
              ))}
            </TagGroup>
          )}
        </View>
      </View>
      {children}
    </PressableCard>
  );
}
