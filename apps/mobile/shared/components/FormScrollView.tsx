import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/shared/hooks/useBottomInset';

/** Room above the keyboard for the `ActionBar` and the focused field's error. */
const KEYBOARD_OFFSET = 120;

/** Scrolls a column of fields, and keeps the focused one above the keyboard. */
export function FormScrollView({ children }: PropsWithChildren) {
  const paddingBottom = useBottomInset();

  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
      <View className="gap-4 px-gutter pt-1" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
