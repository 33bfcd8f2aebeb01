import { ActivityIndicator } from 'react-native';

import { colorTokens } from '@/shared/constants/tokens';

export function LoadingIndicator() {
  return (
    <ActivityIndicator aria-label="Loading" color={colorTokens.brand.action} className="py-5" />
  );
}
