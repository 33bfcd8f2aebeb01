import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colorTokens, radiusTokens } from '@/shared/constants/tokens';

interface SwipeToDeleteProps extends PropsWithChildren {
  accessibilityLabel: string;
  onDelete: () => void;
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
      renderRightActions={() => (
        <View aria-hidden={!isOpen} className="w-[76px]">
          {/* Extends under the card to fill its rounded corners. */}
          <View className="absolute inset-y-0 -left-4 right-0 bg-red-dot" />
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
