import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** An option is `{ value, label, accessibilityLabel, isLocked }`. Segments wrap when they must. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="secondary"
              weight="medium"
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </AppText>
            {option.isLocked && <Icon name="lock-closed" size={12} color="premium" />}
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: RADIUS.control,
      backgroundColor: colors.fill,
    },
    segment: {
      flexGrow: 1,
      minWidth: '22%',
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.control - 3,
    },
    selected: { backgroundColor: colors.card, boxShadow: SHADOWS.control },
  });
