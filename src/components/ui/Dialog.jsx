import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SHADOWS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import EmptyState from './EmptyState';
import ModalLayer from './ModalLayer';

/** An icon-topped modal dialog, shown while mounted. Android's Back button calls `onClose`. */
export default function Dialog({ onClose, ...contentProps }) {
  const { direction } = useTheme();
  const styles = useThemedStyles(createStyles);

  // On a small phone, an open keyboard would cover the dialog's buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ModalLayer label={contentProps.title} onClose={onClose}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View dir={direction} style={styles.dialog}>
          <EmptyState {...contentProps} />
        </View>
      </ScrollView>
    </ModalLayer>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xxl,
      paddingVertical: SPACING.xxxl * 2,
    },
    dialog: {
      width: '100%',
      maxWidth: 380,
      paddingTop: SPACING.xs,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: SHADOWS.floating,
    },
  });
