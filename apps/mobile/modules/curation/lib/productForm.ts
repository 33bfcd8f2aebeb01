import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema } from '@/shared/lib/createTextSchema';
import { Allergen, ServingUnit, type EditableProduct } from '@/shared/lib/generated';
import { parseDecimal } from '@/shared/lib/parseDecimal';

import { createAmounts, hasAnyAmount, NUTRIENT_FIELDS } from './nutrientAmounts';

/** Parses typed text to a number within `min` and `max`, or blank text to null. */
function createDecimalSchema(min: number, max: number) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parseDecimal(text) !== null, 'Enter a number.')
    .transform(parseDecimal)
    .pipe(z.number().min(min, 'That’s too small.').max(max, 'That’s too large.').nullable());
}

export const productFormSchema = z
  .object({
    name: createTextSchema(500).min(1, 'Enter the product’s name.'),
    brand: createTextSchema(200),
    category: z.string().nullable(),
    barcode: z.string().regex(/^[\s-]*(\d[\s-]*){0,14}$/, 'Enter up to 14 digits.'),
    servingSizeG: createDecimalSchema(0.1, 10_000),
    servingUnit: z.enum(ServingUnit),
    basis: z.enum(['perServing', 'per100g']),
    amounts: z.record(
      z.enum(NUTRIENT_FIELDS.map(({ name }) => name)),
      createDecimalSchema(0, 100_000),
    ),
    hasElectrolyteTag: z.boolean(),
    ingredients: createTextSchema(10_000),
    declaredAllergens: z.array(z.enum(Allergen)),
    declaredTraceAllergens: z.array(z.enum(Allergen)),
    imagePhotoKey: z.string().nullable(),
  })
  .refine(
    ({ basis, servingSizeG, amounts }) =>
      basis === 'per100g' ||
      servingSizeG !== null ||
      Object.values(amounts).every((amount) => amount === null),
    { path: ['servingSizeG'], error: 'Enter the serving size.' },
  );

export type ProductFormValues = z.input<typeof productFormSchema>;
export type ParsedProductForm = z.output<typeof productFormSchema>;
export type ProductForm = UseFormReturn<ProductFormValues, unknown, ParsedProductForm>;

export function createProductFormValues(product: EditableProduct): ProductFormValues {
  const amounts = createAmounts(product.per100g);

  return {
    name: product.name,
    brand: product.brand,
    category: product.category,
    barcode: product.barcode ?? '',
    servingSizeG: String(product.servingSizeG ?? ''),
    servingUnit: product.servingUnit,
    // Stored values are per 100 g. A new US label is per serving.
    basis: hasAnyAmount(amounts) ? 'per100g' : 'perServing',
    amounts,
    hasElectrolyteTag: product.benefitTags.includes('electrolyte'),
    ingredients: product.ingredients,
    declaredAllergens: product.declaredAllergens,
    declaredTraceAllergens: product.declaredTraceAllergens,
    imagePhotoKey: product.imagePhotoKey,
  };
}
