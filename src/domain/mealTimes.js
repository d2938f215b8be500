import { MEALS } from '../constants/nutrition';

const START_TIMES = { breakfast: '04:00', lunch: '11:00', snack: '15:00', dinner: '18:00' };
const START_TIMES_WITHOUT_SNACK = { breakfast: '04:00', lunch: '11:00', dinner: '17:00' };

export function isBeforeBreakfast(time) {
  return time < START_TIMES.breakfast;
}

export function getDefaultMeal(time, mealSplit) {
  if (isBeforeBreakfast(time)) {
    return 'dinner';
  }
  const startTimes = mealSplit.snack > 0 ? START_TIMES : START_TIMES_WITHOUT_SNACK;
  return Object.keys(startTimes).findLast((meal) => time >= startTimes[meal]);
}

/** Returns the meals of `date` whose time is over at `time` on `today`. */
export function listElapsedMeals(date, { today, time, mealSplit }) {
  if (date < today) {
    return MEALS;
  }
  if (date > today || isBeforeBreakfast(time)) {
    return [];
  }
  return MEALS.slice(0, MEALS.indexOf(getDefaultMeal(time, mealSplit)));
}
