import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/shared/components/Illustration';
import type { ProductSummary } from '@/shared/lib/generated';

import { CATEGORY_ILLUSTRATIONS } from '../lib/categoryIllustrations';

const ILLUSTRATION_SCALE = 0.56;

interface ProductThumbnailProps {
  product: Pick<ProductSummary, 'categoryGroup' | 'imageUrl'>;
  size: number;
}

/** Shows the category group's illustration until the product's photo, if any, has loaded. */
export function ProductThumbnail({
  product: { categoryGroup, imageUrl },
  size,
}: ProductThumbnailProps) {
  // A URL instead of a flag, because lists recycle this component for other products.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  // A newer server may send a group that this release has no illustration for.
  const { source, backgroundColor } =
    CATEGORY_ILLUSTRATIONS[categoryGroup] ?? CATEGORY_ILLUSTRATIONS.Other;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-thumbnail"
      style={{ width: size, height: size, backgroundColor }}
    >
      {loadedUrl !== imageUrl && <Illustration source={source} size={size * ILLUSTRATION_SCALE} />}
      {imageUrl !== null && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(imageUrl)}
        />
      )}
    </View>
  );
}
