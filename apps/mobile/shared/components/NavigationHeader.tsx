import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/shared/lib/navigateBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A back button, then `title`, then `children`: trailing actions, or a field in place of a title. */
export function NavigationHeader({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="min-h-12 flex-row items-center pb-1 pl-0.5 pr-1.5">
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        accessibilityLabel="Back"
        onPress={navigateBack}
      />
      {title !== undefined && (
        <AppText variant="heading" weight="semibold" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
