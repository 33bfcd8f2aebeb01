import type { LucideIcon } from 'lucide-react-native';
import { useController } from 'react-hook-form';

import { ChipRow, ToggleChip } from '@/shared/components/Chip';

import type { FiltersFormControl } from '../../lib/filtersForm';

interface ToggleChipsFieldProps {
  control: FiltersFormControl;
  name: 'exclude' | 'diet' | 'tags';
  /** The label of each option, by its value. */
  labels: Record<string, string>;
  icons?: Record<string, LucideIcon>;
}

export function ToggleChipsField({ control, name, labels, icons }: ToggleChipsFieldProps) {
  const { field } = useController({ control, name });
  const selectedValues: string[] = field.value;

  function toggleValue(value: string) {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selectedValue) => selectedValue !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <ChipRow>
      {Object.entries(labels).map(([value, label]) => (
        <ToggleChip
          key={value}
          label={label}
          icon={icons?.[value]}
          isSelected={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipRow>
  );
}
