import { MEALS } from '../constants/nutrition';
import { roundHalfUp } from '../utils/rounding';

const BASE_SPLITS = {
  threeMeals: { breakfast: 30, lunch: 35, snack: 0, dinner: 35 },
  threePlusSnack: { breakfast: 25, lunch: 30, snack: 15, dinner: 30 },
};
const MEAL_AFTER_TRAINING = {
  threeMeals: { morning: 'breakfast', afternoon: 'dinner', evening: 'dinner' },
  threePlusSnack: { morning: 'breakfast', afternoon: 'snack', evening: 'dinner' },
};
const TRAINING_SHIFT_POINTS = 5;

export function computeDefaultSplit({ dayPattern, trainingTime }) {
  const split = { ...BASE_SPLITS[dayPattern] };
  const gainingMeal = MEAL_AFTER_TRAINING[dayPattern][trainingTime];
  if (gainingMeal) {
    const otherMeals = MEALS.filter((meal) => meal !== gainingMeal);
    const [largestMeal] = sortMealsDescending(otherMeals, (meal) => split[meal]);
    split[gainingMeal] += TRAINING_SHIFT_POINTS;
    split[largestMeal] -= TRAINING_SHIFT_POINTS;
  }
  return split;
}

/** Returns whole grams per meal that sum to `goalG`, by the largest remainder method. */
export function computeMealTargets(goalG, mealSplit) {
  const targets = mapMeals((meal) => Math.floor((goalG * mealSplit[meal]) / 100));
  const mealsByRemainder = sortMealsDescending(MEALS, (meal) => (goalG * mealSplit[meal]) % 100);
  for (const meal of mealsByRemainder.slice(0, goalG - sumMealValues(targets))) {
    targets[meal] += 1;
  }
  return targets;
}

/** Like `computeMealTargets`, but also for a split that is being edited and does not sum to 100. */
export function previewMealTargets(goalG, mealSplit) {
  if (computeSplitExcess(mealSplit) === 0) {
    return computeMealTargets(goalG, mealSplit);
  }
  return mapMeals((meal) => roundHalfUp((goalG * mealSplit[meal]) / 100));
}

/** Returns the percentage points by which `mealSplit` exceeds 100; negative when it is short. */
export function computeSplitExcess(mealSplit) {
  return sumMealValues(mealSplit) - 100;
}

/** Returns `{ breakfast, lunch, snack, dinner }` with the values of `getValue(meal)`. */
export function mapMeals(getValue) {
  return Object.fromEntries(MEALS.map((meal) => [meal, getValue(meal)]));
}

function sumMealValues(valuesByMeal) {
  return MEALS.reduce((sum, meal) => sum + valuesByMeal[meal], 0);
}

/** The sort is stable, so ties go to the earlier meal. */
function sortMealsDescending(meals, getValue) {
  return [...meals].sort((first, second) => getValue(second) - getValue(first));
}
