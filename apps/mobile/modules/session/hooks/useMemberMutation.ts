import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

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

/**
 * The `useMutation` for every write. It follows the offline and sign-in rules of `runMemberWrite`,
 * and shows each failure, except a cancelled sign-in, as a toast.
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
      if (!(error instanceof SignInCancelledError)) showErrorToast(error.message);
      return onError?.(error, ...details);
    },
  });
}
