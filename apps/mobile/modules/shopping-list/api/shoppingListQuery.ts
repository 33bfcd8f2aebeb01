import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { listShoppingListItems, type ShoppingListItemResponse } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

export function getShoppingListQueryOptions(userId: string | null) {
  return queryOptions({
    queryKey: queryKeys.shoppingList(userId),
    queryFn: async ({ signal }) => (await listShoppingListItems({ signal })).data.items,
  });
}

/** Applies a change that the server has accepted to the cached list, then refetches the list. */
export async function updateCachedItems(
  queryClient: QueryClient,
  userId: string,
  updateItems: (items: ShoppingListItemResponse[]) => ShoppingListItemResponse[],
): Promise<void> {
  const { queryKey } = getShoppingListQueryOptions(userId);
  // A response that the server built before the change would revert it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (items) => items && updateItems(items));
  void queryClient.invalidateQueries({ queryKey });
}
