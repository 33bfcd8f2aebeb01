import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import SpellCheck from 'lucide-react-native/icons/spell-check';

import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { subtractFilters } from '@/modules/filters/lib/searchFilters';
import { useSearchScope } from '@/modules/filters/stores/searchScopeStore';
import { DataAttribution } from '@/modules/products/components/DataAttribution';
import { ProductCard } from '@/modules/products/components/ProductCard';
import { Notice } from '@/shared/components/Notice';
import { PagedList } from '@/shared/components/PagedList';
import type { SearchPage } from '@/shared/lib/generated';

import type { CurrentSearch } from '../../lib/refineSearch';
import { AppliedFilterChips } from './AppliedFilterChips';
import { NoResults } from './NoResults';

interface ResultsListProps {
  search: CurrentSearch;
  resultsQuery: UseInfiniteQueryResult<InfiniteData<SearchPage>>;
}

export function ResultsList({ search, resultsQuery }: ResultsListProps) {
  const avoidedAllergens = useAvoidedAllergens();
  const { exclude, diet } = subtractFilters(search.appliedFilters, search.requestedFilters);
  const searchScope = { ...useSearchScope(), parsedFilters: { exclude, diet } };
  const pages = resultsQuery.data?.pages ?? [];
  const products = pages.flatMap((page) => page.items);
  const correctedQuery = pages[0]?.correctedQuery ?? null;

  return (
    <PagedList
      query={resultsQuery}
      getItemKey={(product) => product.id}
      renderItem={(product) => (
        <ProductCard
          product={product}
          avoidedAllergens={avoidedAllergens}
          searchScope={searchScope}
        />
      )}
      header={
        <>
          <AppliedFilterChips search={search} />
          {correctedQuery !== null && products.length > 0 && (
            <Notice
              tone="neutral"
              icon={SpellCheck}
              title={`Showing results for “${correctedQuery}”`}
              message={`You searched for “${search.query}”`}
            />
          )}
        </>
      }
      emptyState={<NoResults keywords={search.keywords} />}
      footer={<DataAttribution products={products} />}
    />
  );
}
