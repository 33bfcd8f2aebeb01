import { useLocalSearchParams } from 'expo-router';
import { RefreshControl } from 'react-native';

import { useProduct } from '@/modules/products/hooks/useProduct';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import { useAlternatives } from '../../hooks/useAlternatives';
import { AlternativesContent } from './AlternativesContent';

export function AlternativesScreen() {
  const { id: productId } = useLocalSearchParams<{ id: string }>();
  const productQuery = useProduct(productId);
  const alternativesQuery = useAlternatives(productId);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([productQuery.refetch(), alternativesQuery.refetch()]),
  );

  return (
    <Screen>
      <NavigationHeader title="Healthier options" />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        {productQuery.data ? (
          <AlternativesContent original={productQuery.data} query={alternativesQuery} />
        ) : (
          <QueryFallback query={productQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
