import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';
import Row from './Row';

/**
 * A card that floats over the bottom of its screen, above the keyboard. Its children can scroll.
 */
export default function BottomPanel({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A panel without a close button leaves the screen's own uncovered.
  const top = insets.top + (onClose ? 0 : MIN_TOUCH_SIZE);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={[styles.overlay, { top, bottom: insets.bottom }]}
    >
      <Card style={styles.panel}>
        {title && (
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              variant="filled"
              icon="close"
              color="textSecondary"
              label={t('common.cancel')}
              onPress={onClose}
            />
          </Row>
        )}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Card>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1, margin: SPACING.md, boxShadow: SHADOWS.floating },
  header: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md },
  footer: { marginTop: SPACING.md },
});
