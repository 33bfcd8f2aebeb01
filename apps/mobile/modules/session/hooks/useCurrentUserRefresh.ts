import { useQuery } from '@tanstack/react-query';

import { getCurrentUser } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { updateSessionUser, useCurrentUser, useHasActiveSession } from '../stores/sessionStore';

/** Picks up a role or exclusions that changed elsewhere: at launch, on foregrounding and reconnect. */
export function useCurrentUserRefresh(): void {
  const user = useCurrentUser();
  const hasActiveSession = useHasActiveSession();

  useQuery({
    queryKey: queryKeys.currentUser(user?.id ?? null),
    queryFn: async ({ signal }) => {
      const { data } = await getCurrentUser({ signal });
      updateSessionUser(data);
      return data;
    },
    enabled: hasActiveSession,
    staleTime: 0,
  });
}
