import { ConfirmedActionButton } from '@/shared/components/ConfirmedActionButton';
import { formatCount } from '@/shared/lib/formatting';

import { useClearChecked } from '../hooks/useClearChecked';

export function ClearCheckedButton({ checkedCount }: { checkedCount: number }) {
  const { mutate, isPending } = useClearChecked();

  return (
    <ConfirmedActionButton
      label="Clear checked"
      variant="text"
      isLoading={isPending}
      dialog={{
        title: `Remove ${formatCount(checkedCount, 'checked item')}?`,
        message: 'Everything you still need stays on your list.',
        confirmLabel: 'Remove',
      }}
      onConfirm={mutate}
    />
  );
}
