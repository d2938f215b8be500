import { StyleSheet, TextInput } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';

/** A bare text input in the theme's font. Its container shows the focus. */
export default function AppTextInput({
  variant = 'body',
  color = 'text',
  isEndAligned = false,
  style,
  ...inputProps
}) {
  const { colors, fonts, scheme, direction } = useTheme();
  const { fontSize, weight, maxScale } = TEXT_VARIANTS[variant];
  // Unlike Text, TextInput does not mirror its alignment with the layout.
  const textAlign = (direction === 'rtl') === isEndAligned ? 'left' : 'right';

  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primaryBar}
      style={[
        styles.input,
        fonts[weight],
        { fontSize, textAlign, writingDirection: direction, color: colors[color] },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
