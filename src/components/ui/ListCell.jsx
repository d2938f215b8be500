import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';

/** One slice of a card, so that the rows of a virtualized list read as a single card. */
export default function ListCell({ isFirst, isLast, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cell: {
      overflow: 'hidden',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    first: {
      borderTopWidth: 1,
      borderTopStartRadius: RADIUS.card,
      borderTopEndRadius: RADIUS.card,
    },
    last: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
  });
