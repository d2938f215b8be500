import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../context/StoreContext';
import { useDaySummaries } from '../../../hooks/useHistory';
import { DAYS_PER_WEEK, getTrailingPeriod } from '../../../utils/dates';
import WeekDay from './WeekDay';

function WeekStrip() {
  const today = useToday();
  const days = useDaySummaries(getTrailingPeriod(today, DAYS_PER_WEEK));

  return (
    <View style={styles.strip}>
      {days?.map((day) => (
        <WeekDay key={day.date} day={day} isToday={day.date === today} />
      ))}
    </View>
  );
}

export default memo(WeekStrip);

const styles = StyleSheet.create({
  strip: { minHeight: 49, flexDirection: 'row' },
});
