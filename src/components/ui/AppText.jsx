import { StyleSheet, Text } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the palette. */
export default function AppText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors, fonts, direction } = useTheme();
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        fonts[weight],
        { fontSize, lineHeight, color: colors[color], writingDirection: direction },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
