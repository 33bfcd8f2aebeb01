import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import { queryKeys } from '@/shared/lib/query/queryKeys';
import { showToast } from '@/shared/lib/toast';

interface QueueMutationOptions<Result, Variables> {
  mutationFn: (variables: Variables) => Promise<Result>;
  successMessage: string;
}

/** Decides on an item of the Curator Queue, and stays pending until the queue has reloaded. */
export function useQueueMutation<Result, Variables = void>({
  mutationFn,
  successMessage,
}: QueueMutationOptions<Result, Variables>): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const reloadQueue = () => queryClient.invalidateQueries({ queryKey: queryKeys.allCuratorData });

  return useMemberMutation({
    mutationFn,
    onSuccess: () => {
      showToast(successMessage);
      return reloadQueue();
    },
    // Another curator may have decided first.
    onError: () => void reloadQueue(),
  });
}
