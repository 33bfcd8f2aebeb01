import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { colorTokens } from '@/shared/constants/tokens';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { AppText } from './AppText';

const VARIANT_STYLES = {
  plain: { className: 'size-touch', color: colorTokens.ink.primary },
  filled: { className: 'size-12 bg-input', color: colorTokens.ink.primary },
  primary: { className: 'size-12 bg-brand-action', color: colorTokens.ink.inverse },
};

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  iconSize?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  iconSize = 22,
  badgeCount = 0,
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'items-center justify-center rounded-full active:opacity-60',
        VARIANT_STYLES[variant].className,
        isDisabled && 'opacity-30',
        className,
      )}
    >
      <Icon size={iconSize} color={VARIANT_STYLES[variant].color} />
      {badgeCount > 0 && (
        <View className="absolute -right-0.5 -top-0.5 h-5 min-w-5 items-center justify-center rounded-full bg-ink-primary px-1">
          <AppText variant="caption" weight="bold" color="inverse" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
