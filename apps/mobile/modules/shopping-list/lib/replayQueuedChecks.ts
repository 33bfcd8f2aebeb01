import type { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '@/modules/session/stores/sessionStore';
import { storeCacheImmediately } from '@/shared/lib/query/cachePersistence';

import { saveItemChanges } from '../api/saveItemChanges';
import {
  removeQueuedChecks,
  useCheckQueueStore,
  type QueuedCheck,
} from '../stores/checkQueueStore';

/** Reads the user on each call, because the account can change during a replay. */
function getNextCheck(): QueuedCheck | undefined {
  const { user } = useSessionStore.getState();
  return useCheckQueueStore.getState().checks.find(({ userId }) => userId === user?.id);
}

async function sendChecksInOrder(queryClient: QueryClient): Promise<void> {
  for (let check = getNextCheck(); check; check = getNextCheck()) {
    await saveItemChanges(queryClient, check, { checked: check.checked });
    // If the app is killed here, either the stored queue or the stored cache has the value.
    await storeCacheImmediately(queryClient);
    removeQueuedChecks([check]);
  }
}

/**
 * Sends the current user's queued checks, or joins the replay in progress. Rejects at the first
 * failure other than a 404, leaving that check and the later ones queued.
 */
export function replayQueuedChecks(queryClient: QueryClient): Promise<void> {
  const activeReplay =
    useCheckQueueStore.getState().activeReplay ??
    sendChecksInOrder(queryClient).finally(() => {
      useCheckQueueStore.setState({ activeReplay: null });
    });
  useCheckQueueStore.setState({ activeReplay });
  return activeReplay;
}
