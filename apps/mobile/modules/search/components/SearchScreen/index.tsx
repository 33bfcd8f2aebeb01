import { useState } from 'react';
import { View } from 'react-native';

import { useActiveFilters } from '@/modules/filters/hooks/useActiveFilters';
import { countFilters } from '@/modules/filters/lib/filterEntries';
import { openFiltersSheet } from '@/modules/filters/lib/openFiltersSheet';
import { useSessionFilters } from '@/modules/filters/stores/sessionFiltersStore';
import { AppText } from '@/shared/components/AppText';
import { Logo } from '@/shared/components/Logo';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';
import type { SearchFilters } from '@/shared/lib/generated';

import { startFilteredSearch, startSearch } from '../../lib/startSearch';
import { useRecentSearchesStore } from '../../stores/recentSearchesStore';
import { FiltersButton } from '../FiltersButton';
import { SearchField } from '../SearchField';
import { DefaultExclusionsNotice } from './DefaultExclusionsNotice';
import { RecentSearches } from './RecentSearches';
import { SearchTipCard } from './SearchTipCard';
import { SuggestionChips } from './SuggestionChips';

function SearchControls() {
  const [text, setText] = useState('');
  const filters = useActiveFilters();
  const sessionFilterCount = countFilters(useSessionFilters());

  function submitQuery(query: string) {
    startSearch(query);
    setText('');
  }

  function applyFilters(editedFilters: SearchFilters) {
    startFilteredSearch(text.trim(), editedFilters);
    setText('');
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <SearchField text={text} onChangeText={setText} onSubmit={submitQuery} />
        <FiltersButton
          filterCount={sessionFilterCount}
          onPress={() => openFiltersSheet({ filters }, applyFilters)}
        />
      </View>
      <SuggestionChips />
    </View>
  );
}

export function SearchScreen() {
  const searches = useRecentSearchesStore((state) => state.searches);

  return (
    <Screen>
      <ScreenScrollView keyboardDismissMode="on-drag">
        <View className="flex-row items-center gap-2 pb-1 pt-2">
          <Logo size={30} />
          <AppText weight="bold" className="text-headline text-brand-dark">
            ShelfLight
          </AppText>
        </View>
        <AppText variant="display">{'Find food that\nfits your diet'}</AppText>
        <SearchControls />
        <DefaultExclusionsNotice />
        {searches.length > 0 ? <RecentSearches searches={searches} /> : <SearchTipCard />}
      </ScreenScrollView>
    </Screen>
  );
}
