import { useQueryClient } from '@tanstack/react-query';

import { updateSessionUser } from '@/modules/session/stores/sessionStore';
import { updateCurrentUser, type UserUpdate } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

/** Returns a function that saves changes to the account. Call it inside a member mutation. */
export function useAccountUpdate(): (changes: UserUpdate) => Promise<void> {
  const queryClient = useQueryClient();

  return async (changes) => {
    const { data: user } = await updateCurrentUser({ body: changes });
    const queryKey = queryKeys.currentUser(user.id);
    // A refresh that started before the change would restore the old values.
    await queryClient.cancelQueries({ queryKey });
    updateSessionUser(user);
    // The response may predate a concurrent change to another field.
    void queryClient.invalidateQueries({ queryKey });
  };
}
