import { Pressable, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  function selectValue(value: Value) {
    if (value === selectedValue) return;
    playSelectionHaptic();
    onChange(value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-full bg-input"
    >
      {options.map(({ value, label }) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === selectedValue}
          onPress={() => selectValue(value)}
          className="min-h-12 flex-1 p-1 active:opacity-60"
        >
          <View
            className={mergeClassNames(
              'grow justify-center rounded-full border',
              value === selectedValue ? 'border-line-strong bg-card' : 'border-input bg-input',
            )}
          >
            <AppText
              variant="callout"
              weight="semibold"
              color={value === selectedValue ? 'brand' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {label}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
