import memo from '@iconify-icons/fluent-emoji-flat/memo';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { ProductSummaryLayout } from '@/modules/products/components/ProductSummaryLayout';
import { ProductTitle } from '@/modules/products/components/ProductTitle';
import { TrafficLightRow } from '@/modules/products/components/TrafficLightRow';
import { PressableCard } from '@/shared/components/Card';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { PagedList } from '@/shared/components/PagedList';
import { colorTokens } from '@/shared/constants/tokens';
import { listDraftProducts, type ProductSummary } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { useQueuePages } from '../../hooks/useQueuePages';

function DraftCard({ draft }: { draft: ProductSummary }) {
  const title = (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <ProductTitle product={draft} />
      </View>
      <ChevronRight size={20} color={colorTokens.ink.secondary} />
    </View>
  );

  return (
    <PressableCard
      aria-label={`Edit ${draft.name}`}
      onPress={() => router.push(`/curator/products/${draft.id}`)}
    >
      {/* A draft's image is private, so its public address would fail to load. */}
      <ProductSummaryLayout product={{ ...draft, imageUrl: null }} thumbnailSize={72} title={title}>
        <TrafficLightRow trafficLights={draft.trafficLights} />
      </ProductSummaryLayout>
    </PressableCard>
  );
}

export function DraftsSection({ curatorId }: { curatorId: string }) {
  const query = useQueuePages(queryKeys.curatorDrafts(curatorId), listDraftProducts<true>);

  return (
    <PagedList
      query={query}
      getItemKey={(draft) => draft.id}
      renderItem={(draft) => <DraftCard draft={draft} />}
      emptyState={
        <EmptyStateView
          illustration={memo}
          title="No drafts to finish"
          message="An approved request waits here until you add its label and publish it."
        />
      }
    />
  );
}
