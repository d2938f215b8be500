import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';

// New rows arrive at the top, and the list must not scroll to hide them.
const SCROLL_ANCHORING = { disabled: true };

/**
 * A screen's scrolling list, with cards above and below its rows. It scrolls clear of the tab bar.
 */
export default function VirtualList({ header, footer, ...listProps }) {
  const { clearance } = useTabBarLayout();
  const { fontScale } = useWindowDimensions();

  return (
    <FlashList
      CellRendererComponent={Cell}
      extraData={fontScale}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: clearance }}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
      {...listProps}
    />
  );
}

/**
 * Omits `onLayout`, whose handler in FlashList throws when the event arrives after the row was
 * removed. The list still measures its cells on each render, which `extraData` forces for text
 * size.
 */
function Cell({ ref, style, children }) {
  return (
    <View ref={ref} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  footer: { gap: CARD_GAP, paddingTop: CARD_GAP },
});
