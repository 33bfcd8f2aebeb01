import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';

import { useDefaultExclusions } from '@/modules/session/stores/sessionStore';
import { Notice } from '@/shared/components/Notice';
import { ALLERGEN_LABELS, ALLERGEN_OPTION_LABELS, DIET_LABELS } from '@/shared/constants/labels';
import { formatList } from '@/shared/lib/formatting';

import type { FiltersFormControl } from '../../lib/filtersForm';
import { FilterSection } from './FilterSection';
import { ToggleChipsField } from './ToggleChipsField';

function RemovedDefaultsNotice({ control }: { control: FiltersFormControl }) {
  const exclusions = useWatch({ control, name: 'exclude' });
  const removedNames = useDefaultExclusions()
    .filter((allergen) => !exclusions.includes(allergen))
    .map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase());
  if (removedNames.length === 0) return null;

  return (
    <Notice
      tone="amber"
      icon={TriangleAlert}
      title={`Foods with ${formatList(removedNames)} will show`}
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
