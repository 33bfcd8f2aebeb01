import inboxTray from '@iconify-icons/fluent-emoji-flat/inbox-tray';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { RequestCard } from '@/modules/product-requests/components/RequestCard';
import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { PagedList } from '@/shared/components/PagedList';
import {
  approveProductRequest,
  listPendingProductRequests,
  type ProductRequestResponse,
} from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { useQueueMutation } from '../../hooks/useQueueMutation';
import { useQueuePages } from '../../hooks/useQueuePages';

function PendingRequestCard({ request }: { request: ProductRequestResponse }) {
  const { id, name } = request;
  const approval = useQueueMutation({
    mutationFn: () => approveProductRequest({ path: { request_id: id } }),
    successMessage: 'Approved and added to Drafts',
  });

  return (
    <RequestCard request={request}>
      <View className="flex-row gap-2">
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${name}`}
          variant="secondary"
          size="small"
          className="flex-1"
          isDisabled={approval.isPending}
          onPress={() =>
            router.push({ pathname: `/curator/requests/${id}/reject`, params: { name } })
          }
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${name}`}
          icon={Check}
          size="small"
          className="flex-1"
          isLoading={approval.isPending}
          onPress={approval.mutate}
        />
      </View>
    </RequestCard>
  );
}

export function RequestsSection({ curatorId }: { curatorId: string }) {
  const query = useQueuePages(
    queryKeys.curatorRequests(curatorId),
    listPendingProductRequests<true>,
  );

  return (
    <PagedList
      query={query}
      getItemKey={(request) => request.id}
      // The key stops a recycled card from showing another request's pending approval.
      renderItem={(request) => <PendingRequestCard key={request.id} request={request} />}
      emptyState={
        <EmptyStateView
          illustration={inboxTray}
          title="No requests waiting"
          message="When a shopper asks for a product, you can approve or reject it here."
        />
      }
    />
  );
}
