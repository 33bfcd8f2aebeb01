import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useSearchScope } from '@/modules/filters/stores/searchScopeStore';
import { openProduct } from '@/modules/products/lib/openProduct';
import { AddToListButton } from '@/modules/shopping-list/components/AddToListButton';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Tag, TagGroup } from '@/shared/components/Tag';
import { colorTokens } from '@/shared/constants/tokens';
import type { Alternative, ProductSummary } from '@/shared/lib/generated';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import {
  describeDifference,
  isImprovement,
  selectKeyDifferences,
} from '../../lib/nutrientDifferences';
import { AlternativeSummary } from './AlternativeSummary';
import { ComparisonTable } from './ComparisonTable';

interface AlternativeCardProps {
  original: ProductSummary;
  alternative: Alternative;
  isBest: boolean;
}

export function AlternativeCard({ original, alternative, isBest }: AlternativeCardProps) {
  const { product } = alternative;
  const differences = selectKeyDifferences(alternative.nutrientDifferences);
  const searchScope = useSearchScope();
  const [expansionOverride, setExpansionOverride] = useState<boolean>();
  const isExpanded = expansionOverride ?? isBest;
  const ChevronIcon = isExpanded ? ChevronUp : ChevronDown;

  function openAlternative() {
    openProduct(product.id, searchScope);
  }

  function toggleComparison() {
    playSelectionHaptic();
    setExpansionOverride(!isExpanded);
  }

  return (
    <Card
      role="listitem"
      className={mergeClassNames('gap-0 p-0', isBest && 'border-2 border-brand-action')}
    >
      <AlternativeSummary
        product={product}
        isBest={isBest}
        showsTrafficLights={!isExpanded}
        onPress={openAlternative}
      />
      <Pressable
        role="button"
        aria-label={[`Compare ${product.name}`, ...differences.map(describeDifference)].join(', ')}
        aria-expanded={isExpanded}
        onPress={toggleComparison}
        className="min-h-touch flex-row items-center gap-2 px-3 py-2.5 active:opacity-70"
      >
        <TagGroup className="flex-1">
          {differences.map((change) => (
            <Tag
              key={change.nutrient}
              label={describeDifference(change)}
              tone={isImprovement(change) ? 'green' : 'amber'}
              icon={isImprovement(change) ? ArrowDown : ArrowUp}
            />
          ))}
        </TagGroup>
        <ChevronIcon size={20} color={colorTokens.ink.secondary} />
      </Pressable>
      {isExpanded && (
        <View className="gap-1.5 px-3 pb-3">
          <ComparisonTable original={original} alternative={product} />
          <View className="flex-row gap-2">
            <Button
              label="View"
              variant="secondary"
              size="small"
              className="flex-1"
              onPress={openAlternative}
            />
            <AddToListButton productId={product.id} size="small" className="min-w-36 flex-1" />
          </View>
        </View>
      )}
    </Card>
  );
}
