import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { useQueuedChecks } from '@/modules/shopping-list/stores/checkQueueStore';
import { AlertDialog } from '@/shared/components/AlertDialog';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { formatCount } from '@/shared/lib/formatting';

import { useSignOut } from '../../hooks/useSignOut';

export function SignOutButton({ userId }: { userId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut(userId);
  const queuedCheckCount = useQueuedChecks(userId).length;

  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon={LogOut}
        onPress={() => setIsConfirming(true)}
      />
      <AlertDialog
        isVisible={isConfirming}
        title="Sign out?"
        message="This phone will stop leaving out the allergens you avoid until you sign in again."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      >
        {queuedCheckCount > 0 && (
          <AppText color="danger">
            You’ll lose {formatCount(queuedCheckCount, 'unsynced change')} to your shopping list.
          </AppText>
        )}
      </AlertDialog>
    </>
  );
}
