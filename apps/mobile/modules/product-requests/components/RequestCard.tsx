import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { ProductTitle } from '@/modules/products/components/ProductTitle';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { formatTimeAgo } from '@/shared/lib/formatting';
import type { ProductRequestResponse } from '@/shared/lib/generated';

import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewerModal } from './PhotoViewerModal';

interface RequestCardProps extends PropsWithChildren {
  request: ProductRequestResponse;
  statusTag?: ReactNode;
}

function RequestPhotos({ request: { name, photoKeys } }: { request: ProductRequestResponse }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View className="flex-row gap-2">
      {photoKeys.map((photoKey, index) => (
        <PhotoThumbnail
          key={photoKey}
          photoKey={photoKey}
          aria-label={`View photo ${index + 1} of ${name}`}
          className="size-20"
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {openIndex !== null && (
        <PhotoViewerModal
          title={name}
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

/** Shows what the author of a request sent; `children` go below it. */
export function RequestCard({ request, statusTag, children }: RequestCardProps) {
  const { name, brand, store, notes, createdAt } = request;
  const details = [formatTimeAgo(createdAt), store && `Seen at ${store}`].filter(Boolean);

  return (
    <Card role="group" aria-label={name} className="gap-2.5">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <ProductTitle product={{ name, brand: brand ?? '' }} />
        </View>
        {statusTag}
      </View>
      {/* The key closes the viewer when the list recycles this card for another request. */}
      <RequestPhotos key={request.id} request={request} />
      {notes !== '' && <AppText variant="callout">{notes}</AppText>}
      <AppText variant="footnote" color="secondary">
        {details.join(' · ')}
      </AppText>
      {children}
    </Card>
  );
}
