import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';
import { formatDate } from '../../../i18n/format';

const SWIPE_SLOP = 16;
const SWIPE_DISTANCE = 48;

/** The month card. Its arrows and a horizontal swipe call `onShift` with 1 or -1. */
export default function MonthPager({ monthStart, hasNext, onShift, children }) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        onShift(Math.sign(direction === 'rtl' ? translationX : -translationX));
      }
    });

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => onShift(-1)}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="heading"
          isCentered
          style={styles.title}
        >
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          disabled={!hasNext}
          onPress={() => onShift(1)}
        />
      </Row>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.page}>
          {children}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  title: { flex: 1 },
  page: { minHeight: 323 },
});
