import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { runMemberWrite, SignInCancelledError } from '@/modules/session/lib/runMemberWrite';
import { usePlatformServices } from '@/shared/lib/platform/platformServices';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { submitRequest, type UploadProgress } from '../api/submitRequest';
import type { RequestFormValues } from '../lib/requestForm';

export interface RequestSubmission {
  submitValues: (values: RequestFormValues) => void;
  isPending: boolean;
  error: Error | null;
  /** Null until an attempt starts to upload, and again once it has ended. */
  progress: UploadProgress | null;
}

/** Submits one form, with any number of attempts. Unmounting cancels the current attempt. */
export function useRequestSubmission(onSuccess: () => void): RequestSubmission {
  const { camera } = usePlatformServices();
  const queryClient = useQueryClient();
  const [keysByUri] = useState(() => new Map<string, string>());
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  // Not `useMemberMutation`: the form shows a failure beside Retry instead of in a toast.
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: RequestFormValues) => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      return runMemberWrite(async (user) => {
        await submitRequest(values, { camera, keysByUri, signal, onProgress: setProgress });
        void queryClient.invalidateQueries({ queryKey: queryKeys.myRequests(user.id) });
      });
    },
    onSettled: () => setProgress(null),
  });

  return {
    submitValues: (values) => mutate(values, { onSuccess }),
    isPending,
    error: error instanceof SignInCancelledError ? null : error,
    progress,
  };
}
