import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const SCALE_TIMING = { duration: 90 };

/**
 * The base of every control. While a promise returned by `onPress` is pending, further presses are
 * ignored, so a double tap cannot write twice.
 */
export default function PressableScale({ onPress, disabled, style, ...pressableProps }) {
  const isBusyRef = useRef(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  async function handlePress() {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    playTapHaptic();
    try {
      await onPress();
    } finally {
      isBusyRef.current = false;
    }
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, SCALE_TIMING))}
      onPressOut={() => scale.set(withTiming(1, SCALE_TIMING))}
      style={[disabled && styles.disabled, style, scaleStyle]}
      {...pressableProps}
    />
  );
}

// On Android an impact runs the vibration motor, which is too strong for every tap.
function playTapHaptic() {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
