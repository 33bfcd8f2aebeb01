import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { colorTokens } from '@/shared/constants/tokens';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import type { ProductForm } from '../../lib/productForm';
import { CategoryPickerModal } from './CategoryPickerModal';

export function CategoryField({ control }: Pick<ProductForm, 'control'>) {
  const { value, onChange } = useController({ control, name: 'category' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectCategory(name: string) {
    onChange(name);
    setIsPickerOpen(false);
  }

  return (
    <View className="gap-1">
      <AppText variant="footnote" color="secondary">
        Category
      </AppText>
      <Pressable
        role="button"
        aria-label={`Category, ${value ?? 'not chosen'}`}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-input border border-input bg-input px-3 py-2 active:opacity-60"
      >
        <AppText className={mergeClassNames('flex-1 text-large', !value && 'text-ink-placeholder')}>
          {value ?? 'Choose a category'}
        </AppText>
        <ChevronDown size={20} color={colorTokens.ink.secondary} />
      </Pressable>
      {isPickerOpen && (
        <CategoryPickerModal
          selectedName={value}
          onSelect={selectCategory}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
