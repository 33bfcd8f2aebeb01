import { Text, type TextProps } from 'react-native';

import { mergeClassNames } from '@/shared/lib/mergeClassNames';

const HEADING_CLASS_NAMES = {
  display: 'font-sans-extrabold text-display tracking-[-0.6px]',
  title: 'font-sans-extrabold text-title tracking-[-0.4px]',
  headline: 'font-sans-extrabold text-headline tracking-[-0.3px]',
  heading: 'font-sans-bold text-large',
};

const VARIANT_CLASS_NAMES = {
  ...HEADING_CLASS_NAMES,
  label: 'font-sans-semibold text-body',
  body: 'font-sans text-body',
  callout: 'font-sans text-callout',
  footnote: 'font-sans text-footnote',
  caption: 'font-sans text-caption',
};

const WEIGHT_CLASS_NAMES = { semibold: 'font-sans-semibold', bold: 'font-sans-bold' };

const COLOR_CLASS_NAMES = {
  primary: 'text-ink-primary',
  secondary: 'text-ink-secondary',
  inverse: 'text-ink-inverse',
  brand: 'text-brand-action',
  danger: 'text-red-text',
};

export const MAX_FONT_SCALE = 2;
const MAX_HEADING_FONT_SCALE = 1.5;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  weight?: keyof typeof WEIGHT_CLASS_NAMES;
  color?: keyof typeof COLOR_CLASS_NAMES;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'primary',
  className,
  ...textProps
}: AppTextProps) {
  const isHeading = variant in HEADING_CLASS_NAMES;

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      className={mergeClassNames(
        VARIANT_CLASS_NAMES[variant],
        weight && WEIGHT_CLASS_NAMES[weight],
        COLOR_CLASS_NAMES[color],
        className,
      )}
      {...textProps}
    />
  );
}
