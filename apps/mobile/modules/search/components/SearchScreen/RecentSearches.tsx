import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';

import { listFilterEntries } from '@/modules/filters/lib/filterEntries';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { RowsCard } from '@/shared/components/Card';
import { SettingsRow } from '@/shared/components/SettingsRow';

import { replaySearch } from '../../lib/startSearch';
import { clearRecentSearches, type RecentSearch } from '../../stores/recentSearchesStore';

export function RecentSearches({ searches }: { searches: RecentSearch[] }) {
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <AppText variant="heading">Recent searches</AppText>
        <Button
          label="Clear"
          accessibilityLabel="Clear recent searches"
          variant="text"
          size="small"
          className="justify-end"
          onPress={clearRecentSearches}
        />
      </View>
      <RowsCard>
        {searches.map((search) => (
          <SettingsRow
            key={search.query}
            icon={History}
            label={search.query || 'All foods'}
            description={listFilterEntries(search.filters)
              .map(({ label }) => label)
              .join(' · ')}
            onPress={() => replaySearch(search)}
          />
        ))}
      </RowsCard>
    </View>
  );
}
