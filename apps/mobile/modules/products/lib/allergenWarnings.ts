import { ALLERGEN_LABELS } from '@/shared/constants/labels';
import { formatList } from '@/shared/lib/formatting';
import type { Allergen, ProductSummary } from '@/shared/lib/generated';

export function formatAllergens(allergens: readonly Allergen[]): string {
  return formatList(allergens.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase()));
}

/** Returns up to two phrases, such as "Contains soy and egg" and "May contain peanuts". */
export function getAllergenWarnings(
  product: Pick<ProductSummary, 'allergens' | 'traceAllergens'>,
  avoidedAllergens: readonly Allergen[],
): string[] {
  const isAvoided = (allergen: Allergen) => avoidedAllergens.includes(allergen);

  return [
    { prefix: 'Contains', allergens: product.allergens.filter(isAvoided) },
    { prefix: 'May contain', allergens: product.traceAllergens.filter(isAvoided) },
  ]
    .filter(({ allergens }) => allergens.length > 0)
    .map(({ prefix, allergens }) => `${prefix} ${formatAllergens(allergens)}`);
}
