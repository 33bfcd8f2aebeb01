import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';

import { formatAllergens } from '@/modules/products/lib/allergenWarnings';
import { useDefaultExclusions } from '@/modules/session/stores/sessionStore';
import { Notice } from '@/shared/components/Notice';
import { ALLERGEN_OPTION_LABELS, DIET_LABELS } from '@/shared/constants/labels';

import type { FiltersFormControl } from '../../lib/filtersForm';
import { FilterSection } from './FilterSection';
import { ToggleChipsField } from './ToggleChipsField';

function RemovedDefaultsNotice({ control }: { control: FiltersFormControl }) {
  const exclusions = useWatch({ control, name: 'exclude' });
  const removedAllergens = useDefaultExclusions().filter(
    (allergen) => !exclusions.includes(allergen),
  );
  if (removedAllergens.length === 0) return null;

  return (
    <Notice
      tone="amber"
      icon={TriangleAlert}
      title={`Foods with ${formatAllergens(removedAllergens)} will show`}
      message="For this search only"
    />
  );
}

export function DietarySections({ control }: { control: FiltersFormControl }) {
  return (
    <>
      <FilterSection title="Leave out allergens">
        <ToggleChipsField control={control} name="exclude" labels={ALLERGEN_OPTION_LABELS} />
        <RemovedDefaultsNotice control={control} />
      </FilterSection>
      <FilterSection
        title="Diet"
        hint="Natural: no artificial color, flavor, sweetener or preservative."
      >
        <ToggleChipsField control={control} name="diet" labels={DIET_LABELS} />
      </FilterSection>
    </>
  );
}
