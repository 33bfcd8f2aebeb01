import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { PropsWithChildren } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { colorTokens } from '@/shared/constants/tokens';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { PrivatePhoto } from './PrivatePhoto';

type PhotoThumbnailProps = PropsWithChildren<Omit<PressableProps, 'children'>> & {
  photoKey: string;
};

/** A pressable, cropped photo. `className` sets its size, and `children` are drawn over it. */
export function PhotoThumbnail({
  photoKey,
  className,
  children,
  ...pressableProps
}: PhotoThumbnailProps) {
  return (
    <Pressable
      role="button"
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-thumbnail bg-input active:opacity-70',
        className,
      )}
      {...pressableProps}
    >
      <PrivatePhoto
        photoKey={photoKey}
        placeholder={<ImageIcon size={20} color={colorTokens.unknown.dot} />}
        renderError={() => <ImageOff size={20} color={colorTokens.unknown.dot} />}
      />
      {children}
    </Pressable>
  );
}
