import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import Screen from './Screen';

// Room under a focused field for its error message.
const FIELD_CLEARANCE = 56;

/**
 * A screen with a fixed `header`, scrolling children, and a `footer` that stays above the keyboard.
 */
export default function ScrollScreen({ header, footer, backdrop, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen backdrop={backdrop}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      gap: CARD_GAP,
      paddingTop: SPACING.xs,
      paddingHorizontal: SCREEN_MARGIN,
    },
    footer: {
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.md,
      paddingHorizontal: SCREEN_MARGIN,
      backgroundColor: colors.background,
    },
  });
