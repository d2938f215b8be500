import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import PressableScale from './PressableScale';

/** With `onPress` the card is a control. `outlineTone` marks it as selected. */
export default function Card({ outlineTone, style, ...viewProps }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const Container = viewProps.onPress ? PressableScale : View;
  const outlineColor = outlineTone && colors[`${outlineTone}Bar`];
  // A spread shadow thickens the border without moving the content.
  const outline = outlineColor && {
    borderColor: outlineColor,
    boxShadow: `0 0 0 1px ${outlineColor}`,
  };

  return <Container style={[styles.card, outline, style]} {...viewProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: SHADOWS.card,
    },
  });
