import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useIsCompact';

/** Lays children out in equal columns, or stacks them on a screen narrower than `minWidth`. */
export default function Columns({ minWidth, children }) {
  const isCompact = useIsCompact(minWidth);

  if (isCompact) {
    return <View style={styles.stack}>{children}</View>;
  }
  return (
    <View style={[styles.stack, styles.row]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'stretch', gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
