import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PhotoViewer } from '@/modules/product-requests/components/PhotoViewer';
import { Button } from '@/shared/components/Button';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import type { EditableProduct } from '@/shared/lib/generated';

const VIEWER_HEIGHT_RATIO = 0.23;

/** On a shorter screen, the photos and the keyboard together leave no room for a field. */
const MIN_WINDOW_HEIGHT = 700;

/** The title, and the request's photos, which stay in view while the form scrolls. */
export function EditorHeader({ product: { status, photoKeys } }: { product: EditableProduct }) {
  const { height } = useWindowDimensions();
  const [arePhotosVisible, setArePhotosVisible] = useState(height >= MIN_WINDOW_HEIGHT);
  const title = status === 'draft' ? 'Edit draft' : 'Edit product';
  if (photoKeys.length === 0) return <NavigationHeader title={title} />;

  return (
    <>
      <NavigationHeader title={title}>
        <Button
          label={arePhotosVisible ? 'Hide photos' : 'Show photos'}
          variant="text"
          size="small"
          className="px-2.5"
          onPress={() => setArePhotosVisible(!arePhotosVisible)}
        />
      </NavigationHeader>
      {arePhotosVisible && (
        <View className="mb-2 min-h-40" style={{ height: height * VIEWER_HEIGHT_RATIO }}>
          <PhotoViewer photoKeys={photoKeys} thumbnailPosition="left" />
        </View>
      )}
    </>
  );
}
