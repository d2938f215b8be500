import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import ProgressRing from '../../../components/ui/ProgressRing';
import Quantity from '../../../components/ui/Quantity';
import { SPACING } from '../../../constants/layout';
import { formatNumber, formatPercent, joinDetails } from '../../../i18n/format';
import { describeDayProgress } from '../../../i18n/progress';

export default function DayTotalCard({ progress, isPastDay }) {
  const { t } = useTranslation();
  const { totalG, goalG, percent, remainingG, surplusG } = progress;
  const isReached = progress.state === 'reached';

  function describeBalance() {
    if (isReached) {
      return joinDetails(
        t('progress.reached'),
        surplusG > 0 && t('progress.over', { grams: surplusG }),
      );
    }
    return isPastDay
      ? t('progress.short', { grams: remainingG })
      : t('progress.left', { grams: remainingG });
  }

  return (
    <Card accessible role="img" aria-label={describeDayProgress(progress)} style={styles.card}>
      <ProgressRing
        isAnimated
        percent={percent}
        size={84}
        thickness={9}
        color={isReached ? 'successBar' : 'primaryBar'}
      >
        <AppText variant="marker" weight="bold">
          {formatPercent(percent)}
        </AppText>
      </ProgressRing>
      <View style={styles.text}>
        <Quantity value={formatNumber(totalG)} unit={t('progress.ofGoal', { goal: goalG })} />
        <AppText color={isReached ? 'success' : 'textSecondary'}>{describeBalance()}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});
