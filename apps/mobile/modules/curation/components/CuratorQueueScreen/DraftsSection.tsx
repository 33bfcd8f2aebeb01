import memo from '@iconify-icons/fluent-emoji-flat/memo';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { ProductThumbnail } from '@/modules/products/components/ProductThumbnail';
import { ProductTitle } from '@/modules/products/components/ProductTitle';
import { TrafficLightRow } from '@/modules/products/components/TrafficLightRow';
import { PressableCard } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { PagedList } from '@/shared/components/PagedList';
import { colorTokens } from '@/shared/constants/tokens';
import { listDraftProducts, type ProductSummary } from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { useQueuePages } from '../../hooks/useQueuePages';

function DraftCard({ draft }: { draft: ProductSummary }) {
  return (
    <PressableCard
      aria-label={`Edit ${draft.name}`}
      className="flex-row gap-3"
      onPress={() => router.push(`/curator/products/${draft.id}`)}
    >
      {/* A draft's image is private, so its public address would fail to load. */}
      <ProductThumbnail product={{ ...draft, imageUrl: null }} size={72} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-2">
          <View className="flex-1">
            <ProductTitle product={draft} />
          </View>
          <ChevronRight size={20} color={colorTokens.ink.secondary} />
        </View>
        <TrafficLightRow trafficLights={draft.trafficLights} />
      </View>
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
        <EmptyState
          illustration={memo}
          title="No drafts to finish"
          message="An approved request waits here until you add its label and publish it."
        />
      }
    />
  );
}
