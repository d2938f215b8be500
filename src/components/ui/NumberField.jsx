import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { useSelectAllOnFocus } from '../../hooks/useSelectAllOnFocus';
import { formatNumber } from '../../i18n/format';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import Row from './Row';
import StatusMessage from './StatusMessage';

/** A large centred number input. `error` takes the place of `caption`. */
export default function NumberField({
  label,
  value,
  unit,
  caption,
  error,
  variant = 'display',
  ...inputProps
}) {
  const { colors } = useTheme();
  const selectionProps = useSelectAllOnFocus(value);
  const placeholder = formatNumber(0);

  return (
    <View style={styles.field}>
      <Row gap="xs" style={styles.row}>
        <View style={styles.number}>
          {/* An invisible copy of the text sizes the input, which keeps the unit beside it. */}
          <AppText aria-hidden variant={variant} numberOfLines={1} style={styles.sizer}>
            {value || placeholder}
          </AppText>
          <View style={StyleSheet.absoluteFill}>
            <AppTextInput
              aria-label={label}
              variant={variant}
              color={error ? 'danger' : 'text'}
              placeholder={placeholder}
              placeholderTextColor={colors.neutralBar}
              inputMode="decimal"
              style={styles.input}
              value={value}
              {...selectionProps}
              {...inputProps}
            />
          </View>
        </View>
        {unit && (
          <AppText
            aria-hidden
            variant="figure"
            weight="medium"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.unit}
          >
            {unit}
          </AppText>
        )}
      </Row>
      <StatusMessage message={error} isCentered />
      {!error && caption && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  row: { alignItems: 'baseline' },
  // The padding gives the next digit room until the next layout pass, and widens the touch target.
  number: { flexShrink: 1, paddingHorizontal: SPACING.xxxl, marginHorizontal: -SPACING.xxxl },
  sizer: { opacity: 0 },
  input: { flex: 1, textAlign: 'center' },
  unit: { flexShrink: 0, pointerEvents: 'none' },
});
