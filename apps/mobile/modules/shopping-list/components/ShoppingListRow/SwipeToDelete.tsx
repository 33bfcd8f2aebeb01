import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colorTokens, radiusTokens } from '@/shared/constants/tokens';

interface SwipeToDeleteProps extends PropsWithChildren {
  accessibilityLabel: string;
  onDelete: () => void;
}

/** Extends under the card's rounded corners. It is hidden at rest, where it would tint them. */
function DeleteBackground({ progress }: { progress: SharedValue<number> }) {
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { left: -radiusTokens.card, backgroundColor: colorTokens.red.dot },
        visibilityStyle,
      ]}
    />
  );
}

/** Reveals a delete button behind `children`, a card, on a swipe to the left. */
export function SwipeToDelete({ accessibilityLabel, onDelete, children }: SwipeToDeleteProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Swipeable
      overshootRight={false}
      containerStyle={{ borderRadius: radiusTokens.card }}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(progress) => (
        <View aria-hidden={!isOpen} className="w-[76px]">
          <DeleteBackground progress={progress} />
          <Pressable
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onDelete()}
            className="flex-1 items-center justify-center active:opacity-60"
          >
            <Trash size={22} color={colorTokens.ink.inverse} />
          </Pressable>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
