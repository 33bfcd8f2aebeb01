import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { TONE_STYLES, type Tone } from '@/shared/constants/tones';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { AppText } from './AppText';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
}

/** An inline banner; `children` is its trailing action. */
export function Notice({ tone, icon: Icon, title, message, children }: NoticeProps) {
  const { fillClassName, borderClassName, textClassName, iconColor } = TONE_STYLES[tone];

  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-card border px-3.5',
        fillClassName,
        borderClassName,
      )}
    >
      <Icon size={20} color={iconColor} />
      <View accessible role={tone === 'red' ? 'alert' : undefined} className="flex-1 py-2.5">
        <AppText variant="callout" weight="semibold" className={textClassName}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="footnote" className={textClassName}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
