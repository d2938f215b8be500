import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** `variant` is `plain`, `active` or `dashed`. `leading` takes the place of `icon`. */
export default function Chip({
  label,
  detail,
  icon,
  leading,
  variant = 'plain',
  style,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  const color = variant === 'plain' ? 'text' : 'primary';

  return (
    <PressableScale
      aria-label={label}
      style={[styles.chip, styles[variant], style]}
      {...pressableProps}
    >
      {leading ?? <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="secondary"
        weight="medium"
        color={color}
        numberOfLines={detail ? 1 : undefined}
      >
        {label}
      </AppText>
      {detail && (
        <AppText variant="secondary" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.card,
      borderWidth: 1,
    },
    plain: { borderColor: colors.border, backgroundColor: colors.card },
    active: { borderColor: colors.primaryBar, backgroundColor: colors.primaryTint },
    dashed: { borderColor: colors.primaryBar, borderStyle: 'dashed' },
    detail: { flexShrink: 0 },
  });
