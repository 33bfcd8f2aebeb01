import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { colorTokens, spacingTokens } from '@/shared/constants/tokens';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

const MAX_LABEL_FONT_SCALE = 1.3;

export function FloatingTabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(routeKey: string, isSelected: boolean) {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    playSelectionHaptic();
    navigateToTab(routeKey);
  }

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-gutter"
      style={{ paddingBottom: Math.max(insets.bottom, spacingTokens.stack) }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View
        role="tablist"
        className="flex-row rounded-bar border border-line-subtle bg-card"
        style={{ boxShadow: '0 4px 16px rgba(0, 0, 0, 0.08)' }}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          const color = isSelected ? colorTokens.brand.dark : colorTokens.ink.secondary;

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={options?.title}
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, isSelected)}
              className="flex-1 items-center gap-0.5 py-2.5 active:opacity-60"
            >
              <View
                className={mergeClassNames(
                  'h-8 w-14 items-center justify-center overflow-hidden rounded-thumbnail',
                  isSelected ? 'bg-brand-tint' : 'bg-card',
                )}
              >
                {options?.tabBarIcon?.({ focused: isSelected, color, size: 22 })}
              </View>
              <AppText
                variant="caption"
                weight={isSelected ? 'bold' : 'semibold'}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={{ color }}
              >
                {options?.title}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
