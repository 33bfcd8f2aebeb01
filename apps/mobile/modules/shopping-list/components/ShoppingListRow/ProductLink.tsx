import { Pressable, useWindowDimensions, View } from 'react-native';

import { ProductThumbnail } from '@/modules/products/components/ProductThumbnail';
import { openProduct } from '@/modules/products/lib/openProduct';
import { AppText } from '@/shared/components/AppText';
import type { ShoppingListItemResponse } from '@/shared/lib/generated';

/** Below this width, in points at the default font size, the name needs the thumbnail's space. */
const MIN_WIDTH_FOR_THUMBNAIL = 360;

interface ProductLinkProps {
  item: ShoppingListItemResponse;
  /** Offered to screen readers, which cannot swipe the row. */
  onDelete: () => void;
}

export function ProductLink({ item: { product, checked }, onDelete }: ProductLinkProps) {
  const { width, fontScale } = useWindowDimensions();
  const textClassName = checked ? 'text-ink-secondary line-through' : undefined;

  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'delete') onDelete();
      }}
      onPress={() => openProduct(product.id)}
      className="min-h-12 flex-1 flex-row items-center gap-2.5 pr-2 active:opacity-60"
    >
      {width / fontScale >= MIN_WIDTH_FOR_THUMBNAIL && (
        <ProductThumbnail product={product} size={48} />
      )}
      <View className="flex-1">
        <AppText variant="callout" weight="semibold" numberOfLines={2} className={textClassName}>
          {product.name}
        </AppText>
        {product.brand !== '' && (
          <AppText variant="footnote" color="secondary" numberOfLines={1} className={textClassName}>
            {product.brand}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
