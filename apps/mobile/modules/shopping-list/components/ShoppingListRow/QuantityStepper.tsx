import { useQueryClient } from '@tanstack/react-query';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { useOptimisticValue } from '@/modules/session/hooks/useOptimisticValue';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import type { ShoppingListItemResponse } from '@/shared/lib/generated';
import { playSelectionHaptic } from '@/shared/lib/haptics';

import { saveItemChanges } from '../../api/saveItemChanges';

const MIN_QUANTITY = 1;
const MAX_QUANTITY = 99;

export function QuantityStepper({ item }: { item: ShoppingListItemResponse }) {
  const queryClient = useQueryClient();
  const [quantity, setQuantity] = useOptimisticValue(item.quantity, (value, user) =>
    saveItemChanges(queryClient, { userId: user.id, itemId: item.id }, { quantity: value }),
  );

  function changeQuantity(difference: number): void {
    playSelectionHaptic();
    setQuantity(quantity + difference);
  }

  // The pill lies behind the buttons, so that each has a 44-point target in a compact control.
  return (
    <View className="flex-row">
      <View className="absolute inset-x-0 inset-y-1 items-center justify-center rounded-full bg-input">
        <AppText
          variant="label"
          aria-label={`Quantity of ${item.product.name}: ${quantity}`}
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
        >
          {quantity}
        </AppText>
      </View>
      <IconButton
        icon={Minus}
        iconSize={16}
        accessibilityLabel={`Decrease quantity of ${item.product.name}`}
        isDisabled={quantity <= MIN_QUANTITY}
        className="pr-2"
        onPress={() => changeQuantity(-1)}
      />
      <IconButton
        icon={Plus}
        iconSize={16}
        accessibilityLabel={`Increase quantity of ${item.product.name}`}
        isDisabled={quantity >= MAX_QUANTITY}
        className="pl-2"
        onPress={() => changeQuantity(1)}
      />
    </View>
  );
}
