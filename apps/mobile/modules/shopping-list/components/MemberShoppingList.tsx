import shoppingCart from '@iconify-icons/fluent-emoji-flat/shopping-cart';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';

import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { DataAttribution } from '@/modules/products/components/DataAttribution';
import { SessionExpiredNotice } from '@/modules/session/components/SessionExpiredNotice';
import { useHasActiveSession } from '@/modules/session/stores/sessionStore';
import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { QueryList } from '@/shared/components/QueryList';
import { TabScreenTitle } from '@/shared/components/TabScreenTitle';

import { useItemDeletion } from '../hooks/useItemDeletion';
import { useShoppingList } from '../hooks/useShoppingList';
import { enqueueCheck } from '../stores/checkQueueStore';
import { ClearCheckedButton } from './ClearCheckedButton';
import { GuestShoppingList } from './GuestShoppingList';
import { ShoppingListRow } from './ShoppingListRow';

function EmptyShoppingList() {
  return (
    <EmptyStateView
      illustration={shoppingCart}
      title="Your list is empty — add foods from any product page."
    >
      <Button label="Find foods" icon={Search} onPress={() => router.navigate('/')} />
    </EmptyStateView>
  );
}

export function MemberShoppingList({ userId }: { userId: string }) {
  const { query, items } = useShoppingList(userId);
  const itemDeletion = useItemDeletion();
  const avoidedAllergens = useAvoidedAllergens();
  const hasActiveSession = useHasActiveSession();
  const itemCount = items?.length ?? 0;
  const checkedCount = items?.filter((item) => item.checked).length ?? 0;

  if (!items && !hasActiveSession) return <GuestShoppingList />;
  return (
    <>
      <TabScreenTitle
        title="Shopping list"
        subtitle={itemCount > 0 ? `${checkedCount} of ${itemCount} in your cart` : undefined}
      >
        {checkedCount > 0 && <ClearCheckedButton checkedCount={checkedCount} />}
      </TabScreenTitle>
      {itemCount > 0 && (
        <ProgressBar
          accessibilityLabel="Items in your cart"
          value={checkedCount}
          maxValue={itemCount}
          className="mx-gutter mb-stack"
        />
      )}
      <QueryList
        query={query}
        items={items}
        getItemKey={(item) => item.id}
        header={hasActiveSession ? null : <SessionExpiredNotice />}
        footer={items && <DataAttribution products={items.map((item) => item.product)} />}
        emptyState={<EmptyShoppingList />}
        renderItem={(item) => (
          // The key keeps a recycled row from inheriting another item's swipe or pending quantity.
          <ShoppingListRow
            key={item.id}
            item={item}
            avoidedAllergens={avoidedAllergens}
            onCheckedChange={(checked) => enqueueCheck({ userId, itemId: item.id, checked })}
            onDelete={() => itemDeletion.mutate(item.id)}
          />
        )}
      />
    </>
  );
}
