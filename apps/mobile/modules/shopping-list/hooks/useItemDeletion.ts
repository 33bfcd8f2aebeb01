import { useMutationState, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import { deleteShoppingListItem } from '@/shared/lib/generated';
import { hasHttpStatus } from '@/shared/lib/http/HttpRequestError';
import { showToast } from '@/shared/lib/toast';

import { updateCachedItems } from '../api/shoppingListQuery';

const mutationKey = ['deleteShoppingListItem'];

export function useItemDeletion(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();

  return useMemberMutation({
    mutationKey,
    mutationFn: async (itemId: string, user) => {
      try {
        await deleteShoppingListItem({ path: { item_id: itemId } });
      } catch (error) {
        if (!hasHttpStatus(error, 404)) throw error;
      }
      await updateCachedItems(queryClient, user.id, (items) =>
        items.filter((item) => item.id !== itemId),
      );
    },
    onSuccess: () => showToast('Removed from your list'),
  });
}

export function useDeletingItemIds(): string[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as string,
  });
}
