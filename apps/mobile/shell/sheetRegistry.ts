import { registerSheet, type SheetDefinition } from 'react-native-actions-sheet';

import { FiltersSheet } from '@/modules/filters/components/FiltersSheet';
import type { FiltersSheetPayload } from '@/modules/filters/lib/openFiltersSheet';
import type { SearchFilters } from '@/shared/lib/generated';

declare module 'react-native-actions-sheet' {
  interface Sheets {
    filters: SheetDefinition<{
      payload: FiltersSheetPayload;
      /** Undefined when the sheet was dismissed. */
      returnValue: SearchFilters | undefined;
    }>;
  }
}

registerSheet('filters', FiltersSheet);
