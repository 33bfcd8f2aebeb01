import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { SheetManager, useSheetPayload } from 'react-native-actions-sheet';

import { useDefaultExclusions } from '@/modules/session/stores/sessionStore';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';

import { convertToFormValues, filtersFormSchema } from '../../lib/filtersForm';
import { EMPTY_FILTERS } from '../../lib/searchFilters';
import { DietarySections } from './DietarySections';
import { LabelSections } from './LabelSections';

/** Edits a draft of the filters, and returns it to `openFiltersSheet` on Apply. */
export function FiltersSheet() {
  const { filters, isDietaryOnly = false } = useSheetPayload('filters');
  const defaultExclusions = useDefaultExclusions();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(filtersFormSchema),
    defaultValues: convertToFormValues(filters),
  });

  const applyDraft = handleSubmit((draft) => void SheetManager.hide('filters', { payload: draft }));

  function resetDraft() {
    const keptFilters = isDietaryOnly ? filters : EMPTY_FILTERS;
    reset(convertToFormValues({ ...keptFilters, exclude: defaultExclusions, diet: [] }));
  }

  return (
    <BottomSheet
      title="Filters"
      footer={
        <>
          <Button label="Reset" variant="secondary" className="flex-1" onPress={resetDraft} />
          <Button label="Apply" className="flex-1" onPress={() => void applyDraft()} />
        </>
      }
    >
      <DietarySections control={control} />
      {!isDietaryOnly && <LabelSections control={control} />}
    </BottomSheet>
  );
}
