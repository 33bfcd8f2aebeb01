import { noop, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser, useHasActiveSession } from '@/modules/session/stores/sessionStore';
import { useIsOnline } from '@/shared/lib/http/useIsOnline';

import { getShoppingListQueryOptions } from '../api/shoppingListQuery';
import { replayQueuedChecks } from '../lib/replayQueuedChecks';
import { useQueuedChecks } from '../stores/checkQueueStore';

const REPLAY_INTERVAL_MS = 10_000;

/** Keeps the list cached for offline use and sends queued checks, whichever screen is open. */
export function useShoppingListSync(): void {
  const queryClient = useQueryClient();
  const userId = useCurrentUser()?.id ?? null;
  const hasActiveSession = useHasActiveSession();
  const isOnline = useIsOnline();
  const queuedChecks = useQueuedChecks(userId);

  useQuery({ ...getShoppingListQueryOptions(userId), enabled: hasActiveSession, staleTime: 0 });

  useEffect(() => {
    if (!isOnline || !hasActiveSession || queuedChecks.length === 0) return;
    // A failed check stays queued for the next attempt.
    const startReplay = (): void => void replayQueuedChecks(queryClient).catch(noop);
    startReplay();
    const interval = setInterval(startReplay, REPLAY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline, hasActiveSession, queuedChecks, queryClient]);
}
