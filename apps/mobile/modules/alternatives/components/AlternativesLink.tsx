import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { createScopeParams, useSearchScope } from '@/modules/filters/stores/searchScopeStore';
import { AppText } from '@/shared/components/AppText';
import { PressableCard } from '@/shared/components/Card';
import { colorTokens } from '@/shared/constants/tokens';
import type { AlternativesResponse, EmptyReason } from '@/shared/lib/generated';

import { useAlternatives } from '../hooks/useAlternatives';
import { describeDifference, isImprovement } from '../lib/nutrientDifferences';

const EMPTY_PREVIEWS: Record<EmptyReason, string> = {
  already_healthiest: 'Nothing similar has a lower score',
  filtered_out: 'Your filters hide the ones we found',
  insufficient_data: 'We don’t know enough to compare it',
};

function getPreviewText(alternatives: AlternativesResponse | undefined): string {
  if (alternatives?.emptyReason) return EMPTY_PREVIEWS[alternatives.emptyReason];
  const improvement = alternatives?.items[0]?.nutrientDifferences.find(isImprovement);
  return improvement
    ? `The best one has ${describeDifference(improvement)}`
    : 'Compare it with similar foods';
}

/** Opens Alternatives. Its preview also caches that screen's data for offline use. */
export function AlternativesLink({ productId }: { productId: string }) {
  const { data: alternatives } = useAlternatives(productId);
  const searchScope = useSearchScope();

  function openAlternatives() {
    router.push({
      pathname: `/product/${productId}/alternatives`,
      params: createScopeParams(searchScope),
    });
  }

  return (
    <PressableCard
      className="flex-row items-center gap-3 border-brand-dark bg-brand-dark px-3.5"
      onPress={openAlternatives}
    >
      <ArrowRightLeft size={22} color={colorTokens.brand.accent} />
      <View className="flex-1">
        <AppText weight="semibold" color="inverse" className="text-large">
          See healthier options
        </AppText>
        <AppText variant="footnote" className="text-brand-accent">
          {getPreviewText(alternatives)}
        </AppText>
      </View>
      <ChevronRight size={20} color={colorTokens.ink.inverse} />
    </PressableCard>
  );
}
