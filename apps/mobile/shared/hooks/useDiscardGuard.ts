import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import type { AlertDialogProps } from '@/shared/components/AlertDialog';

interface DiscardGuard {
  /** Props for the `AlertDialog` that the form must render. */
  dialogProps: AlertDialogProps;
  /** Lets the screen close without the dialog. Call it after a save, before navigating. */
  disableGuard: () => void;
}

/** Asks before the back button, the back gesture or Android back closes a form with changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const [isEnabled, setIsEnabled] = useState(true);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(isEnabled && hasUnsavedChanges, setBlockedNavigation);

  return {
    disableGuard() {
      setIsEnabled(false);
      disablePrevention();
    },
    dialogProps: {
      isVisible: blockedNavigation !== null,
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onCancel: () => setBlockedNavigation(null),
      onConfirm() {
        setIsEnabled(false);
        setBlockedNavigation(null);
        blockedNavigation?.repeat();
      },
    },
  };
}
