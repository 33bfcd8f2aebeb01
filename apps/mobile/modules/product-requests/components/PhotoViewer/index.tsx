import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { SwipeDirection } from 'react-native-zoom-toolkit';

import { useHasActiveSession } from '@/modules/session/stores/sessionStore';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { colorTokens } from '@/shared/constants/tokens';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { PhotoThumbnail } from '../PhotoThumbnail';
import { PrivatePhoto } from '../PrivatePhoto';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex?: number;
  thumbnailPosition: 'left' | 'bottom';
}

function PhotoError({ onRetry }: { onRetry: () => void }) {
  const hasActiveSession = useHasActiveSession();

  return (
    <View className="items-center gap-2">
      <AppText variant="callout" color="inverse">
        {hasActiveSession ? 'This photo didn’t load.' : 'Sign in again to see this photo.'}
      </AppText>
      {hasActiveSession && (
        <Button label="Retry" variant="secondary" size="small" className="px-6" onPress={onRetry} />
      )}
    </View>
  );
}

/** Shows one zoomable photo at a time. A swipe or a thumbnail selects another. */
export function PhotoViewer({ photoKeys, initialIndex = 0, thumbnailPosition }: PhotoViewerProps) {
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const selectedKey = photoKeys[selectedIndex];
  const isRowLayout = thumbnailPosition === 'left';
  if (selectedKey === undefined) return null;

  function selectAdjacentPhoto(direction: SwipeDirection) {
    if (direction === 'left') setSelectedIndex(Math.min(selectedIndex + 1, photoKeys.length - 1));
    if (direction === 'right') setSelectedIndex(Math.max(selectedIndex - 1, 0));
  }

  return (
    <View className={mergeClassNames('flex-1 bg-ink-primary', isRowLayout && 'flex-row-reverse')}>
      <ZoomableView key={selectedKey} onSwipe={selectAdjacentPhoto}>
        <PrivatePhoto
          photoKey={selectedKey}
          contentFit="contain"
          // Downscaling to the view's size would blur small print under zoom.
          allowDownscaling={false}
          placeholder={<ActivityIndicator aria-label="Loading photo" color={colorTokens.card} />}
          renderError={(retry) => <PhotoError onRetry={retry} />}
        />
      </ZoomableView>
      {photoKeys.length > 1 && (
        <View
          role="tablist"
          className={mergeClassNames('justify-center gap-2', isRowLayout ? 'px-2' : 'flex-row p-3')}
        >
          {photoKeys.map((photoKey, index) => (
            <PhotoThumbnail
              key={photoKey}
              photoKey={photoKey}
              role="tab"
              aria-label={`Photo ${index + 1} of ${photoKeys.length}`}
              aria-selected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              className={mergeClassNames(
                'border-2',
                isRowLayout ? 'size-touch' : 'size-14',
                index === selectedIndex ? 'border-brand-accent' : 'border-ink-primary opacity-60',
              )}
            />
          ))}
        </View>
      )}
    </View>
  );
}
