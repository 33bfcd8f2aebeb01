import { useState, type ComponentProps } from 'react';
import { TextInput, View } from 'react-native';

import { colorTokens } from '@/shared/constants/tokens';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { AppText, MAX_FONT_SCALE } from './AppText';

export interface TextInputFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  error?: string;
  hint?: string;
  /** A unit, such as "mg". */
  suffix?: string;
}

/** A labeled input. `className` styles the whole field; other props go to the `TextInput`. */
export function TextInputField({
  label,
  error,
  hint,
  suffix,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const message = error ?? hint;

  return (
    <View className={mergeClassNames('gap-1', className)}>
      <AppText variant="footnote" color="secondary">
        {label}
      </AppText>
      <View
        className={mergeClassNames(
          'flex-row items-center rounded-input border border-input bg-input',
          isFocused && 'border-brand-action bg-card',
          hasError && 'border-red-dot',
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colorTokens.ink.placeholder}
          cursorColor={colorTokens.brand.action}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // No line height: on iOS it moves the text of a single-line input off center.
          className={mergeClassNames(
            'min-h-[46px] min-w-0 flex-1 px-3 py-2 font-sans text-[16px] text-ink-primary',
            inputProps.multiline && 'min-h-32 py-3',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="footnote" color="secondary" className="pr-3">
            {suffix}
          </AppText>
        )}
      </View>
      {message !== undefined && (
        <AppText
          variant="footnote"
          color={hasError ? 'danger' : 'secondary'}
          role={hasError ? 'alert' : undefined}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}
