import compass from '@iconify-icons/fluent-emoji-flat/compass';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { DataAttribution } from '@/modules/products/components/DataAttribution';
import { ProductCard } from '@/modules/products/components/ProductCard';
import { ReviewBody } from '@/modules/reviews/components/ReviewBody';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Card';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { TabScreenTitle } from '@/shared/components/TabScreenTitle';
import { listDiscoverEntries } from '@/shared/lib/generated';
import { paginationOptions } from '@/shared/lib/query/pagination';
import { queryKeys } from '@/shared/lib/query/queryKeys';

const REVIEW_LINE_COUNT = 4;

function NoEntries() {
  return (
    <EmptyStateView
      illustration={compass}
      title="No finds yet"
      message="Foods show up here when a shopper rates them 4 stars or more. Yours could be the first."
    >
      <Button label="Find a food to review" onPress={() => router.navigate('/')} />
    </EmptyStateView>
  );
}

export function DiscoverScreen() {
  const avoidedAllergens = useAvoidedAllergens();
  const query = useInfiniteQuery({
    queryKey: queryKeys.discover,
    queryFn: async ({ pageParam, signal }) =>
      (await listDiscoverEntries({ query: { page: pageParam }, signal })).data,
    ...paginationOptions,
  });
  const entries = query.data?.pages.flatMap((page) => page.items) ?? [];

  return (
    <Screen>
      <TabScreenTitle title="Discover" subtitle="Finds that other shoppers loved" />
      <PagedList
        query={query}
        getItemKey={({ product }) => product.id}
        renderItem={({ product, review }) => (
          <ProductCard product={product} avoidedAllergens={avoidedAllergens}>
            <Divider />
            <ReviewBody review={review} numberOfLines={REVIEW_LINE_COUNT} />
          </ProductCard>
        )}
        emptyState={<NoEntries />}
        footer={<DataAttribution products={entries.map(({ product }) => product)} />}
      />
    </Screen>
  );
}
