import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { LoadingIndicator } from './LoadingIndicator';
import { QueryList, type QueryListProps } from './QueryList';

interface PagedListProps<Item> extends Omit<QueryListProps<Item>, 'items' | 'onEndReached'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  if (!query.error || query.isFetching) return <LoadingIndicator />;

  return (
    <View className="items-center gap-2 py-4">
      <AppText variant="callout" color="secondary" className="text-center">
        {query.error.message}
      </AppText>
      <Button
        label="Retry"
        variant="secondary"
        size="small"
        className="px-6"
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

/** A `QueryList` that loads the next page near its end. `footer` follows the last page. */
export function PagedList<Item>({ query, getItemKey, footer, ...listProps }: PagedListProps<Item>) {
  // An insertion on the server shifts later pages, so one item can arrive on two of them.
  const itemsByKey = new Map(
    query.data?.pages.flatMap((page) => page.items).map((item) => [getItemKey(item), item]),
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryList
      query={query}
      items={query.data && [...itemsByKey.values()]}
      getItemKey={getItemKey}
      footer={query.hasNextPage ? <NextPageStatus query={query} /> : footer}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}
