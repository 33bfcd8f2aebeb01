import { View } from 'react-native';

import { Tag } from '@/shared/components/Tag';

import { selectScoreTone, isScoreIncomplete, type ScoredProduct } from '../lib/healthScore';

export function ScoreBadge({ product }: { product: ScoredProduct }) {
  const label = `Score ${product.healthScore}`;
  const explanation = isScoreIncomplete(product) ? 'from an incomplete label' : 'lower is better';

  return (
    <View accessible role="img" aria-label={`${label} of 8, ${explanation}`}>
      <Tag label={label} tone={selectScoreTone(product)} />
    </View>
  );
}
