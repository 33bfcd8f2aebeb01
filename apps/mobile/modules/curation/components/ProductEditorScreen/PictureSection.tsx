import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { PhotoThumbnail } from '@/modules/product-requests/components/PhotoThumbnail';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { colorTokens } from '@/shared/constants/tokens';

import type { ProductForm } from '../../lib/productForm';
import { SectionHeading } from './SectionHeading';

function SelectionMark() {
  return (
    <View className="absolute inset-0 items-end rounded-thumbnail border-2 border-brand-action">
      <View className="rounded-bl-lg rounded-tr-lg bg-brand-action p-0.5">
        <Check size={14} strokeWidth={3} color={colorTokens.ink.inverse} />
      </View>
    </View>
  );
}

export function PictureSection({
  control,
  photoKeys,
}: Pick<ProductForm, 'control'> & { photoKeys: string[] }) {
  const { value, onChange } = useController({ control, name: 'imagePhotoKey' }).field;

  return (
    <Card className="gap-3">
      <SectionHeading
        title="Product picture"
        description="The photo you choose becomes public. Check that it shows no people or personal details."
      />
      <View role="radiogroup" aria-label="Product picture" className="flex-row gap-2">
        <Pressable
          role="radio"
          aria-label="None"
          aria-checked={value === null}
          onPress={() => onChange(null)}
          className="aspect-square max-w-20 flex-1 items-center justify-center rounded-thumbnail bg-input active:opacity-70"
        >
          <AppText variant="footnote" weight="semibold" maxFontSizeMultiplier={1.3}>
            None
          </AppText>
          {value === null && <SelectionMark />}
        </Pressable>
        {photoKeys.map((photoKey, index) => (
          <PhotoThumbnail
            key={photoKey}
            photoKey={photoKey}
            role="radio"
            aria-label={`Photo ${index + 1}`}
            aria-checked={value === photoKey}
            onPress={() => onChange(photoKey)}
            className="aspect-square max-w-20 flex-1"
          >
            {value === photoKey && <SelectionMark />}
          </PhotoThumbnail>
        ))}
      </View>
    </Card>
  );
}
