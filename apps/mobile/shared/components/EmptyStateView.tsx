import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { TONE_STYLES, type Tone } from '@/shared/constants/tones';
import { useIsCompactLayout } from '@/shared/hooks/useIsCompactLayout';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { AppText } from './AppText';
import { Illustration, type IllustrationSource } from './Illustration';

interface EmptyStateViewProps extends PropsWithChildren {
  illustration: IllustrationSource;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Explains why there is no content; `children` are its buttons. Render it in a scroll view. */
export function EmptyStateView({
  illustration,
  title,
  message,
  tone = 'green',
  children,
}: EmptyStateViewProps) {
  const isCompact = useIsCompactLayout();

  return (
    <View
      className={mergeClassNames('items-center gap-2 pb-6', isCompact ? 'pt-5' : 'px-gutter pt-12')}
    >
      <View
        className={mergeClassNames(
          'mb-3 items-center justify-center rounded-full',
          isCompact ? 'size-24' : 'size-32',
          TONE_STYLES[tone].fillClassName,
        )}
      >
        <Illustration source={illustration} size={isCompact ? 52 : 68} />
      </View>
      <AppText variant="headline" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" className="text-center">
          {message}
        </AppText>
      )}
      <View className="mt-3 min-w-56 max-w-full gap-2.5">{children}</View>
    </View>
  );
}
