import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isCancel } from 'axios';

import type { UserResponse } from '@/shared/lib/generated';
import { showErrorToast } from '@/shared/lib/toast';

import { runMemberWrite, SignInCancelledError } from '../lib/runMemberWrite';

interface MemberMutationOptions<Result, Variables> extends Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn'
> {
  /** `user` is the account that makes the write, which a guest only has after Sign-in. */
  mutationFn: (variables: Variables, user: UserResponse) => Promise<Result>;
}

function isCancellation(error: Error): boolean {
  return error instanceof SignInCancelledError || isCancel(error);
}

/**
 * The `useMutation` for every write. It follows the offline and sign-in rules of `runMemberWrite`,
 * and shows each failure, except a cancellation, as a toast.
 */
export function useMemberMutation<Result, Variables = void>({
  mutationFn,
  onError,
  ...options
}: MemberMutationOptions<Result, Variables>): UseMutationResult<Result, Error, Variables> {
  return useMutation({
    ...options,
    mutationFn: (variables) => runMemberWrite((user) => mutationFn(variables, user)),
    onError: (error, ...details) => {
      if (!isCancellation(error)) showErrorToast(error.message);
      return onError?.(error, ...details);
    },
  });
}
