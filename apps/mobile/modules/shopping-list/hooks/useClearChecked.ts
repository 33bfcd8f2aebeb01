import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import { clearCheckedItems } from '@/shared/lib/generated';
import { showToast } from '@/shared/lib/toast';

import { updateCachedItems } from '../api/shoppingListQuery';
import { replayQueuedChecks } from '../lib/replayQueuedChecks';

export function useClearChecked(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();

  return useMemberMutation({
    mutationFn: async (_variables, user) => {
      // The server selects the items to remove, so it needs the values that the user sees.
      await replayQueuedChecks(queryClient);
      await clearCheckedItems();
      await updateCachedItems(queryClient, user.id, (items) =>
        items.filter((item) => !item.checked),
      );
    },
    onSuccess: () => showToast('Checked items cleared'),
  });
}
