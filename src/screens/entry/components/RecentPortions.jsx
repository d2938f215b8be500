import { useDeferredValue } from 'react';
import { useIsPremium, useToday } from '../../../context/StoreContext';
import { canViewMeals } from '../../../domain/freeTierLimits';
import { useDay } from '../../../hooks/useHistory';
import { useRecentPortions } from '../../../hooks/useRecentPortions';
import { shiftDays } from '../../../utils/dates';
import { useDestination } from '../useDestination';
import RecentList from './RecentList';

/** `onSelect` receives the portions to log. */
export default function RecentPortions({ onSelect }) {
  const today = useToday();
  const { date: entryDate, meal } = useDestination();
  const date = shiftDays(entryDate, -1);
  const isVisible = canViewMeals({ isPremium: useIsPremium(), date, today });
  // Deferred, so that rendering the rows never delays the first keystroke.
  const previousDay = useDeferredValue(useDay(date));
  const portions = useDeferredValue(useRecentPortions());

  return (
    <RecentList
      portions={portions}
      previousDay={isVisible ? previousDay : undefined}
      meal={meal}
      isToday={entryDate === today}
      onSelect={onSelect}
    />
  );
}
