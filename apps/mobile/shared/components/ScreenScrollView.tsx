import { ScrollView, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/shared/hooks/useBottomInset';
import { spacingTokens } from '@/shared/constants/tokens';

/** Scrolls a column of cards, with gutters and clearance for the tab bar or home bar. */
export function ScreenScrollView(scrollViewProps: ScrollViewProps) {
  const paddingBottom = useBottomInset();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacingTokens.stack,
        paddingHorizontal: spacingTokens.gutter,
        paddingBottom,
      }}
      {...scrollViewProps}
    />
  );
}
