import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { formatAmount } from '@/shared/lib/formatting';
import type { SearchFilters } from '@/shared/lib/generated';
import { parseDecimal } from '@/shared/lib/parseDecimal';

import { searchFiltersSchema } from './searchFilters';

const MAX_INGREDIENT_COUNT = 20;
const MAX_INGREDIENTS_LENGTH = 200;

function createLimitSchema(maximum: number, unit: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parseDecimal(text) !== null, 'Enter a number like 5 or 0.5')
    .transform(parseDecimal)
    .refine((limit) => (limit ?? 0) <= maximum, `Enter ${formatAmount(maximum, unit)} or less`);
}

function splitIngredients(text: string): string[] {
  const names = text.split(/[,;]/).map((name) => name.trim().toLowerCase());
  return [...new Set(names)].filter(Boolean);
}

const ingredientsSchema = z
  .string()
  .max(MAX_INGREDIENTS_LENGTH, `Use ${MAX_INGREDIENTS_LENGTH} characters or fewer`)
  .transform(splitIngredients)
  .refine(
    (names) => names.length <= MAX_INGREDIENT_COUNT,
    `List ${MAX_INGREDIENT_COUNT} ingredients or fewer`,
  );

export const filtersFormSchema = searchFiltersSchema.extend({
  proteinMin: createLimitSchema(100, 'g'),
  sugarMax: createLimitSchema(100, 'g'),
  sodiumMax: createLimitSchema(100_000, 'mg'),
  include: ingredientsSchema,
  omit: ingredientsSchema,
});

export type FiltersFormValues = z.input<typeof filtersFormSchema>;
export type FiltersFormControl = Control<FiltersFormValues, unknown, SearchFilters>;

export function convertToFormValues(filters: SearchFilters): FiltersFormValues {
  return {
    ...filters,
    proteinMin: String(filters.proteinMin ?? ''),
    sugarMax: String(filters.sugarMax ?? ''),
    sodiumMax: String(filters.sodiumMax ?? ''),
    include: filters.include.join(', '),
    omit: filters.omit.join(', '),
  };
}
