import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import TabScrollScreen from '../../components/TabScrollScreen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { TREND_RANGE_DAYS, TREND_RANGES } from '../../constants/limits';
import { useIsPremium, useToday } from '../../context/StoreContext';
import { canViewTrendRange, limitTrendRange } from '../../domain/freeTierLimits';
import { useDaySummaries, useStreak } from '../../hooks/useHistory';
import { joinList } from '../../i18n/format';
import { getTrailingPeriod } from '../../utils/dates';
import TrendReport from './components/TrendReport';

/** The range is a route param, so that the Paywall can return to the one that was locked. */
export default function TrendsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const queryOptions = { subscribed: useIsFocused() };
  const selectedRange = limitTrendRange({
    isPremium,
    range: route.params?.range ?? TREND_RANGES[0],
  });
  const days = useDaySummaries(
    getTrailingPeriod(today, TREND_RANGE_DAYS[selectedRange]),
    queryOptions,
  );
  const streak = useStreak(today, queryOptions) ?? 0;

  const options = TREND_RANGES.map((range) => {
    const isLocked = !canViewTrendRange({ isPremium, range });
    return {
      value: range,
      label: t(`trends.ranges.${range}.short`),
      accessibilityLabel: joinList(t(`trends.ranges.${range}.long`), isLocked && t('premium.name')),
      isLocked,
    };
  });

  function handleRangeChange(range) {
    if (canViewTrendRange({ isPremium, range })) {
      navigation.setParams({ range });
    } else {
      const nextRoute = { name: 'Tabs', params: { screen: 'Trends', params: { range } } };
      navigation.navigate('Paywall', { benefit: 'trends', nextRoute });
    }
  }

  return (
    <TabScrollScreen title={t('tabs.trends')}>
      <SegmentedControl
        label={t('trends.range')}
        options={options}
        value={selectedRange}
        onChange={handleRangeChange}
      />
      {days && (
        <TrendReport key={selectedRange} range={selectedRange} days={days} streak={streak} />
      )}
    </TabScrollScreen>
  );
}
