import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SHADOWS } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import ListRow from './ListRow';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The whole row is the switch, for touch and for screen readers. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    width: withTiming(THUMB_SIZE + (value ? THUMB_TRAVEL : 0), { duration: 150 }),
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={thumbStyle}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + TRACK_PADDING * 2,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.neutralBar,
    },
    trackOn: { backgroundColor: colors.primaryButton },
    thumb: {
      alignSelf: 'flex-end',
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onAccent,
      boxShadow: SHADOWS.control,
    },
  });
