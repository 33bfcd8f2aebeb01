import { formatAllergens } from '@/modules/products/lib/allergenWarnings';
import { BENEFIT_LABELS, DIET_LABELS } from '@/shared/constants/labels';
import { formatAmount } from '@/shared/lib/formatting';
import type { SearchFilters } from '@/shared/lib/generated';

import { sortFilters } from './searchFilters';

export const NUTRIENT_LIMITS = [
  { name: 'proteinMin', label: 'Protein at least', unit: 'g' },
  { name: 'sugarMax', label: 'Sugar up to', unit: 'g' },
  { name: 'sodiumMax', label: 'Sodium up to', unit: 'mg' },
] as const;

interface FilterEntry {
  label: string;
  filter: Partial<SearchFilters>;
}

/** Splits `filters` into single filters, each with a label such as "No gluten". */
export function listFilterEntries(filters: SearchFilters): FilterEntry[] {
  const { exclude, diet, tags, include, omit } = sortFilters(filters);

  return [
    ...exclude.map((allergen) => ({
      label: `No ${formatAllergens([allergen])}`,
      filter: { exclude: [allergen] },
    })),
    ...diet.map((name) => ({ label: DIET_LABELS[name], filter: { diet: [name] } })),
    ...NUTRIENT_LIMITS.filter(({ name }) => filters[name] !== null).map(
      ({ name, label, unit }) => ({
        label: `${label} ${formatAmount(filters[name], unit)}`,
        filter: { [name]: filters[name] },
      }),
    ),
    ...tags.map((tag) => ({ label: BENEFIT_LABELS[tag], filter: { tags: [tag] } })),
    ...include.map((name) => ({ label: `With ${name}`, filter: { include: [name] } })),
    ...omit.map((name) => ({ label: `Without ${name}`, filter: { omit: [name] } })),
  ];
}

export function countFilters(filters: SearchFilters): number {
  return listFilterEntries(filters).length;
}
