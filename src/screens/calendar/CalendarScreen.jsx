import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TabScrollScreen from '../../components/TabScrollScreen';
import { useIsPremium, useToday } from '../../context/StoreContext';
import { getMonthPeriod } from '../../domain/calendar';
import { canViewMonth } from '../../domain/freeTierLimits';
import { useDaySummaries } from '../../hooks/useHistory';
import { getMonthStart, shiftMonths } from '../../utils/dates';
import LockedHistory from './components/LockedHistory';
import MonthGrid from './components/MonthGrid';
import MonthPager from './components/MonthPager';
import MonthSummary from './components/MonthSummary';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = shiftMonths(getMonthStart(today), monthOffset);
  const isVisible = canViewMonth({ isPremium, monthStart, today });
  const days = useDaySummaries(getMonthPeriod(monthStart), {
    enabled: isVisible,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  return (
    <TabScrollScreen title={t('tabs.calendar')}>
      <MonthPager
        monthStart={monthStart}
        hasNext={monthOffset < 0}
        onShift={(monthCount) => setMonthOffset(Math.min(0, monthOffset + monthCount))}
      >
        {isVisible ? (
          days && <MonthGrid days={days} />
        ) : (
          <LockedHistory title={t('calendar.lockedMonthTitle')} />
        )}
      </MonthPager>
      {isVisible && days && <MonthSummary days={days.filter(({ date }) => date <= today)} />}
    </TabScrollScreen>
  );
}
