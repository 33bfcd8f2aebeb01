import CupSoda from 'lucide-react-native/icons/cup-soda';
import WheatOff from 'lucide-react-native/icons/wheat-off';

import { Chip, ChipRow } from '@/shared/components/Chip';
import { BENEFIT_ICONS } from '@/shared/constants/labels';

import { startSearch } from '../../lib/startSearch';

const SUGGESTIONS = [
  { query: 'heart healthy', icon: BENEFIT_ICONS.heart_healthy },
  { query: 'gluten free bars', icon: WheatOff },
  { query: 'high protein cereal', icon: BENEFIT_ICONS.high_protein },
  { query: 'no sugar drinks', icon: CupSoda },
];

export function SuggestionChips() {
  return (
    <ChipRow>
      {SUGGESTIONS.map(({ query, icon }) => (
        <Chip key={query} label={query} icon={icon} onPress={() => startSearch(query)} />
      ))}
    </ChipRow>
  );
}
