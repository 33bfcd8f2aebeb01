import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';

interface FilterSectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

export function FilterSection({ title, hint, children }: FilterSectionProps) {
  return (
    <View className="gap-1">
      <AppText variant="heading" className="text-body">
        {title}
      </AppText>
      {children}
      {hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
