import { useState } from 'react';

import { AlertDialog } from '@/shared/components/AlertDialog';
import { Button } from '@/shared/components/Button';

import { useAccountDeletion } from '../../hooks/useAccountDeletion';

export function AccountDeletionButton({ userId }: { userId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const accountDeletion = useAccountDeletion(userId);

  return (
    <>
      <Button
        label="Delete account"
        variant="destructiveText"
        size="small"
        isLoading={accountDeletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <AlertDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message="This removes your shopping list, reviews, pending requests and saved allergens. It can’t be undone."
        confirmLabel="Delete my account"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          accountDeletion.mutate();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
