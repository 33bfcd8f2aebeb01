import { useAccountDeletion } from '../../hooks/useAccountDeletion';

import { ConfirmedActionButton } from '@/shared/components/ConfirmedActionButton';

export function AccountDeletionButton({ userId }: { userId: string }) {
  const { mutate, isPending } = useAccountDeletion(userId);

  return (
    <ConfirmedActionButton
      label="Delete account"
      variant="destructiveText"
      isLoading={isPending}
      dialog={{
        title: 'Delete your account?',
        message:
          'This removes your shopping list, reviews, pending requests and saved allergens. It can’t be undone.',
        confirmLabel: 'Delete my account',
      }}
      onConfirm={mutate}
    />
  );
}
