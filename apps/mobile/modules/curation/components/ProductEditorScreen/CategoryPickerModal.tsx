import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, View } from 'react-native';

import { ProductThumbnail } from '@/modules/products/components/ProductThumbnail';
import { AppText } from '@/shared/components/AppText';
import { PressableCard } from '@/shared/components/Card';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { IconButton } from '@/shared/components/IconButton';
import { QueryList } from '@/shared/components/QueryList';
import { Screen } from '@/shared/components/Screen';
import { TabScreenTitle } from '@/shared/components/TabScreenTitle';
import { TextInputField } from '@/shared/components/TextInputField';
import { colorTokens } from '@/shared/constants/tokens';
import { listCategories, type CategoryResponse } from '@/shared/lib/generated';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { filterCategories } from '../../lib/filterCategories';

interface CategorySelection {
  selectedName: string | null;
  onSelect: (name: string) => void;
}

function CategoryOption({
  category: { name, group },
  selectedName,
  onSelect,
}: CategorySelection & { category: CategoryResponse }) {
  const isSelected = name === selectedName;

  return (
    <PressableCard
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onSelect(name)}
      className={mergeClassNames(
        'flex-row items-center gap-3 p-2 pr-3',
        isSelected && 'border-brand-action bg-green-fill',
      )}
    >
      <ProductThumbnail product={{ categoryGroup: group, imageUrl: null }} size={40} />
      <View className="flex-1">
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="secondary">
          {group}
        </AppText>
      </View>
      {isSelected && <Check size={20} color={colorTokens.brand.action} />}
    </PressableCard>
  );
}

export function CategoryPickerModal({
  onClose,
  ...selection
}: CategorySelection & { onClose: () => void }) {
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    queryKey: queryKeys.categories,
    queryFn: async ({ signal }) => (await listCategories({ signal })).data.items,
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <Screen>
        <TabScreenTitle title="Category">
          <IconButton icon={X} accessibilityLabel="Close" className="-mr-2.5" onPress={onClose} />
        </TabScreenTitle>
        <TextInputField
          label="Search categories"
          placeholder="Crackers, yogurt, soup…"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          className="px-gutter pb-stack"
        />
        <QueryList
          // The key returns the list to its top for each search.
          key={searchText}
          query={query}
          items={query.data && filterCategories(query.data, searchText)}
          getItemKey={(category) => category.name}
          renderItem={(category) => <CategoryOption category={category} {...selection} />}
          emptyState={
            <EmptyStateView
              illustration={magnifyingGlass}
              title="No category matches"
              message="Try a broader word, such as “cheese” or “snack”."
            />
          }
        />
      </Screen>
    </Modal>
  );
}
