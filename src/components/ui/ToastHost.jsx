import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import { SPACING, TAB_BAR_HEIGHT } from '../../constants/layout';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import ToastCard from './ToastCard';

// A hidden toast renders nothing, so that its Undo is absent from the accessibility tree.
const TOAST_CONFIG = {
  app: ({ isVisible, text1, text2, props }) =>
    isVisible && <ToastCard title={text1} detail={text2} {...props} />,
};

/** Shows toasts above the tab bar, or above the main button when the keyboard is open. */
export default function ToastHost() {
  const { clearance } = useTabBarLayout();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const isMotionReduced = useReducedMotion();
  const bottom = Math.max(clearance, keyboardHeight + TAB_BAR_HEIGHT + SPACING.md);

  const toast = (
    <View style={[styles.area, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        type="app"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 200 }}
      />
    </View>
  );

  // An iOS modal is presented above the root view, where it would cover the toast.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        {toast}
      </FullWindowOverlay>
    );
  }
  return toast;
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
});
