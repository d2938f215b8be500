import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress, CircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { PROGRESS_ANIMATION_MS } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';

/** `children` are centred inside the ring. With `isAnimated`, it moves to each new `percent`. */
export default function ProgressRing({
  percent,
  size,
  thickness,
  color = 'primaryBar',
  trackColor = 'fill',
  isAnimated = false,
  children,
}) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const Ring = isAnimated && !isMotionReduced ? AnimatedCircularProgress : CircularProgress;
  const fill = Math.min(percent, 100);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Ring
          size={size}
          width={thickness}
          prefill={fill}
          fill={fill}
          rotation={0}
          lineCap="round"
          duration={PROGRESS_ANIMATION_MS}
          tintColor={colors[color]}
          backgroundColor={colors[trackColor]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
