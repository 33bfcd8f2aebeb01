import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { IconButton } from '@/shared/components/IconButton';

interface FiltersButtonProps {
  filterCount: number;
  onPress: () => void;
}

export function FiltersButton({ filterCount, onPress }: FiltersButtonProps) {
  const hasFilters = filterCount > 0;

  return (
    <IconButton
      icon={SlidersHorizontal}
      iconSize={20}
      variant={hasFilters ? 'primary' : 'filled'}
      badgeCount={filterCount}
      accessibilityLabel={hasFilters ? `Filters, ${filterCount} active` : 'Filters'}
      onPress={onPress}
    />
  );
}
