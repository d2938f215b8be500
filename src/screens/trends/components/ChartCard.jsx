import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Legend from '../../../components/ui/Legend';
import Quantity from '../../../components/ui/Quantity';
import Row from '../../../components/ui/Row';
import { SPACING } from '../../../constants/layout';
import { formatDate, formatNumber, formatPeriod } from '../../../i18n/format';
import GoalLine from './GoalLine';
import TrendChart from './TrendChart';

/** The headline shows the range's average, or the figure of the bar that the user tapped. */
export default function ChartCard({ bars, interval, averageG }) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedBar = bars.find((bar) => bar.startDate === selectedDate);
  const period = formatPeriod({ startDate: bars[0].startDate, endDate: bars.at(-1).endDate });
  const { goalG } = selectedBar ?? bars.at(-1);

  function describeSelection() {
    return interval === 'day'
      ? formatDate(selectedBar.startDate, 'full')
      : formatPeriod(selectedBar);
  }

  return (
    <Card>
      <Row isSpread>
        <AppText variant="secondary" weight="medium" color="textSecondary">
          {selectedBar && interval === 'day' ? t('entry.proteinLabel') : t('trends.average')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {selectedBar ? describeSelection() : period}
        </AppText>
      </Row>
      <Quantity value={formatNumber(selectedBar?.totalG ?? averageG)} unit={t('units.g')} />
      <TrendChart
        bars={bars}
        interval={interval}
        selectedDate={selectedBar?.startDate}
        label={t('trends.chartSpoken', { period, average: averageG, goal: goalG })}
        onSelect={(date) => setSelectedDate(date === selectedDate ? null : date)}
      />
      <Legend
        items={[
          {
            label: t('progress.goal', { grams: goalG }),
            symbol: (
              <Svg width={18} height={2}>
                <GoalLine x={0} y={1} width={18} />
              </Svg>
            ),
          },
          { label: t('trends.reached'), color: 'successBar' },
          { label: t('progress.partial'), color: 'primaryBar' },
        ]}
      />
      {interval !== 'day' && (
        <AppText variant="caption" color="textSecondary" isCentered style={styles.note}>
          {t(`trends.barNote.${interval}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.sm },
});
