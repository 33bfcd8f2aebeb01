import { useAvoidedAllergens } from '@/modules/filters/hooks/useAvoidedAllergens';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import type { IngredientSegment } from '@/shared/lib/generated';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

/** The ingredient list, with allergens in bold and the avoided ones highlighted in red. */
export function IngredientsCard({ segments }: { segments: IngredientSegment[] }) {
  const avoidedAllergens = useAvoidedAllergens();

  function renderSegment({ text, allergens }: IngredientSegment, index: number) {
    if (allergens.length === 0) return text;
    const isAvoided = allergens.some((allergen) => avoidedAllergens.includes(allergen));

    return (
      <AppText
        key={index}
        variant="callout"
        weight="bold"
        className={mergeClassNames('leading-[22px]', isAvoided && 'bg-red-fill text-red-text')}
      >
        {text}
      </AppText>
    );
  }

  return (
    <Card title="Ingredients">
      {segments.length > 0 ? (
        <AppText variant="callout" selectable className="leading-[22px]">
          {segments.map(renderSegment)}
        </AppText>
      ) : (
        <AppText variant="callout" color="secondary">
          We don’t have this product’s ingredient list.
        </AppText>
      )}
    </Card>
  );
}
