import { StyleSheet, Text } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';

// A space between a number and a word as short as a unit, which must not break the line.
const UNIT_SPACE = /([\d٠-٩]) (?=\S{1,4}(\s|$))/g;

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the palette. */
export default function AppText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  isCentered = false,
  style,
  children,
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
    >
      {typeof children === 'string' ? children.replace(UNIT_SPACE, '$1\u00a0') : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
