import { Keyboard } from 'react-native';
import { SheetManager } from 'react-native-actions-sheet';

import type { SearchFilters } from '@/shared/lib/generated';

export interface FiltersSheetPayload {
  filters: SearchFilters;
  /** Shows only allergens and diets, and leaves the other filters unchanged. */
  isDietaryOnly?: boolean;
}

/** Opens the sheet on a draft of `payload.filters`. `onApply` runs after the sheet has closed. */
export function openFiltersSheet(
  payload: FiltersSheetPayload,
  onApply: (filters: SearchFilters) => void,
): void {
  Keyboard.dismiss();
  void SheetManager.show('filters', { payload }).then((filters) => {
    if (filters) onApply(filters);
  });
}
