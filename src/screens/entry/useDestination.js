import { useWatch } from 'react-hook-form';
import { useAppStore } from '../../context/StoreContext';
import { useDefaultMeal } from '../../hooks/useDefaultMeal';

/** Returns the entry form's `date`, `time` and `meal`, with defaults for those that are null. */
export function useDestination() {
  const [chosenDate, chosenTime, chosenMeal] = useWatch({ name: ['date', 'time', 'meal'] });
  const date = useAppStore((state) => chosenDate ?? state.today);
  const time = useAppStore((state) => chosenTime ?? state.time);
  const defaultMeal = useDefaultMeal(time);
  return { date, time, meal: chosenMeal ?? defaultMeal };
}
