import { NUTRIENT_UNITS } from '@/shared/constants/labels';
import { formatAmount } from '@/shared/lib/formatting';
import type { NutrientDifference } from '@/shared/lib/generated';

const MAX_IMPROVEMENT_COUNT = 2;

export function isImprovement({ difference }: NutrientDifference): boolean {
  return difference < 0;
}

/** Keeps the largest improvements, which the server lists first, and every increase. */
export function selectKeyDifferences(differences: NutrientDifference[]): NutrientDifference[] {
  return [
    ...differences.filter(isImprovement).slice(0, MAX_IMPROVEMENT_COUNT),
    ...differences.filter((change) => !isImprovement(change)),
  ];
}

/**
 * Returns "92% less sugar" or "140 mg more sodium". An increase is an amount, because a percentage
 * of a value near zero would overstate it.
 */
export function describeDifference(change: NutrientDifference): string {
  const { nutrient, difference, percentChange } = change;
  const amount = formatAmount(Math.abs(difference), NUTRIENT_UNITS[nutrient]);

  if (!isImprovement(change)) return `${amount} more ${nutrient}`;
  return `${percentChange ? `${-percentChange}%` : amount} less ${nutrient}`;
}
