import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { colorTokens } from '@/shared/constants/tokens';
import { useIsCompactLayout } from '@/shared/hooks/useIsCompactLayout';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (query: string) => void;
}

export function SearchField({ text, onChangeText, onSubmit }: SearchFieldProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const isCompact = useIsCompactLayout();

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View className="flex-1 flex-row items-center rounded-full bg-input pl-3.5">
      <Search size={20} color={colorTokens.ink.secondary} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search foods"
        placeholder={isCompact ? 'Food or brand' : 'Food, brand or ingredient'}
        numberOfLines={1}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit(text.trim())}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colorTokens.ink.placeholder}
        cursorColor={colorTokens.brand.action}
        className="min-h-12 min-w-0 flex-1 px-2.5 py-0 font-sans text-[16px] text-ink-primary"
      />
      {text !== '' && (
        <IconButton icon={X} iconSize={18} accessibilityLabel="Clear text" onPress={clearText} />
      )}
    </View>
  );
}
