import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Row from './Row';

/** An item is `{ label, color }` for a dot in that palette colour, or `{ label, symbol }`. */
export default function Legend({ items }) {
  const { colors } = useTheme();

  return (
    <Row aria-hidden gap="md" isWrapping style={styles.legend}>
      {items.map(({ label, color, symbol }) => (
        <Row key={label} style={styles.item}>
          {symbol ?? <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  item: { columnGap: 6 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
