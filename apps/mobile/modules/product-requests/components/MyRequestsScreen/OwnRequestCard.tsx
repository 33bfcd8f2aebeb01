import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';

import { openProduct } from '@/modules/products/lib/openProduct';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Tag } from '@/shared/components/Tag';
import type { ProductRequestResponse, RequestStatus } from '@/shared/lib/generated';

import { RequestCard } from '../RequestCard';

const STATUS_TAGS: Record<RequestStatus, ComponentProps<typeof Tag>> = {
  pending: { label: 'Pending', tone: 'amber', icon: Clock },
  approved: { label: 'Approved', tone: 'green', icon: Check },
  rejected: { label: 'Rejected', tone: 'red', icon: X },
};

function RequestOutcome({ request }: { request: ProductRequestResponse }) {
  const { rejectReason, productId, isProductPublished } = request;

  if (rejectReason !== null) {
    return (
      <Notice
        tone="neutral"
        icon={MessageSquare}
        title="Why it wasn’t added"
        message={rejectReason}
      />
    );
  }
  if (productId === null) return null;
  if (!isProductPublished) {
    return (
      <Notice
        tone="green"
        icon={PencilLine}
        title="We’re adding its label"
        message="A link appears here once it’s published."
      />
    );
  }
  return (
    <Button
      label="View product"
      variant="secondary"
      size="small"
      onPress={() => openProduct(productId)}
    />
  );
}

export function OwnRequestCard({ request }: { request: ProductRequestResponse }) {
  return (
    <RequestCard request={request} statusTag={<Tag {...STATUS_TAGS[request.status]} />}>
      <RequestOutcome request={request} />
    </RequestCard>
  );
}
