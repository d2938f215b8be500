import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Row from './Row';

/** A large number with a smaller unit on its baseline. */
export default function Quantity({ value, unit, variant = 'number', color = 'text' }) {
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
      {unit && (
        <AppText
          variant={variant === 'figure' ? 'secondary' : 'heading'}
          weight="medium"
          color={color === 'text' ? 'textSecondary' : color}
        >
          {unit}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
});
