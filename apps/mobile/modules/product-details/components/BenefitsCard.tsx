import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Tag, TagGroup } from '@/shared/components/Tag';
import { BENEFIT_ICONS, DIET_LABELS } from '@/shared/constants/labels';
import { colorTokens } from '@/shared/constants/tokens';
import type { BenefitNote, ProductResponse } from '@/shared/lib/generated';

function BenefitRow({ note: { benefit, title, text } }: { note: BenefitNote }) {
  const Icon = benefit ? BENEFIT_ICONS[benefit] : Info;

  return (
    <View className="flex-row gap-3">
      <Icon size={20} color={benefit ? colorTokens.brand.action : colorTokens.ink.secondary} />
      <AppText variant="callout" className="flex-1">
        <AppText variant="callout" weight="bold">
          {title}.
        </AppText>{' '}
        {text}
      </AppText>
    </View>
  );
}

export function BenefitsCard({ product }: { product: ProductResponse }) {
  return (
    <Card title="Good to know">
      {product.benefitNotes.map((note) => (
        <BenefitRow key={note.title} note={note} />
      ))}
      {product.dietTags.length > 0 && (
        <TagGroup className="pt-1">
          {product.dietTags.map((diet) => (
            <Tag key={diet} label={DIET_LABELS[diet]} tone="green" icon={Leaf} />
          ))}
        </TagGroup>
      )}
    </Card>
  );
}
