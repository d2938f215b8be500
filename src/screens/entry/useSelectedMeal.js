import { useWatch } from 'react-hook-form';
import { useDefaultMeal } from '../../hooks/useDefaultMeal';

/** Returns the meal chosen in the entry form, or else the meal of the form's time. */
export function useSelectedMeal() {
  const [meal, time] = useWatch({ name: ['meal', 'time'] });
  const defaultMeal = useDefaultMeal(time);
  return meal ?? defaultMeal;
}
