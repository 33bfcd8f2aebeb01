import Leaf from 'lucide-react-native/icons/leaf';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { useDietaryFilters } from '@/modules/filters/hooks/useDietaryFilters';
import { useOpenDietaryFilters } from '@/modules/filters/hooks/useOpenDietaryFilters';
import { formatAllergens } from '@/modules/products/lib/allergenWarnings';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { DIET_LABELS } from '@/shared/constants/labels';

export function DietaryFilterChips() {
  const { exclude, diet } = useDietaryFilters();
  const openDietaryFilters = useOpenDietaryFilters();
  const chips = [
    ...exclude.map((allergen) => ({
      label: `No ${formatAllergens([allergen])}`,
      icon: ShieldCheck,
    })),
    ...diet.map((dietTag) => ({ label: DIET_LABELS[dietTag], icon: Leaf })),
  ];

  return (
    <ChipRow>
      {chips.map(({ label, icon }) => (
        <Chip key={label} label={label} icon={icon} isHighlighted onPress={openDietaryFilters} />
      ))}
      <Chip
        label={chips.length > 0 ? 'Change' : 'Allergens and diet'}
        icon={SlidersHorizontal}
        onPress={openDietaryFilters}
      />
    </ChipRow>
  );
}
