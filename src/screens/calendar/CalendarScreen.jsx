import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import TabScrollScreen from '../../components/TabScrollScreen';
import { useIsPremium, useToday } from '../../context/StoreContext';
import { getMonthPeriod } from '../../domain/calendar';
import { canViewMonth } from '../../domain/freeTierLimits';
import { useDaySummaries, useLatestEntryDate } from '../../hooks/useHistory';
import { formatDate } from '../../i18n/format';
import { getMonthEnd, getMonthStart, shiftMonths } from '../../utils/dates';
import LockedHistory from './components/LockedHistory';
import MonthGrid from './components/MonthGrid';
import MonthPager from './components/MonthPager';
import MonthSummary from './components/MonthSummary';
import { useMonthSwipe } from './useMonthSwipe';

export default function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = shiftMonths(getMonthStart(today), monthOffset);
  const isVisible = canViewMonth({ isPremium, monthStart, today });
  const subscribed = useIsFocused();
  // After travel across time zones, the latest entry can lie in next month.
  const latestEntryDate = useLatestEntryDate({ subscribed });
  const hasNext = monthOffset < 0 || latestEntryDate > getMonthEnd(monthStart);
  const loadedDays = useDaySummaries(getMonthPeriod(monthStart), {
    enabled: isVisible,
    subscribed,
    placeholderData: keepPreviousData,
  });
  // Deferred, so that rendering the grid is split across frames.
  const days = useDeferredValue(loadedDays);

  function handleShift(monthCount) {
    if (monthCount < 0 || hasNext) {
      setMonthOffset(monthOffset + monthCount);
      AccessibilityInfo.announceForAccessibility(
        formatDate(shiftMonths(monthStart, monthCount), 'monthYear'),
      );
    }
  }

  const { isSwiping, ...swipe } = useMonthSwipe(handleShift);
  const handleSelectDate = useCallback(
    (date) => !isSwiping() && navigation.navigate('DayDetail', { date }),
    [isSwiping, navigation],
  );

  return (
    <TabScrollScreen title={t('tabs.calendar')}>
      <MonthPager monthStart={monthStart} hasNext={hasNext} swipe={swipe} onShift={handleShift}>
        {isVisible ? (
          days && <MonthGrid days={days} onSelectDate={handleSelectDate} />
        ) : (
          <LockedHistory title={t('calendar.lockedMonthTitle')} />
        )}
      </MonthPager>
      {isVisible && days && <MonthSummary days={days} />}
    </TabScrollScreen>
  );
}
