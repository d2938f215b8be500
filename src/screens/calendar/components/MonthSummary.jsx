import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Columns from '../../../components/ui/Columns';
import Legend from '../../../components/ui/Legend';
import ProgressRing from '../../../components/ui/ProgressRing';
import StatCard from '../../../components/ui/StatCard';
import { useToday } from '../../../context/StoreContext';
import { computeStatistics } from '../../../domain/trends';
import { formatGrams, formatNumber, MISSING_VALUE } from '../../../i18n/format';

function MonthSummary({ days }) {
  const { t } = useTranslation();
  const today = useToday();
  const { reachedDayCount, loggedDayCount, averageG } = computeStatistics(
    days.filter(({ date }) => date <= today),
  );

  return (
    <>
      <Legend
        items={[
          { label: t('progress.reached'), color: 'successSolid' },
          {
            label: t('progress.partial'),
            symbol: <ProgressRing percent={70} size={12} thickness={2} />,
          },
        ]}
      />
      <Columns stacksWhenNarrow>
        <StatCard
          icon="checkmark-circle"
          tone="success"
          label={t('statistics.daysReached')}
          value={formatNumber(reachedDayCount)}
        />
        <StatCard
          icon="create"
          label={t('statistics.daysLogged')}
          value={formatNumber(loggedDayCount)}
        />
        <StatCard
          icon="analytics"
          label={t('statistics.dailyAverage')}
          value={averageG === null ? MISSING_VALUE : formatGrams(averageG)}
        />
      </Columns>
    </>
  );
}

export default memo(MonthSummary);
