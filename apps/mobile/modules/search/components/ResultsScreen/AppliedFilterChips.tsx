import { listFilterEntries } from '@/modules/filters/lib/filterEntries';
import { subtractFilters } from '@/modules/filters/lib/searchFilters';
import { ChipRow, RemovableChip } from '@/shared/components/Chip';

import { refineSearch, type CurrentSearch } from '../../lib/refineSearch';

export function AppliedFilterChips({ search }: { search: CurrentSearch }) {
  const entries = listFilterEntries(search.appliedFilters);
  if (entries.length === 0) return null;

  return (
    <ChipRow>
      {entries.map(({ label, filter }) => (
        <RemovableChip
          key={label}
          label={label}
          onRemove={() => refineSearch(search, subtractFilters(search.appliedFilters, filter))}
        />
      ))}
    </ChipRow>
  );
}
