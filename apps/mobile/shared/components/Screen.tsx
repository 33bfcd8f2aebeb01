import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';

/** The root of every screen. Its scroll view or `ActionBar` handles the bottom inset. */
export function Screen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <OfflineBanner />
      <View className="flex-1 pt-1">{children}</View>
    </View>
  );
}
