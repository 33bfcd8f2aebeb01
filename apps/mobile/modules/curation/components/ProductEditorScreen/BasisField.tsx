import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AlertDialog } from '@/shared/components/AlertDialog';
import { Button } from '@/shared/components/Button';
import type { EditableProduct } from '@/shared/lib/generated';
import { parseDecimal } from '@/shared/lib/parseDecimal';

import {
  createAmounts,
  hasAnyAmount,
  matchesTable,
  type NutrientAmounts,
} from '../../lib/nutrientAmounts';
import type { ProductForm } from '../../lib/productForm';
import { SegmentedControl } from '../SegmentedControl';

interface BasisFieldProps {
  form: ProductForm;
  product: EditableProduct;
}

/**
 * Switches between amounts per serving and per 100 g. Stored amounts are replaced by the server's
 * conversion of them. Typed amounts have no conversion, so the curator decides what becomes of them.
 */
export function BasisField({ form: { control, getValues, setValue }, product }: BasisFieldProps) {
  const [basis, unit] = useWatch({ control, name: ['basis', 'servingUnit'] });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const otherBasis = basis === 'per100g' ? 'perServing' : 'per100g';

  function switchBasis(amounts: NutrientAmounts) {
    setValue('basis', otherBasis, { shouldDirty: true });
    setValue('amounts', amounts, { shouldDirty: true });
    setIsDialogOpen(false);
  }

  function requestSwitch() {
    const { amounts, servingSizeG } = getValues();
    const hasStoredConversion =
      product.perServing !== null &&
      parseDecimal(servingSizeG) === product.servingSizeG &&
      matchesTable(amounts, product[basis]);

    if (!hasAnyAmount(amounts)) switchBasis(amounts);
    else if (hasStoredConversion) switchBasis(createAmounts(product[otherBasis]));
    else setIsDialogOpen(true);
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Basis of the amounts"
        options={[
          { value: 'perServing', label: 'Per serving' },
          { value: 'per100g', label: `Per 100 ${unit}` },
        ]}
        selectedValue={basis}
        onChange={requestSwitch}
      />
      <AlertDialog
        isVisible={isDialogOpen}
        title="Keep these amounts?"
        message="Switching doesn’t convert the numbers in the form. Keep them only if they were entered under the wrong heading."
        confirmLabel="Switch and clear"
        isDestructive
        onConfirm={() => switchBasis(createAmounts(null))}
        onCancel={() => setIsDialogOpen(false)}
      >
        <Button
          label="Switch and keep"
          variant="secondary"
          className="-mb-3 mt-3"
          onPress={() => switchBasis(getValues('amounts'))}
        />
      </AlertDialog>
    </>
  );
}
