import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';

import type { FormPhotos } from '../../hooks/useFormPhotos';
import { MAX_PHOTO_COUNT } from '../../lib/requestForm';
import { PhotoSlots } from './PhotoSlots';

interface PhotosCardProps {
  capture: FormPhotos;
  isEditable: boolean;
}

export function PhotosCard({ capture, isEditable }: PhotosCardProps) {
  const photoCount = capture.photoUris.length;

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row items-baseline justify-between gap-2">
          <AppText variant="heading">Photos</AppText>
          <AppText variant="footnote" color="secondary">
            {photoCount === 0 ? 'At least 1' : `${photoCount} of ${MAX_PHOTO_COUNT}`}
          </AppText>
        </View>
        <AppText variant="callout" color="secondary">
          Show the front, the nutrition label and the ingredients, close enough to read.
        </AppText>
      </View>
      <PhotoSlots
        photoUris={capture.photoUris}
        isCapturing={capture.isCapturing}
        isEditable={isEditable}
        onAdd={capture.addPhoto}
        onRemove={capture.removePhoto}
      />
      {capture.isPermissionDenied && (
        <>
          <Notice
            tone="amber"
            icon={CameraOff}
            title="Camera access is off"
            message="We need a photo of the pack to add its label. Allow the camera in Settings, then tap Add photo."
          />
          <Button
            label="Open settings"
            icon={Settings}
            variant="secondary"
            size="small"
            onPress={capture.openSettings}
          />
        </>
      )}
      <AppText variant="caption" color="secondary">
        Only you and our curators see these photos, unless one is chosen as the product’s public
        picture.
      </AppText>
    </Card>
  );
}
