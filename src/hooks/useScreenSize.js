import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;
const COMPACT_WIDTH = 300;

/** True on the smallest phones, and on others once the text is enlarged. */
export function useIsNarrow() {
  return useFontScaledWidth() < NARROW_WIDTH;
}

/** True when the text is so large that side-by-side layouts no longer fit. */
export function useIsCompact() {
  return useFontScaledWidth() < COMPACT_WIDTH;
}

function useFontScaledWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
