import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ScoreBadge } from '@/modules/products/components/ScoreBadge';
import { TrafficLightGrid } from '@/modules/products/components/TrafficLightGrid';
import { AppText } from '@/shared/components/AppText';
import { Card, Divider } from '@/shared/components/Card';
import { ToggleChip } from '@/shared/components/Chip';
import { BENEFIT_ICONS, BENEFIT_LABELS } from '@/shared/constants/labels';
import type { EditableProduct } from '@/shared/lib/generated';

import type { PreviewState } from '../../hooks/useProductPreview';
import type { ProductForm } from '../../lib/productForm';
import { AmountFields } from './AmountFields';
import { BasisField } from './BasisField';
import { PreviewPanel } from './PreviewPanel';
import { SectionHeading } from './SectionHeading';
import { ServingFields } from './ServingFields';

interface NutritionSectionProps {
  form: ProductForm;
  product: EditableProduct;
  previewState: PreviewState;
}

function ElectrolyteField({ control }: Pick<ProductForm, 'control'>) {
  const { value, onChange } = useController({ control, name: 'hasElectrolyteTag' }).field;

  return (
    <View className="flex-row items-center gap-3">
      <ToggleChip
        label={BENEFIT_LABELS.electrolyte}
        icon={BENEFIT_ICONS.electrolyte}
        isSelected={value}
        onPress={() => onChange(!value)}
      />
      <AppText variant="footnote" color="secondary" className="flex-1">
        A tag for sports and rehydration drinks
      </AppText>
    </View>
  );
}

export function NutritionSection({ form, product, previewState }: NutritionSectionProps) {
  const { control } = form;
  const unit = useWatch({ control, name: 'servingUnit' });
  const rejectedValues = previewState.status === 'ready' ? previewState.preview.rejectedValues : [];

  return (
    <Card className="gap-3">
      <SectionHeading title="Nutrition" description="Copy the label. Blank means unknown." />
      <ServingFields control={control} />
      <BasisField form={form} product={product} />
      <AmountFields form={form} rejectedValues={rejectedValues} />
      <ElectrolyteField control={control} />
      <Divider />
      <PreviewPanel state={previewState}>
        {(preview) => (
          <>
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <AppText variant="label">Shoppers will see</AppText>
                <AppText variant="footnote" color="secondary">
                  Per 100 {unit}
                </AppText>
              </View>
              <ScoreBadge product={preview} />
            </View>
            <TrafficLightGrid trafficLights={preview.trafficLights} />
          </>
        )}
      </PreviewPanel>
    </Card>
  );
}
