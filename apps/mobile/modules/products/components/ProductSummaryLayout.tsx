import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/shared/hooks/useIsCompactLayout';
import type { ProductSummary } from '@/shared/lib/generated';

import { ProductThumbnail } from './ProductThumbnail';

const COMPACT_THUMBNAIL_SIZE = 48;

interface ProductSummaryLayoutProps extends PropsWithChildren {
  product: ProductSummary;
  thumbnailSize: number;
  title: ReactElement;
}

/** Puts `title` and `children` beside the thumbnail; a compact layout moves `children` below it. */
export function ProductSummaryLayout({
  product,
  thumbnailSize,
  title,
  children,
}: ProductSummaryLayoutProps) {
  const isCompact = useIsCompactLayout();

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <ProductThumbnail
          product={product}
          size={isCompact ? COMPACT_THUMBNAIL_SIZE : thumbnailSize}
        />
        <View className="flex-1 justify-center gap-1.5">
          {title}
          {!isCompact && children}
        </View>
      </View>
      {isCompact && children}
    </View>
  );
}
