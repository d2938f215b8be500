import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import { SPACING } from '../../../constants/layout';
import { useLocale, useToday } from '../../../context/StoreContext';
import { buildMonthGrid } from '../../../domain/calendar';
import { formatDate } from '../../../i18n/format';
import DayCell from './DayCell';

/** `days` holds a summary for each day of one month. */
function MonthGrid({ days, onSelectDate }) {
  const { firstWeekday } = useLocale();
  const today = useToday();
  const weeks = buildMonthGrid(days, firstWeekday);

  return (
    <>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {/* The second week of a month is always complete. */}
        {weeks[1].map(({ date }, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="tiny"
            color="textSecondary"
            isCentered
            style={styles.cell}
          >
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {day && <DayCell day={day} today={today} onSelectDate={onSelectDate} />}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

export default memo(MonthGrid);

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { marginVertical: SPACING.xs },
  cell: { flex: 1 },
});
