import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';
import { formatDate } from '../../../i18n/format';

/** The month card. Its arrows call `onShift` with 1 or -1; `swipe` is from useMonthSwipe. */
export default function MonthPager({ monthStart, hasNext, swipe, onShift, children }) {
  const { t } = useTranslation();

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
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={[styles.page, swipe.dragStyle]}>{children}</Animated.View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: SPACING.sm },
  title: { flex: 1 },
  page: { minHeight: 323 },
});
