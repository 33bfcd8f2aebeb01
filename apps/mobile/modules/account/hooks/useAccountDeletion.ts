import type { UseMutationResult } from '@tanstack/react-query';

import { useMemberMutation } from '@/modules/session/hooks/useMemberMutation';
import { endSession } from '@/modules/session/stores/sessionStore';
import {
  removeQueuedChecks,
  useQueuedChecks,
} from '@/modules/shopping-list/stores/checkQueueStore';
import { deleteCurrentUser } from '@/shared/lib/generated';
import { showToast } from '@/shared/lib/toast';

export function useAccountDeletion(userId: string): UseMutationResult<unknown, Error, void> {
  const queuedChecks = useQueuedChecks(userId);

  return useMemberMutation({
    mutationFn: () => deleteCurrentUser(),
    onSuccess: () => {
      removeQueuedChecks(queuedChecks);
      endSession();
      showToast('Your account was deleted');
    },
  });
}
