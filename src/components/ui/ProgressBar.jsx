import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { PROGRESS_ANIMATION_MS, RADIUS } from '../../constants/layout';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';

/** `fraction` and the optional `markerFraction` run from 0 to 1. */
export default function ProgressBar({ fraction, markerFraction = null, tone = 'primary' }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const width = `${Math.min(fraction, 1) * 100}%`;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: PROGRESS_ANIMATION_MS, easing: Easing.out(Easing.cubic) }),
  }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[`${tone}Bar`] }, widthStyle]} />
      {markerFraction !== null && (
        <View style={[styles.marker, { start: `${markerFraction * 100}%` }]} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: 8,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.fill,
    },
    bar: { height: '100%', borderRadius: RADIUS.pill },
    marker: {
      position: 'absolute',
      top: -3,
      width: 2,
      height: 14,
      marginStart: -1,
      borderRadius: 1,
      backgroundColor: colors.text,
    },
  });
