import { Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Covers the window and holds the screen reader's focus. The system's back action calls `onClose`.
 */
export default function ModalLayer({ label, onClose, children }) {
  const isMotionReduced = useReducedMotion();

  // A Modal is a view controller, and iOS cannot dismiss one together with the sheet under it.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <Animated.View
          aria-label={label}
          entering={FadeIn}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Animated.View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
