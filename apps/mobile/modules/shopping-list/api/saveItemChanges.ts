import type { QueryClient } from '@tanstack/react-query';

import { updateShoppingListItem } from '@/shared/lib/generated';
import { hasHttpStatus } from '@/shared/lib/http/HttpRequestError';

import { updateCachedItems } from './shoppingListQuery';

/** Saves `changes` on the server and in the cache. An item deleted elsewhere leaves the cache. */
export async function saveItemChanges(
  queryClient: QueryClient,
  { userId, itemId }: { userId: string; itemId: string },
  changes: { checked: boolean } | { quantity: number },
): Promise<void> {
  try {
    await updateShoppingListItem({ path: { item_id: itemId }, body: changes });
    // Only `changes` is applied: the response may predate a concurrent change to the other field.
    await updateCachedItems(queryClient, userId, (items) =>
      items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
    );
  } catch (error) {
    if (!hasHttpStatus(error, 404)) throw error;
    await updateCachedItems(queryClient, userId, (items) =>
      items.filter((item) => item.id !== itemId),
    );
  }
}
