import type { Tone } from '@/shared/constants/tones';
import type { ProductSummary } from '@/shared/lib/generated';

export type ScoredProduct = Pick<ProductSummary, 'healthScore' | 'trafficLights'>;

const MAX_GREEN_SCORE = 1;
const MAX_AMBER_SCORE = 3;

/** An unknown value counts 0, so a score without fat, sugar or sodium may be too low. */
export function isScoreIncomplete({ trafficLights }: ScoredProduct): boolean {
  return trafficLights.some(
    ({ nutrient, level }) => nutrient !== 'cholesterol' && level === 'unknown',
  );
}

export function selectScoreTone(product: ScoredProduct): Tone {
  if (isScoreIncomplete(product)) return 'neutral';
  if (product.healthScore <= MAX_GREEN_SCORE) return 'green';
  return product.healthScore <= MAX_AMBER_SCORE ? 'amber' : 'red';
}
