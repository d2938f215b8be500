import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

export default function TextButton({
  label,
  icon,
  variant = 'secondary',
  color = 'primary',
  style,
  ...pressableProps
}) {
  return (
    <PressableScale aria-label={label} style={[styles.button, style]} {...pressableProps}>
      <AppText variant={variant} weight="medium" color={color} isCentered>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} color={color} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
