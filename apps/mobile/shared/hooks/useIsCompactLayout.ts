import { useWindowDimensions } from 'react-native';

/** The narrowest screen on which a card fits the four traffic lights beside its thumbnail. */
const MIN_REGULAR_WIDTH = 375;

/** Returns true on a narrow screen, or when large text leaves as little room. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
