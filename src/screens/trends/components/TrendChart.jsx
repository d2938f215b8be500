import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { SCREEN_MARGIN, SPACING } from '../../../constants/layout';
import { ROBOTO_FONTS } from '../../../constants/typography';
import { useTheme } from '../../../context/ThemeContext';
import { formatDate, formatNumber, formatWeekday, isolateText } from '../../../i18n/format';
import { DAYS_PER_WEEK } from '../../../utils/dates';
import TrendBar from './TrendBar';

const HEIGHT = 244;
const AXIS_STEP_G = 50;

/** `onSelect` receives the start date of the tapped bar, or null for a tap outside the bars. */
export default function TrendChart({ bars, interval, selectedDate, label, onSelect }) {
  const { colors, direction } = useTheme();
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + SPACING.xs);
  const largestG = Math.max(...bars.flatMap(({ totalG, goalG }) => [totalG, goalG]));
  const axisMaxG = Math.ceil(largestG / AXIS_STEP_G) * AXIS_STEP_G;
  // Every column is laid out at full height, so that short and empty bars can be tapped too.
  const columns = bars.map((bar) => ({ ...bar, axisMaxG }));

  function formatAxisDate(date) {
    if (interval === 'month') {
      return formatDate(date, 'month');
    }
    return bars.length === DAYS_PER_WEEK
      ? formatWeekday(date)
      : isolateText(formatDate(date, 'monthDay'));
  }

  function renderBar({ bar: column }) {
    const isDimmed = selectedDate !== undefined && selectedDate !== column.raw.startDate;
    return <TrendBar bar={column.raw} column={column} axisMaxG={axisMaxG} isDimmed={isDimmed} />;
  }

  return (
    <View dir="ltr" style={styles.chart}>
      <BarChart
        data={direction === 'rtl' ? columns.reverse() : columns}
        xKey="startDate"
        yKey="axisMaxG"
        width={width}
        height={HEIGHT}
        yDomain={[0, axisMaxG]}
        labelStrategy={bars.length === DAYS_PER_WEEK ? 'show' : 'auto'}
        yTickCount={4}
        barWidthRatio={1}
        accessibilityLabel={label}
        formatXLabel={formatAxisDate}
        formatYLabel={(grams) => formatNumber(grams)}
        renderBar={renderBar}
        tooltip={false}
        selectionAnimation={false}
        interaction={{
          mode: 'tap',
          deselectOnOutsidePress: true,
          onSelect: ({ raw }) => onSelect(raw.startDate),
          onDeselect: () => onSelect(null),
        }}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          grid: colors.border,
          mutedText: colors.textSecondary,
          typography: { fontFamily: ROBOTO_FONTS.regular.fontFamily, axisLabelSize: 12 },
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
});
