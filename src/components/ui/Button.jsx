import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

const LABEL_COLORS = {
  primary: 'onAccent',
  premium: 'onAccent',
  danger: 'onAccent',
  secondary: 'text',
  secondaryDanger: 'danger',
  primaryTint: 'primary',
  premiumTint: 'premium',
};

/** `variant` is a key of LABEL_COLORS. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = LABEL_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isSmall && styles.small,
        isLoading && styles.loading,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && <Icon name={icon} color={color} />}
      <AppText
        variant={isSmall ? 'secondary' : 'label'}
        weight={variant.startsWith('secondary') ? 'medium' : 'bold'}
        color={color}
        isCentered
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
      borderColor: colors.buttonBorder,
    },
    small: { minHeight: MIN_TOUCH_SIZE },
    loading: { opacity: 1 },
    primary: { backgroundColor: colors.primaryButton },
    premium: { backgroundColor: colors.premiumButton },
    danger: { backgroundColor: colors.dangerButton },
    secondary: { backgroundColor: colors.card, borderWidth: 1 },
    secondaryDanger: { backgroundColor: colors.card, borderWidth: 1 },
    primaryTint: { backgroundColor: colors.primaryTint },
    premiumTint: { backgroundColor: colors.premiumTint },
  });
