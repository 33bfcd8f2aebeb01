import type { EditableProduct, ProductUpdate } from '@/shared/lib/generated';

import { NUTRIENT_FIELDS } from './nutrientAmounts';
import type { ParsedProductForm } from './productForm';

function buildNutrientUpdate(
  { basis, amounts, servingSizeG }: Pick<ParsedProductForm, 'basis' | 'amounts' | 'servingSizeG'>,
  product: EditableProduct,
): Pick<ProductUpdate, 'per100g' | 'perServing'> {
  // With no serving size, a table per serving is blank, which means the same on either basis.
  if (basis === 'per100g' || servingSizeG === null) return { per100g: amounts };

  // The stored table per serving is rounded, so converting it back would alter the stored values.
  const isUnchanged =
    servingSizeG === product.servingSizeG &&
    NUTRIENT_FIELDS.every(({ name }) => amounts[name] === product.perServing?.[name]);
  return isUnchanged ? {} : { perServing: amounts };
}

/** Returns the update that gives the stored `product` the form's values. */
export function buildProductUpdate(
  { basis, amounts, category, ...fields }: ParsedProductForm,
  product: EditableProduct,
): ProductUpdate {
  return {
    ...fields,
    // An imported product can have its source's category, which the server refuses as input.
    ...(category !== product.category && { category }),
    ...buildNutrientUpdate({ basis, amounts, servingSizeG: fields.servingSizeG }, product),
  };
}
