import { useAppStore, useProfile } from '../context/StoreContext';
import { getDefaultMeal } from '../domain/mealTimes';

/** Returns the meal that `time` belongs to. `time` defaults to now. */
export function useDefaultMeal(time) {
  const { mealSplit } = useProfile();
  return useAppStore((state) => getDefaultMeal(time ?? state.time, mealSplit));
}
