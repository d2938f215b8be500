import { useCallback } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

const ACTIVATION_RANGE = [-16, 16];
const SHIFT_DISTANCE = 48;
const DRAG_RESISTANCE = 3;

/**
 * Returns a `gesture` that calls `onShift` with 1 or -1, the `dragStyle` that follows the finger,
 * and `isSwiping()`, since the release of a swipe can also count as a press on a day.
 */
export function useMonthSwipe(onShift) {
  const { direction } = useTheme();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onUpdate(({ translationX }) => offset.set(translationX / DRAG_RESISTANCE))
    .onEnd(({ translationX }, isCompleted) => {
      // Deferred, so that `isSwiping` still holds for the press that follows the release.
      setTimeout(() => offset.set(withTiming(0)));
      if (isCompleted && Math.abs(translationX) >= SHIFT_DISTANCE) {
        onShift(Math.sign(direction === 'rtl' ? translationX : -translationX));
      }
    });

  return { gesture, dragStyle, isSwiping: useCallback(() => offset.get() !== 0, [offset]) };
}
