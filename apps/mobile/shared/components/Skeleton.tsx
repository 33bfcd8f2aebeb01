import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClassNames } from '@/shared/lib/mergeClassNames';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock`s and announces them as one loading element. */
export function Skeleton({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <View className="gap-stack">{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={mergeClassNames('rounded-thumbnail bg-line-subtle', className)} />;
}
