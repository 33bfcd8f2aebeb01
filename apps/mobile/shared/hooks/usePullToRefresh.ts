import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { colorTokens } from '@/shared/constants/tokens';

/** Returns `RefreshControl` props whose spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    tintColor: colorTokens.brand.action,
    colors: [colorTokens.brand.action],
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
