import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import PressableScale from '../../../components/ui/PressableScale';
import ProgressRing from '../../../components/ui/ProgressRing';
import { RADIUS } from '../../../constants/layout';
import { useThemedStyles } from '../../../context/ThemeContext';
import { computeDayProgress } from '../../../domain/dayProgress';
import { formatNumber, formatPercent } from '../../../i18n/format';
import { describeCalendarDay } from '../../../i18n/progress';
import { toLocalDate } from '../../../utils/dates';

const MARK_SIZE = 36;

function DayCell({ day, today, onSelectDate }) {
  const styles = useThemedStyles(createStyles);
  const progress = computeDayProgress(day);
  const dayOfMonth = formatNumber(toLocalDate(day.date).getDate());

  // A future day has entries only after travel across time zones, and then stays reachable.
  if (day.date > today && progress.state === 'none') {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={styles.mark}>
          <AppText variant="marker" weight="regular" color="textSecondary">
            {dayOfMonth}
          </AppText>
        </View>
      </View>
    );
  }

  const number = (
    <AppText variant="marker" color={progress.state === 'reached' ? 'onAccent' : 'text'}>
      {dayOfMonth}
    </AppText>
  );

  return (
    <PressableScale
      aria-label={describeCalendarDay(day.date, progress)}
      onPress={() => onSelectDate(day.date)}
      style={[styles.cell, day.date === today && styles.today]}
    >
      {progress.state === 'partial' ? (
        <>
          <ProgressRing percent={progress.percent} size={MARK_SIZE} thickness={3}>
            {number}
          </ProgressRing>
          <AppText variant="tiny" color="textSecondary">
            {formatPercent(progress.percent)}
          </AppText>
        </>
      ) : (
        <View style={[styles.mark, progress.state === 'reached' && styles.reachedMark]}>
          {number}
        </View>
      )}
    </PressableScale>
  );
}

export default memo(DayCell);

const createStyles = (colors) =>
  StyleSheet.create({
    cell: { minHeight: 60, alignItems: 'center', gap: 1, paddingTop: 4, borderRadius: RADIUS.tile },
    today: { backgroundColor: colors.primaryTint },
    mark: { width: MARK_SIZE, height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
    reachedMark: { borderRadius: RADIUS.pill, backgroundColor: colors.successSolid },
  });
