import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { DataAttribution } from '@/modules/products/components/DataAttribution';
import { AppText } from '@/shared/components/AppText';
import { QueryFallback } from '@/shared/components/QueryFallback';
import type { AlternativesResponse, ProductSummary } from '@/shared/lib/generated';

import { AlternativeCard } from '../AlternativeCard';
import { DietaryFilterChips } from './DietaryFilterChips';
import { NoAlternatives } from './NoAlternatives';
import { OriginalProductCard } from './OriginalProductCard';

interface AlternativesContentProps {
  original: ProductSummary;
  query: UseQueryResult<AlternativesResponse>;
}

function AlternativeList({ original, query }: AlternativesContentProps) {
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.items.length === 0)
    return <NoAlternatives original={original} response={query.data} />;

  return (
    <>
      <View role="list" className="gap-stack">
        {query.data.items.map((alternative, index) => (
          <AlternativeCard
            key={alternative.product.id}
            original={original}
            alternative={alternative}
            isBest={index === 0}
          />
        ))}
      </View>
      <AppText variant="caption" color="secondary" className="pt-1 text-center">
        {`Differences are per 100 ${original.servingUnit}.\nRecipes change, so always check the pack.`}
      </AppText>
    </>
  );
}

export function AlternativesContent({ original, query }: AlternativesContentProps) {
  const { items = [], emptyReason } = query.data ?? {};
  const canFiltersAffectResult = !emptyReason || emptyReason === 'filtered_out';

  return (
    <View className="gap-2">
      <OriginalProductCard product={original} />
      {canFiltersAffectResult && <DietaryFilterChips />}
      <AlternativeList original={original} query={query} />
      <DataAttribution products={[original, ...items.map(({ product }) => product)]} />
    </View>
  );
}
