import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsCompact, useIsNarrow } from '../../hooks/useScreenSize';

/** Lays children out in equal columns, or stacks them on a compact screen. */
export default function Columns({ stacksWhenNarrow = false, children }) {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();

  if (stacksWhenNarrow ? isNarrow : isCompact) {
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
