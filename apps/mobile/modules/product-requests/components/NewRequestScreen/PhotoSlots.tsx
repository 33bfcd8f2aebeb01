import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Package from 'lucide-react-native/icons/package';
import TableProperties from 'lucide-react-native/icons/table-properties';
import Wheat from 'lucide-react-native/icons/wheat';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { colorTokens } from '@/shared/constants/tokens';

/** The suggested subject of each photo. */
const SLOT_HINTS = [
  { label: 'Front', Icon: Package },
  { label: 'Nutrition', Icon: TableProperties },
  { label: 'Ingredients', Icon: Wheat },
];

type SlotHintProps = (typeof SLOT_HINTS)[number];

interface PhotoSlotsProps {
  photoUris: string[];
  isCapturing: boolean;
  isEditable: boolean;
  onAdd: () => void;
  onRemove: (uri: string) => void;
}

function AddPhotoButton({ isCapturing, onPress }: { isCapturing: boolean; onPress: () => void }) {
  const color = colorTokens.brand.action;

  return (
    <Pressable
      role="button"
      aria-label="Add photo"
      aria-busy={isCapturing}
      disabled={isCapturing}
      onPress={() => onPress()}
      className="flex-1 items-center justify-center gap-1 rounded-thumbnail border border-dashed border-brand-action bg-green-fill active:opacity-60"
    >
      {isCapturing ? (
        <ActivityIndicator color={color} className="h-6" />
      ) : (
        <Camera size={24} color={color} />
      )}
      <AppText variant="footnote" weight="bold" color="brand" maxFontSizeMultiplier={1.2}>
        Add photo
      </AppText>
    </Pressable>
  );
}

function RemovePhotoButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="size-touch items-end self-end p-1 active:opacity-60"
    >
      <View className="size-7 items-center justify-center rounded-full bg-ink-primary/80">
        <X size={16} color={colorTokens.ink.inverse} />
      </View>
    </Pressable>
  );
}

function SlotHint({ label, Icon }: SlotHintProps) {
  return (
    <View aria-hidden className="flex-1 items-center justify-center gap-1">
      <Icon size={24} strokeWidth={1.5} color={colorTokens.unknown.dot} />
      <AppText variant="footnote" color="secondary" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

function PhotoSlotContent({
  index,
  hint,
  ...props
}: PhotoSlotsProps & { index: number; hint: SlotHintProps }) {
  const { photoUris, isCapturing, isEditable, onAdd, onRemove } = props;
  const uri = photoUris[index];

  if (uri === undefined) {
    if (!isEditable || index > photoUris.length) return <SlotHint {...hint} />;
    return <AddPhotoButton isCapturing={isCapturing} onPress={onAdd} />;
  }
  return (
    <>
      <Image
        accessible
        accessibilityLabel={`Photo ${index + 1}`}
        source={uri}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {isEditable && (
        <RemovePhotoButton label={`Remove photo ${index + 1}`} onPress={() => onRemove(uri)} />
      )}
    </>
  );
}

export function PhotoSlots(props: PhotoSlotsProps) {
  return (
    <View className="flex-row gap-2">
      {SLOT_HINTS.map((hint, index) => (
        <View
          key={index}
          className="aspect-square flex-1 overflow-hidden rounded-thumbnail bg-input"
        >
          <PhotoSlotContent index={index} hint={hint} {...props} />
        </View>
      ))}
    </View>
  );
}
