import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True on small phones, and wherever large text leaves as little room. */
export function useNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 375;
}

export const useGutter = (): number => (useWindowDimensions().width < 375 ? 16 : 20);

/** The room to leave under the last thing on a screen, clear of the home bar. */
export const useBottomGap = (): number => Math.max(useSafeAreaInsets().bottom + 8, 16);
