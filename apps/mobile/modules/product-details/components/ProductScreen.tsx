import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { AlternativesLink } from '@/modules/alternatives/components/AlternativesLink';
import { useProduct } from '@/modules/products/hooks/useProduct';
import { useCurrentUser } from '@/modules/session/stores/sessionStore';
import { AddToListButton } from '@/modules/shopping-list/components/AddToListButton';
import { ActionBar } from '@/shared/components/ActionBar';
import { IconButton } from '@/shared/components/IconButton';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';
import type { ProductResponse } from '@/shared/lib/generated';

import { shareProduct } from '../lib/shareProduct';
import { AdditivesCard } from './AdditivesCard';
import { AllergensCard } from './AllergensCard';
import { BenefitsCard } from './BenefitsCard';
import { IngredientsCard } from './IngredientsCard';
import { LabelFootnote } from './LabelFootnote';
import { NutritionCard } from './NutritionCard';
import { ProductHeading } from './ProductHeading';
import { ProductNotices } from './ProductNotices';
import { ProductSkeleton } from './ProductSkeleton';
import { TrafficLightsCard } from './TrafficLightsCard';

/** The scroll offset at which the name has left the view and moves into the header. */
const NAME_SCROLL_OFFSET = 48;

function HeaderActions({ product }: { product: ProductResponse }) {
  const isCurator = useCurrentUser()?.role === 'curator';

  return (
    <>
      {isCurator && (
        <IconButton
          icon={Pencil}
          iconSize={20}
          accessibilityLabel="Edit product"
          onPress={() => router.push(`/curator/products/${product.id}`)}
        />
      )}
      <IconButton icon={Share} accessibilityLabel="Share" onPress={() => shareProduct(product)} />
    </>
  );
}

function ProductSections({ product }: { product: ProductResponse }) {
  return (
    <>
      <ProductHeading product={product} />
      <ProductNotices product={product} />
      <TrafficLightsCard product={product} />
      <AlternativesLink productId={product.id} />
      <BenefitsCard product={product} />
      <AllergensCard product={product} />
      <AdditivesCard product={product} />
      <NutritionCard product={product} />
      <IngredientsCard segments={product.ingredientSegments} />
      <LabelFootnote product={product} />
    </>
  );
}

export function ProductScreen() {
  const { id: productId } = useLocalSearchParams<{ id: string }>();
  const query = useProduct(productId);
  const refreshProps = usePullToRefresh(query.refetch);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const product = query.data;

  return (
    <Screen>
      <NavigationHeader title={(isNameHidden ? product?.name : product?.category) ?? 'Product'}>
        {product && <HeaderActions product={product} />}
      </NavigationHeader>
      <ScreenScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      >
        {product ? (
          <ProductSections product={product} />
        ) : (
          <QueryFallback query={query} skeleton={<ProductSkeleton />} />
        )}
      </ScreenScrollView>
      {product && (
        <ActionBar>
          <AddToListButton productId={product.id} />
        </ActionBar>
      )}
    </Screen>
  );
}
