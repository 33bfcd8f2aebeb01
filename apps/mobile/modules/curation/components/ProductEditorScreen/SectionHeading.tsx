import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';

export function SectionHeading({ title, description }: { title: string; description: string }) {
  return (
    <View className="gap-0.5">
      <AppText variant="heading">{title}</AppText>
      <AppText variant="footnote" color="secondary">
        {description}
      </AppText>
    </View>
  );
}
