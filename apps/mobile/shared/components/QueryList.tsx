import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';

import { spacingTokens } from '@/shared/constants/tokens';
import { useBottomInset } from '@/shared/hooks/useBottomInset';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import { QueryFallback } from './QueryFallback';

export interface QueryListProps<Item> {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  /** Undefined until the query has data. */
  items: readonly Item[] | undefined;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

function ItemSeparator() {
  return <View className="h-stack" />;
}

/** A virtualized list of cards with pull to refresh and loading, error and empty states. */
export function QueryList<Item>({
  query,
  items,
  getItemKey,
  renderItem,
  emptyState,
  header,
  footer,
  onEndReached,
}: QueryListProps<Item>) {
  const paddingBottom = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header && <View className="gap-stack pb-stack">{header}</View>}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={footer}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // The default would keep an item that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacingTokens.gutter, paddingBottom }}
    />
  );
}
