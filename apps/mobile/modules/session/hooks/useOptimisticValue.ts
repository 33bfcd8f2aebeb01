import { useRef, useState } from 'react';

import type { UserResponse } from '@/shared/lib/generated';

import { useMemberMutation } from './useMemberMutation';

/**
 * Returns the value to display and a setter whose change shows at once. One `saveValue` call runs
 * at a time, with the latest value, so rapid changes cannot reach the server out of order.
 * `saveValue` must update `savedValue`, which is displayed again after a success or a failure.
 */
export function useOptimisticValue<Value extends number | object>(
  savedValue: Value,
  saveValue: (value: Value, user: UserResponse) => Promise<void>,
): [Value, (value: Value) => void] {
  const [pendingValue, setPendingValue] = useState<Value | null>(null);
  const latestValue = useRef<Value | null>(null);

  function updatePendingValue(value: Value | null): void {
    latestValue.current = value;
    setPendingValue(value);
  }

  const { mutate } = useMemberMutation({
    mutationFn: async (_variables, user) => {
      while (latestValue.current !== null) {
        const value = latestValue.current;
        await saveValue(value, user);
        if (latestValue.current === value) updatePendingValue(null);
      }
    },
    onError: () => updatePendingValue(null),
  });

  function setValue(value: Value): void {
    const isSaving = latestValue.current !== null;
    updatePendingValue(value);
    if (!isSaving) mutate();
  }

  return [pendingValue ?? savedValue, setValue];
}
