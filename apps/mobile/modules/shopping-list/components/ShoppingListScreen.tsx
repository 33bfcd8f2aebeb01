import { useCurrentUser } from '@/modules/session/stores/sessionStore';
import { Screen } from '@/shared/components/Screen';

import { GuestShoppingList } from './GuestShoppingList';
import { MemberShoppingList } from './MemberShoppingList';

export function ShoppingListScreen() {
  const user = useCurrentUser();

  return <Screen>{user ? <MemberShoppingList userId={user.id} /> : <GuestShoppingList />}</Screen>;
}
