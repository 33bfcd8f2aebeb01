import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { createPersistedStore } from '@/shared/lib/storage/createPersistedStore';

const queuedCheckSchema = z.object({
  userId: z.string(),
  itemId: z.string(),
  checked: z.boolean(),
});

/** An absolute checkbox value that the server has not confirmed. Sending it twice is harmless. */
export type QueuedCheck = z.infer<typeof queuedCheckSchema>;

interface CheckQueueState {
  /** Oldest first, with at most one entry per item. */
  checks: QueuedCheck[];
  activeReplay: Promise<void> | null;
}

export const useCheckQueueStore = createPersistedStore<CheckQueueState>({
  name: 'checkQueue',
  schema: z.object({ checks: z.array(queuedCheckSchema) }),
  initialState: { checks: [], activeReplay: null },
});

export function useQueuedChecks(userId: string | null): QueuedCheck[] {
  return useCheckQueueStore(
    useShallow(({ checks }) => checks.filter((check) => check.userId === userId)),
  );
}

export function enqueueCheck(check: QueuedCheck): void {
  useCheckQueueStore.setState(({ checks }) => ({
    checks: [...checks.filter(({ itemId }) => itemId !== check.itemId), check],
  }));
}

/** Compares by identity, so a newer value for the same item stays queued. */
export function removeQueuedChecks(removedChecks: QueuedCheck[]): void {
  useCheckQueueStore.setState(({ checks }) => ({
    checks: checks.filter((check) => !removedChecks.includes(check)),
  }));
}
