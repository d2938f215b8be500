import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';

/** A line of vertically centred children. `isSpread` pushes them apart and lets them wrap. */
export default function Row({
  gap = 'sm',
  isSpread = false,
  isWrapping = isSpread,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACING[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
