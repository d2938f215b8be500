import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import Row from './Row';
import StatusMessage from './StatusMessage';

/** With `isLabelHidden`, the label serves as the placeholder. */
export default function TextField({
  label,
  isLabelHidden = false,
  unit,
  error,
  leading,
  trailing,
  onBlur,
  ...inputProps
}) {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="secondary"
          weight="medium"
          color="textSecondary"
          style={styles.inset}
        >
          {label}
        </AppText>
      )}
      <Row style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <AppTextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {unit && <AppText color="textSecondary">{unit}</AppText>}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      <StatusMessage message={error} style={styles.inset} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    inset: { marginHorizontal: SPACING.xs },
    box: {
      paddingHorizontal: 14,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primaryBar },
    invalid: { borderColor: colors.danger },
    input: { flex: 1, minHeight: 48 },
    trailing: { marginEnd: -SPACING.md },
  });
