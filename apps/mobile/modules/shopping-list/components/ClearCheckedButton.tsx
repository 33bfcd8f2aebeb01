import { useState } from 'react';

import { AlertDialog } from '@/shared/components/AlertDialog';
import { Button } from '@/shared/components/Button';
import { formatCount } from '@/shared/lib/formatting';

import { useClearChecked } from '../hooks/useClearChecked';

export function ClearCheckedButton({ checkedCount }: { checkedCount: number }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const clearChecked = useClearChecked();

  return (
    <>
      <Button
        label="Clear checked"
        variant="text"
        size="small"
        isLoading={clearChecked.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <AlertDialog
        isVisible={isConfirming}
        title={`Remove ${formatCount(checkedCount, 'checked item')}?`}
        message="Everything you still need stays on your list."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          clearChecked.mutate();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
