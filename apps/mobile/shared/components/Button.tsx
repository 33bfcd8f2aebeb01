import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { colorTokens } from '@/shared/constants/tokens';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { AppText } from './AppText';

const VARIANT_STYLES = {
  primary: { className: 'bg-brand-action', color: colorTokens.ink.inverse },
  secondary: { className: 'border border-line-strong bg-card', color: colorTokens.ink.primary },
  destructive: { className: 'bg-red-dot', color: colorTokens.ink.inverse },
  text: { className: 'px-0', color: colorTokens.brand.action },
  mutedText: { className: 'px-0', color: colorTokens.ink.secondary },
  destructiveText: { className: 'px-0', color: colorTokens.red.text },
};

const SIZE_STYLES = {
  large: { className: 'min-h-[50px] px-5', labelClassName: 'text-large' },
  small: { className: 'min-h-touch px-3.5', labelClassName: 'text-callout' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  size?: keyof typeof SIZE_STYLES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { color } = VARIANT_STYLES[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-w-touch flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        SIZE_STYLES[size].className,
        VARIANT_STYLES[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? <ActivityIndicator color={color} /> : Icon && <Icon size={18} color={color} />}
      <AppText
        weight="bold"
        className={mergeClassNames('shrink text-center', SIZE_STYLES[size].labelClassName)}
        style={{ color }}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
