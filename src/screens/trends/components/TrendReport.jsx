import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Columns from '../../../components/ui/Columns';
import EmptyState from '../../../components/ui/EmptyState';
import InfoCard from '../../../components/ui/InfoCard';
import StatCard from '../../../components/ui/StatCard';
import { MEAL_ICONS } from '../../../constants/appearance';
import { useLocale, useToday } from '../../../context/StoreContext';
import {
  BAR_INTERVALS,
  computeBars,
  computeStatistics,
  findLargestMealShortfall,
} from '../../../domain/trends';
import { formatDate, formatGrams, formatNumber } from '../../../i18n/format';
import ChartCard from './ChartCard';

function TrendReport({ range, days, streak }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { firstWeekday } = useLocale();
  const { averageG, bestDay, reachedDayCount } = computeStatistics(days);

  if (!bestDay) {
    return (
      <Card>
        <EmptyState
          icon="stats-chart"
          title={t('trends.emptyTitle')}
          message={t('trends.emptyMessage')}
        >
          <Button label={t('trends.emptyAction')} onPress={() => navigation.navigate('AddEntry')} />
        </EmptyState>
      </Card>
    );
  }
  const interval = BAR_INTERVALS[range];
  const mealShortfall = findLargestMealShortfall(days, today);

  return (
    <>
      <ChartCard
        bars={computeBars(days, { interval, firstWeekday })}
        interval={interval}
        averageG={averageG}
      />
      <Columns stacksWhenNarrow>
        <StatCard
          icon="flame"
          tone="warning"
          label={t('statistics.streak')}
          value={t('progress.days', { count: streak })}
        />
        <StatCard
          icon="trophy"
          label={t('statistics.bestDay')}
          value={formatGrams(bestDay.totalG)}
          detail={formatDate(bestDay.date, 'monthDay')}
        />
        <StatCard
          icon="checkmark-circle"
          tone="success"
          label={t('statistics.daysReached')}
          value={formatNumber(reachedDayCount)}
          suffix={t('quantity.per', { amount: days.length })}
          spokenValue={t('common.partOfTotal', { part: reachedDayCount, total: days.length })}
        />
      </Columns>
      {mealShortfall && (
        <InfoCard
          icon={MEAL_ICONS[mealShortfall.meal]}
          tone="warning"
          title={t(`trends.mealShortfall.${mealShortfall.meal}`)}
          message={t('trends.mealShortfallDetail', {
            average: mealShortfall.averageG,
            target: mealShortfall.targetG,
          })}
        />
      )}
    </>
  );
}

export default memo(TrendReport);
