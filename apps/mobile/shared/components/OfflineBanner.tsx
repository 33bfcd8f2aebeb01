import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { colorTokens } from '@/shared/constants/tokens';
import { useIsOnline } from '@/shared/lib/http/useIsOnline';

import { AppText } from './AppText';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-ink-primary px-gutter py-1.5"
    >
      <WifiOff size={15} color={colorTokens.ink.inverse} />
      <AppText variant="footnote" weight="semibold" color="inverse">
        Offline
      </AppText>
      <AppText variant="footnote" color="inverse">
        Showing what you saved
      </AppText>
    </View>
  );
}
