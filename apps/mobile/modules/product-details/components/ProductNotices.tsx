import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { getAllergenWarnings } from '@/modules/products/lib/allergenWarnings';
import { Notice } from '@/shared/components/Notice';
import type { ProductResponse } from '@/shared/lib/generated';

export function ProductNotices({ product }: { product: ProductResponse }) {
  const avoidedAllergens = useAvoidedAllergens();

  return (
    <>
      {getAllergenWarnings(product, avoidedAllergens).map((warning) => (
        <Notice
          key={warning}
          tone="red"
          icon={TriangleAlert}
          title={`${warning}, which you avoid`}
        />
      ))}
      {!product.hasAllergenData && (
        <Notice
          tone="amber"
          icon={CircleQuestionMark}
          title="Allergens unknown"
          message="Check the pack before you buy it."
        />
      )}
    </>
  );
}
