import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ShoppingListItemResponse } from '@/shared/lib/generated';

import { getShoppingListQueryOptions } from '../api/shoppingListQuery';
import { useQueuedChecks } from '../stores/checkQueueStore';
import { useDeletingItemIds } from './useItemDeletion';

interface ShoppingList {
  query: UseQueryResult<ShoppingListItemResponse[]>;
  /** The fetched items with queued checks and pending deletions applied. */
  items: ShoppingListItemResponse[] | undefined;
}

export function useShoppingList(userId: string): ShoppingList {
  const query = useQuery(getShoppingListQueryOptions(userId));
  const deletingItemIds = useDeletingItemIds();
  const queuedChecks = useQueuedChecks(userId);
  const queuedValues = new Map(queuedChecks.map(({ itemId, checked }) => [itemId, checked]));

  const items = query.data
    ?.filter((item) => !deletingItemIds.includes(item.id))
    .map((item) => ({ ...item, checked: queuedValues.get(item.id) ?? item.checked }));
  return { query, items };
}
