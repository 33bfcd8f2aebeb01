import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppText } from './AppText';
import { Button } from './Button';

export interface AlertDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks for a confirmation; `children` go between the message and the buttons. */
export function AlertDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: AlertDialogProps) {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View className="flex-1 bg-ink-primary/50">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center px-6 py-14"
          >
            <View
              role="alertdialog"
              aria-label={title}
              aria-modal
              onAccessibilityEscape={onCancel}
              className="w-full max-w-sm gap-2 rounded-3xl bg-card p-5"
            >
              <AppText variant="headline">{title}</AppText>
              <AppText color="secondary">{message}</AppText>
              {children}
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
                className="mt-3"
              />
              <Button
                label={cancelLabel}
                variant="secondary"
                isDisabled={isLoading}
                onPress={onCancel}
              />
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
