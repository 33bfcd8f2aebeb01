import { View } from 'react-native';

interface CartProgressBarProps {
  checkedCount: number;
  itemCount: number;
}

export function CartProgressBar({ checkedCount, itemCount }: CartProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Items in your cart"
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={checkedCount}
      className="mx-gutter mb-stack h-1.5 overflow-hidden rounded-full bg-line-subtle"
    >
      <View
        className="h-full bg-brand-action"
        style={{ width: `${(100 * checkedCount) / itemCount}%` }}
      />
    </View>
  );
}
