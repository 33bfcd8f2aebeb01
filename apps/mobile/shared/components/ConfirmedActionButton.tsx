import { useState } from 'react';

import { AlertDialog, type AlertDialogProps } from './AlertDialog';
import { Button, type ButtonProps } from './Button';

interface ConfirmedActionButtonProps extends Omit<ButtonProps, 'onPress'> {
  dialog: Pick<AlertDialogProps, 'title' | 'message' | 'confirmLabel'>;
  onConfirm: () => void;
}

/** Asks before a destructive action. The dialog closes first, or it would cover Sign-in. */
export function ConfirmedActionButton({
  dialog,
  onConfirm,
  ...buttonProps
}: ConfirmedActionButtonProps) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button size="small" onPress={() => setIsDialogVisible(true)} {...buttonProps} />
      <AlertDialog
        {...dialog}
        isVisible={isDialogVisible}
        isDestructive
        onCancel={() => setIsDialogVisible(false)}
        onConfirm={() => {
          setIsDialogVisible(false);
          onConfirm();
        }}
      />
    </>
  );
}
