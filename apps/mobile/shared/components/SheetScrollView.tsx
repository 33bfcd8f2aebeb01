// The sheet library's own ScrollView passes `simultaneousHandlers`, which in Gesture Handler 3 only
// the legacy component reads. Without it, the sheet's drag gesture competes with scrolling.
/* eslint-disable @typescript-eslint/no-deprecated */
import { useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { TextInput, View } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Scrolls a sheet's content, and keeps the focused field in view when the keyboard shrinks it. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollHandlers = useScrollHandlers<LegacyScrollView>();
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function centerFocusedInput(viewportHeight: number) {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top - (viewportHeight - height) / 2);
        scrollHandlers.ref.current?.scrollTo({ y });
      },
    );
  }

  return (
    <LegacyScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      {...scrollHandlers}
      onLayout={({ nativeEvent }) => {
        scrollHandlers.onLayout();
        if (KeyboardController.isVisible()) centerFocusedInput(nativeEvent.layout.height);
      }}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-gutter pb-4 pt-2">
        {children}
      </View>
    </LegacyScrollView>
  );
}
