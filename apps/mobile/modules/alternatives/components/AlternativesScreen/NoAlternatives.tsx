import label from '@iconify-icons/fluent-emoji-flat/label';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';

import { useOpenDietaryFilters } from '@/modules/filters/hooks/useOpenDietaryFilters';
import { AddToListButton } from '@/modules/shopping-list/components/AddToListButton';
import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { formatCount, formatList } from '@/shared/lib/formatting';
import type { AlternativesResponse, ProductSummary } from '@/shared/lib/generated';
import { navigateBack } from '@/shared/lib/navigateBack';

const ALREADY_HEALTHIEST_TEXT = 'This is already among the healthiest in its category.';

/** The lowest score in a category can still include red lights, which the text names. */
function describeHealthiest({ category, trafficLights }: ProductSummary): string {
  const text = `We found nothing in “${category}” with a lower score.`;
  const redNutrients = trafficLights
    .filter(({ level }) => level === 'red')
    .map(({ nutrient }) => nutrient);
  return redNutrients.length === 0
    ? text
    : `${text} It is still high in ${formatList(redNutrients)}.`;
}

interface NoAlternativesProps {
  original: ProductSummary;
  response: AlternativesResponse;
}

export function NoAlternatives({
  original,
  response: { emptyReason, excludedProductCount },
}: NoAlternativesProps) {
  const openDietaryFilters = useOpenDietaryFilters();

  if (emptyReason === 'already_healthiest') {
    return (
      <EmptyStateView
        illustration={trophy}
        title={ALREADY_HEALTHIEST_TEXT}
        message={describeHealthiest(original)}
      >
        <AddToListButton productId={original.id} />
      </EmptyStateView>
    );
  }

  if (emptyReason === 'filtered_out') {
    const verb = excludedProductCount === 1 ? 'is' : 'are';
    return (
      <EmptyStateView
        illustration={shield}
        tone="neutral"
        title={`${formatCount(excludedProductCount, 'healthier option')} ${verb} hidden by your filters`}
        message={`Compared with the foods that remain: ${ALREADY_HEALTHIEST_TEXT}`}
      >
        <Button label="Change filters" variant="secondary" onPress={openDietaryFilters} />
      </EmptyStateView>
    );
  }

  return (
    <EmptyStateView
      illustration={label}
      tone="amber"
      title="This label is too incomplete to compare"
      message={
        original.category === null
          ? 'We can’t tell which foods it is similar to. Try searching for one.'
          : 'Its fat, sugar or sodium is missing, so its score may be too low. Check the pack.'
      }
    >
      <Button label="Go back" variant="secondary" onPress={navigateBack} />
    </EmptyStateView>
  );
}
