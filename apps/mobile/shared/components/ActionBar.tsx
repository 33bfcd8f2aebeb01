import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacingTokens } from '@/shared/constants/tokens';

/** Holds a screen's main action above the home bar, or above the keyboard while that is open. */
export function ActionBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="gap-2 border-t border-line-subtle bg-card px-gutter pt-stack"
        style={{ paddingBottom: insets.bottom + spacingTokens.stack }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
