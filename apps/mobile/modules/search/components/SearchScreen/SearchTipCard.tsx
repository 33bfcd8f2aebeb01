import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Illustration } from '@/shared/components/Illustration';

export function SearchTipCard() {
  return (
    <Card className="flex-row items-center gap-3">
      <View className="size-14 items-center justify-center rounded-thumbnail bg-tint-cream">
        <Illustration source={lightBulb} size={32} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="label">Be specific</AppText>
        <AppText variant="footnote" color="secondary">
          Try “nut free granola”, “low sodium soup” or the number under a barcode.
        </AppText>
      </View>
    </Card>
  );
}
