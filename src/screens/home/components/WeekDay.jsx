import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Icon from '../../../components/ui/Icon';
import PressableScale from '../../../components/ui/PressableScale';
import ProgressRing from '../../../components/ui/ProgressRing';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useThemedStyles } from '../../../context/ThemeContext';
import { computeDayProgress } from '../../../domain/dayProgress';
import { formatWeekday } from '../../../i18n/format';
import { describeCalendarDay } from '../../../i18n/progress';

const MARK_SIZE = 26;

function WeekDay({ day, isToday }) {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const progress = computeDayProgress(day);

  return (
    <PressableScale
      aria-label={describeCalendarDay(day.date, progress)}
      onPress={() => navigation.navigate('DayDetail', { date: day.date })}
      style={styles.day}
    >
      {progress.state === 'reached' ? (
        <View style={styles.reachedMark}>
          <Icon name="checkmark" size={16} color="primaryButton" />
        </View>
      ) : (
        <ProgressRing
          percent={progress.percent}
          size={MARK_SIZE}
          thickness={3}
          color="onAccent"
          trackColor="accentTrack"
        />
      )}
      <AppText
        variant="tiny"
        weight={isToday ? 'bold' : 'regular'}
        color="onAccent"
        numberOfLines={1}
      >
        {formatWeekday(day.date)}
      </AppText>
    </PressableScale>
  );
}

export default memo(WeekDay);

const createStyles = (colors) =>
  StyleSheet.create({
    day: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
    reachedMark: {
      width: MARK_SIZE,
      height: MARK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onAccent,
    },
  });
