import { useState } from 'react';
import { View } from 'react-native';

import { countFilters } from '@/modules/filters/lib/filterEntries';
import { openFiltersSheet } from '@/modules/filters/lib/openFiltersSheet';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import type { SearchFilters } from '@/shared/lib/generated';

import { refineSearch, type CurrentSearch } from '../../lib/refineSearch';
import { startFilteredSearch, startSearch } from '../../lib/startSearch';
import { FiltersButton } from '../FiltersButton';
import { SearchField } from '../SearchField';

export function ResultsHeader({ search }: { search: CurrentSearch }) {
  const [text, setText] = useState(search.query);

  function applyFilters(editedFilters: SearchFilters) {
    if (text === search.query) refineSearch(search, editedFilters);
    else startFilteredSearch(text.trim(), editedFilters);
  }

  return (
    <NavigationHeader>
      <View className="flex-1 flex-row items-center gap-2 py-1 pr-2.5">
        <SearchField text={text} onChangeText={setText} onSubmit={startSearch} />
        <FiltersButton
          filterCount={countFilters(search.appliedFilters)}
          onPress={() => openFiltersSheet({ filters: search.appliedFilters }, applyFilters)}
        />
      </View>
    </NavigationHeader>
  );
}
