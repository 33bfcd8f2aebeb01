import shoppingCart from '@iconify-icons/fluent-emoji-flat/shopping-cart';

import { SignInPrompt } from '@/modules/session/components/SignInPrompt';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';
import { TabScreenTitle } from '@/shared/components/TabScreenTitle';

export function GuestShoppingList() {
  return (
    <>
      <TabScreenTitle title="Shopping list" />
      <ScreenScrollView>
        <SignInPrompt
          illustration={shoppingCart}
          title="Sign in to keep a list"
          message="Save the foods that fit your diet, then check them off in the aisle, even without a signal."
        />
      </ScreenScrollView>
    </>
  );
}
