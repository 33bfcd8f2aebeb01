import { View } from 'react-native';

import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { AppText } from './AppText';

const SIZE_STYLES = {
  small: { className: 'size-7', textClassName: 'text-caption' },
  large: { className: 'size-14', textClassName: 'text-title' },
};

interface AuthorInitialProps {
  name: string;
  size?: keyof typeof SIZE_STYLES;
}

export function AuthorInitial({ name, size = 'small' }: AuthorInitialProps) {
  // Destructuring reads a whole code point, where name[0] would split a surrogate pair.
  const [initial] = name.trim().toUpperCase();
  const { className, textClassName } = SIZE_STYLES[size];

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center rounded-full bg-brand-tint',
        className,
      )}
    >
      <AppText
        weight="bold"
        allowFontScaling={false}
        className={mergeClassNames('text-brand-dark', textClassName)}
      >
        {initial}
      </AppText>
    </View>
  );
}
