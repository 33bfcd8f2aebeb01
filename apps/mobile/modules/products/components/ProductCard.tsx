import type { PropsWithChildren } from 'react';

import type { SearchScope } from '@/modules/filters/stores/searchScopeStore';
import { PressableCard } from '@/shared/components/Card';
import { Tag, TagGroup } from '@/shared/components/Tag';
import { BENEFIT_ICONS, BENEFIT_LABELS } from '@/shared/constants/labels';
import type { Allergen, ProductSummary } from '@/shared/lib/generated';

import { openProduct } from '../lib/openProduct';
import { AllergenWarningTags } from './AllergenWarningTags';
import { ProductSummaryLayout } from './ProductSummaryLayout';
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
      <ProductSummaryLayout
        product={product}
        thumbnailSize={72}
        title={<ProductTitle product={product} />}
      >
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
      </ProductSummaryLayout>
      {children}
    </PressableCard>
  );
}
