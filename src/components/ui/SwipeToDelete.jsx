import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING } from '../../constants/layout';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import Icon from './Icon';

const DELETE_THRESHOLD = 88;

/**
 * Calls `onDelete` on a swipe towards the start, and closes again if that resolves to false.
 * `renderRow(isSwiping)` must ignore presses during a swipe, whose release can count as one.
 */
export default function SwipeToDelete({ onDelete, renderRow }) {
  const { direction } = useTheme();
  const styles = useThemedStyles(createStyles);
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function handleOpen() {
    if (!(await onDelete())) {
      swipeableRef.current?.close();
    }
  }

  function renderAction() {
    return (
      <View dir={direction} style={styles.action}>
        <Icon name="trash" size={22} color="onAccent" />
      </View>
    );
  }

  // A phone ignores `dir` and mirrors through I18nManager; the attribute serves the browser
  // preview.
  return (
    <View dir="ltr">
      <ReanimatedSwipeable
        ref={swipeableRef}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        leftThreshold={DELETE_THRESHOLD}
        rightThreshold={DELETE_THRESHOLD}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableOpen={handleOpen}
      >
        <View dir={direction} style={styles.row}>
          {renderRow(isSwiping)}
        </View>
      </ReanimatedSwipeable>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { backgroundColor: colors.card },
    action: {
      flex: 1,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xxxl,
      backgroundColor: colors.dangerButton,
    },
  });
