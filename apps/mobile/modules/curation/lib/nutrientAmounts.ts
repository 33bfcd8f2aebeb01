import type { NutrientTable } from '@/shared/lib/generated';

/** A nutrition table as typed. An empty string is an unknown value. */
export type NutrientAmounts = Record<keyof NutrientTable, string>;

/** In the order of a US Nutrition Facts label, from which a curator copies them. */
export const NUTRIENT_FIELDS = [
  { name: 'energyKcal', label: 'Calories', unit: 'kcal' },
  { name: 'fatG', label: 'Total fat', unit: 'g' },
  { name: 'satFatG', label: 'Saturated fat', unit: 'g' },
  { name: 'cholesterolMg', label: 'Cholesterol', unit: 'mg' },
  { name: 'sodiumMg', label: 'Sodium', unit: 'mg' },
  { name: 'carbohydrateG', label: 'Carbohydrate', unit: 'g' },
  { name: 'fiberG', label: 'Dietary fiber', unit: 'g' },
  { name: 'sugarG', label: 'Total sugars', unit: 'g' },
  { name: 'proteinG', label: 'Protein', unit: 'g' },
] as const;

export function createAmounts(table: NutrientTable | null): NutrientAmounts {
  const entries = NUTRIENT_FIELDS.map(({ name }) => [name, String(table?.[name] ?? '')]);
  return Object.fromEntries(entries) as NutrientAmounts;
}

export function hasAnyAmount(amounts: NutrientAmounts): boolean {
  return Object.values(amounts).some((amount) => amount.trim() !== '');
}

/** True if `amounts` is the text that `createAmounts(table)` returns. */
export function matchesTable(amounts: NutrientAmounts, table: NutrientTable | null): boolean {
  const tableAmounts = createAmounts(table);
  return NUTRIENT_FIELDS.every(({ name }) => amounts[name] === tableAmounts[name]);
}
