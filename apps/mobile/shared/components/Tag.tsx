import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewProps } from 'react-native';

import { TONE_STYLES, type Tone } from '@/shared/constants/tones';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { AppText } from './AppText';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon: Icon }: TagProps) {
  const { fillClassName, textClassName, iconColor } = TONE_STYLES[tone];

  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1 self-start rounded-thumbnail px-2 py-1',
        fillClassName,
      )}
    >
      {Icon && <Icon size={13} color={iconColor} strokeWidth={2.25} />}
      <AppText
        variant="caption"
        weight="semibold"
        className={mergeClassNames('shrink', textClassName)}
      >
        {label}
      </AppText>
    </View>
  );
}

export function TagGroup({ className, ...viewProps }: ViewProps) {
  return (
    <View className={mergeClassNames('flex-row flex-wrap gap-1.5', className)} {...viewProps} />
  );
}
