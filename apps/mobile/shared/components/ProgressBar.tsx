import { View } from 'react-native';

import { mergeClassNames } from '../lib/mergeClassNames';

interface ProgressBarProps {
  accessibilityLabel: string;
  value: number;
  maxValue: number;
  className?: string;
}

export function ProgressBar({ accessibilityLabel, value, maxValue, className }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      className={mergeClassNames('h-1.5 overflow-hidden rounded-full bg-line-subtle', className)}
    >
      <View className="h-full bg-brand-action" style={{ width: `${(100 * value) / maxValue}%` }} />
    </View>
  );
}
