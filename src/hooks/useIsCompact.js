import { useWindowDimensions } from 'react-native';

/** Tells whether the screen is narrower than `minWidth`, measured at the user's text size. */
export function useIsCompact(minWidth = 290) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
