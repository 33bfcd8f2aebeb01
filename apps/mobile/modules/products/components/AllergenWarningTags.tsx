import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Tag, TagGroup } from '@/shared/components/Tag';
import type { Allergen, ProductSummary } from '@/shared/lib/generated';

import { getAllergenWarnings } from '../lib/allergenWarnings';

interface AllergenWarningTagsProps {
  product: ProductSummary;
  avoidedAllergens: readonly Allergen[];
}

/** Flags avoided allergens and an unreadable ingredient list; renders nothing without either. */
export function AllergenWarningTags({ product, avoidedAllergens }: AllergenWarningTagsProps) {
  const warnings = getAllergenWarnings(product, avoidedAllergens);
  if (warnings.length === 0 && product.hasAllergenData) return null;

  return (
    <TagGroup>
      {warnings.map((warning) => (
        <Tag key={warning} label={warning} tone="red" icon={TriangleAlert} />
      ))}
      {!product.hasAllergenData && (
        <Tag label="Allergens unknown" tone="amber" icon={CircleQuestionMark} />
      )}
    </TagGroup>
  );
}
