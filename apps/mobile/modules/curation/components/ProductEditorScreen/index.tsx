import { useLocalSearchParams } from 'expo-router';

import { SessionExpiredNotice } from '@/modules/session/components/SessionExpiredNotice';
import { Card } from '@/shared/components/Card';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';

import { useEditableProduct } from '../../hooks/useEditableProduct';
import { CuratorGate } from '../CuratorGate';
import { ProductEditor } from './ProductEditor';

function SectionSkeleton() {
  return (
    <Card className="gap-5">
      <SkeletonBlock className="h-4 w-1/3" />
      <SkeletonBlock className="h-12" />
      <SkeletonBlock className="h-12" />
      <SkeletonBlock className="h-12" />
    </Card>
  );
}

function ProductLoader({ curatorId }: { curatorId: string }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableProduct(curatorId, id);
  if (query.data) return <ProductEditor key={id} product={query.data} curatorId={curatorId} />;

  return (
    <>
      <NavigationHeader title="Edit product" />
      <ScreenScrollView>
        <SessionExpiredNotice />
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton>
              <SectionSkeleton />
              <SectionSkeleton />
            </Skeleton>
          }
        />
      </ScreenScrollView>
    </>
  );
}

export function ProductEditorScreen() {
  return <CuratorGate>{(curatorId) => <ProductLoader curatorId={curatorId} />}</CuratorGate>;
}
