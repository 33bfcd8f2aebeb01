import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Tag, TagGroup } from '@/shared/components/Tag';
import { ALLERGEN_LABELS } from '@/shared/constants/labels';
import type { Allergen, ProductSummary } from '@/shared/lib/generated';

import { formatAllergens } from '../lib/allergenWarnings';

interface AllergenTagsProps {
  product: Pick<ProductSummary, 'allergens' | 'traceAllergens'>;
  avoidedAllergens: readonly Allergen[];
}

/** Lists every allergen and trace of a product, with the avoided ones first and in red. */
export function AllergenTags({ product, avoidedAllergens }: AllergenTagsProps) {
  const tags = [
    ...product.allergens.map((allergen) => ({ allergen, label: ALLERGEN_LABELS[allergen] })),
    ...product.traceAllergens.map((allergen) => ({
      allergen,
      label: `May contain ${formatAllergens([allergen])}`,
    })),
  ];
  if (tags.length === 0) return null;
  const avoidedTags = tags.filter(({ allergen }) => avoidedAllergens.includes(allergen));
  const otherTags = tags.filter((tag) => !avoidedTags.includes(tag));

  return (
    <TagGroup>
      {avoidedTags.map(({ label }) => (
        <Tag key={label} label={label} tone="red" icon={TriangleAlert} />
      ))}
      {otherTags.map(({ label }) => (
        <Tag key={label} label={label} />
      ))}
    </TagGroup>
  );
}
