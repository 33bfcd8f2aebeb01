import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import { addShoppingListItem, type ShoppingListItemResponse } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';
import { showToast } from '@/shared/lib/toast';

import { updateCachedItems } from '../api/shoppingListQuery';
import { replayQueuedChecks } from '../lib/replayQueuedChecks';

function upsertItem(
  items: ShoppingListItemResponse[],
  addedItem: ShoppingListItemResponse,
): ShoppingListItemResponse[] {
  if (!items.some(({ id }) => id === addedItem.id)) return [...items, addedItem];
  return items.map((item) => (item.id === addedItem.id ? addedItem : item));
}

export function useAddToList(): UseMutationResult<ShoppingListItemResponse, Error, string> {
  const queryClient = useQueryClient();

  return useMemberMutation({
    mutationFn: async (productId: string, user) => {
      // Adding unchecks the row, so an older queued check must not arrive after it.
      await replayQueuedChecks(queryClient);
      const { data: item } = await addShoppingListItem({ body: { productId } });
      await updateCachedItems(queryClient, user.id, (items) => upsertItem(items, item));
      return item;
    },
    onSuccess: ({ quantity }) => {
      showToast(quantity === 1 ? 'Added to your list' : `Now ${quantity} on your list`);
    },
    // An add that timed out may have been applied. Refetch, because a retry could add it twice.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.allMemberData }),
  });
}
