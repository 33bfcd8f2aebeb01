import { endSession, useSessionStore } from '@/modules/session/stores/sessionStore';
import {
  removeQueuedChecks,
  useQueuedChecks,
} from '@/modules/shopping-list/stores/checkQueueStore';
import { deleteSession } from '@/shared/lib/generated';
import { showToast } from '@/shared/lib/toast';

/** Returns a function that signs out at once, whether or not the server can revoke the token. */
export function useSignOut(userId: string): () => void {
  const token = useSessionStore((state) => state.token);
  const queuedChecks = useQueuedChecks(userId);

  return () => {
    removeQueuedChecks(queuedChecks);
    endSession();
    showToast('Signed out');
    if (token) {
      void deleteSession({ headers: { Authorization: `Bearer ${token}` }, throwOnError: false });
    }
  };
}
