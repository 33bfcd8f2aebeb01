import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface TabScreenTitleProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The heading of a tab; `children` is its trailing action. */
export function TabScreenTitle({ title, subtitle, children }: TabScreenTitleProps) {
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-3 pt-2">
      <View className="flex-1">
        <AppText variant="title">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="callout" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
