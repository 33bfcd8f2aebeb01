import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import { IconButton } from '@/shared/components/IconButton';

const MAX_SCALE = 8;
const ZOOM_STEP_FACTOR = 1.5;

type ZoomableViewProps = PropsWithChildren<{ onSwipe: (direction: SwipeDirection) => void }>;

/** Zooms its content with a pinch, a double tap or buttons. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps) {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  function multiplyScale(factor: number) {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_SCALE}
        style={StyleSheet.absoluteFill}
        onSwipe={onSwipe}
      >
        <View className="items-center justify-center" style={{ width, height }}>
          {children}
        </View>
      </ResumableZoom>
      <View className="absolute bottom-2 right-2 rounded-full border border-line-strong bg-card">
        <IconButton
          icon={Plus}
          iconSize={20}
          accessibilityLabel="Zoom in"
          onPress={() => multiplyScale(ZOOM_STEP_FACTOR)}
        />
        <IconButton
          icon={Minus}
          iconSize={20}
          accessibilityLabel="Zoom out"
          onPress={() => multiplyScale(1 / ZOOM_STEP_FACTOR)}
        />
      </View>
    </View>
  );
}
