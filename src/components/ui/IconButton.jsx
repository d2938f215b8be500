import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** `variant` is `outlined`, `filled` or `plain`. */
export default function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableScale aria-label={label} style={[styles.button, styles[variant]]} {...pressableProps}>
      <Icon name={icon} size={22} color={color} />
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outlined: {
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    filled: { borderRadius: RADIUS.tile, backgroundColor: colors.fill },
  });
