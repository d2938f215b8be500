import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout';

/**
 * `bottomOffset` is the gap under the floating tab bar; content above `clearance` is clear of it.
 */
export function useTabBarLayout() {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
  return { bottomOffset, clearance: bottomOffset + TAB_BAR_HEIGHT + TAB_BAR_MARGIN };
}
