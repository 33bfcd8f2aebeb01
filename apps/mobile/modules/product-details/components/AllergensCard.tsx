import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { AllergenTags } from '@/modules/products/components/AllergenTags';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import type { ProductResponse } from '@/shared/lib/generated';

function getAllergenNote({
  hasAllergenData,
  allergens,
  traceAllergens,
}: ProductResponse): string | null {
  if (!hasAllergenData) {
    return 'The ingredient list is missing or we can’t read all of it, so it could contain any allergen.';
  }
  if (allergens.length + traceAllergens.length > 0) return null;
  return 'We found none of the nine major allergens on this label.';
}

export function AllergensCard({ product }: { product: ProductResponse }) {
  const avoidedAllergens = useAvoidedAllergens();
  const note = getAllergenNote(product);

  return (
    <Card title="Allergens">
      <AllergenTags product={product} avoidedAllergens={avoidedAllergens} />
      {note !== null && (
        <AppText variant="callout" color="secondary">
          {note}
        </AppText>
      )}
    </Card>
  );
}
