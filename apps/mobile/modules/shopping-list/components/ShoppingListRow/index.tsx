import { View } from 'react-native';

import { AllergenWarningTags } from '@/modules/products/components/AllergenWarningTags';
import { Card } from '@/shared/components/Card';
import type { Allergen, ShoppingListItemResponse } from '@/shared/lib/generated';

import { ItemCheckbox } from './ItemCheckbox';
import { ProductLink } from './ProductLink';
import { QuantityStepper } from './QuantityStepper';
import { SwipeToDelete } from './SwipeToDelete';

interface ShoppingListRowProps {
  item: ShoppingListItemResponse;
  avoidedAllergens: readonly Allergen[];
  onCheckedChange: (checked: boolean) => void;
  onDelete: () => void;
}

export function ShoppingListRow({
  item,
  avoidedAllergens,
  onCheckedChange,
  onDelete,
}: ShoppingListRowProps) {
  const { product, checked } = item;

  return (
    <SwipeToDelete accessibilityLabel={`Delete ${product.name}`} onDelete={onDelete}>
      <Card className="p-3">
        <View className="-ml-2.5 flex-row items-center">
          <ItemCheckbox label={product.name} isChecked={checked} onChange={onCheckedChange} />
          <ProductLink item={item} onDelete={onDelete} />
          <QuantityStepper item={item} />
        </View>
        <AllergenWarningTags product={product} avoidedAllergens={avoidedAllergens} />
      </Card>
    </SwipeToDelete>
  );
}
