import { z } from 'zod';

import { Allergen, Benefit, Diet, type SearchFilters } from '@/shared/lib/generated';

export type DietaryFilters = Pick<SearchFilters, 'exclude' | 'diet'>;

export const searchFiltersSchema = z.object({
  exclude: z.array(z.enum(Allergen)),
  diet: z.array(z.enum(Diet)),
  tags: z.array(z.enum(Benefit)),
  proteinMin: z.number().nonnegative().nullable(),
  sugarMax: z.number().nonnegative().nullable(),
  sodiumMax: z.number().nonnegative().nullable(),
  include: z.array(z.string()),
  omit: z.array(z.string()),
});

export const EMPTY_FILTERS: SearchFilters = {
  exclude: [],
  diet: [],
  tags: [],
  proteinMin: null,
  sugarMax: null,
  sodiumMax: null,
  include: [],
  omit: [],
};

/** The result is sorted, so that equal filters give equal cache keys. */
function mergeValues<Value extends string>(first: Value[], second: Value[] = []): Value[] {
  return [...new Set([...first, ...second])].sort();
}

function subtractValues<Value>(values: Value[], removedValues: Value[] = []): Value[] {
  return values.filter((value) => !removedValues.includes(value));
}

/** Returns the filters that are in either argument. A limit in `added` replaces that in `base`. */
export function mergeFilters(base: SearchFilters, added: Partial<SearchFilters>): SearchFilters {
  return {
    exclude: mergeValues(base.exclude, added.exclude),
    diet: mergeValues(base.diet, added.diet),
    tags: mergeValues(base.tags, added.tags),
    proteinMin: added.proteinMin ?? base.proteinMin,
    sugarMax: added.sugarMax ?? base.sugarMax,
    sodiumMax: added.sodiumMax ?? base.sodiumMax,
    include: mergeValues(base.include, added.include),
    omit: mergeValues(base.omit, added.omit),
  };
}

export function sortFilters(filters: SearchFilters): SearchFilters {
  return mergeFilters(EMPTY_FILTERS, filters);
}

/** Returns the filters that are in `base` and not in `removed`. */
export function subtractFilters(
  base: SearchFilters,
  removed: Partial<SearchFilters>,
): SearchFilters {
  return {
    exclude: subtractValues(base.exclude, removed.exclude),
    diet: subtractValues(base.diet, removed.diet),
    tags: subtractValues(base.tags, removed.tags),
    proteinMin: base.proteinMin === removed.proteinMin ? null : base.proteinMin,
    sugarMax: base.sugarMax === removed.sugarMax ? null : base.sugarMax,
    sodiumMax: base.sodiumMax === removed.sodiumMax ? null : base.sodiumMax,
    include: subtractValues(base.include, removed.include),
    omit: subtractValues(base.omit, removed.omit),
  };
}
