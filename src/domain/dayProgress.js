import { MEALS } from '../constants/nutrition';
import { floorPercent, sumGrams } from '../utils/rounding';
import { computeMealTargets } from './mealSplit';

export function sumProtein(items) {
  return sumGrams(items.map((item) => item.proteinG));
}

/** Returns the grams by which `totalG` is below `targetG`, or 0. */
export function computeShortfall(totalG, targetG) {
  return Math.max(0, sumGrams([targetG, -totalG]));
}

export function getDayState({ totalG, goalG }) {
  if (totalG === 0) {
    return 'none';
  }
  return totalG >= goalG ? 'reached' : 'partial';
}

export function computeDayProgress({ totalG, goalG }) {
  return {
    totalG,
    goalG,
    state: getDayState({ totalG, goalG }),
    percent: floorPercent(totalG, goalG),
    remainingG: computeShortfall(totalG, goalG),
    surplusG: computeShortfall(goalG, totalG),
  };
}

/** Returns one row per meal. A row's `state` is a day state or `underGuide`. */
export function computeMealProgress({ entries, goal, elapsedMeals }) {
  const targets = computeMealTargets(goal.goalG, goal.mealSplit);

  return MEALS.map((meal) => {
    const totalG = sumProtein(entries.filter((entry) => entry.meal === meal));
    const targetG = targets[meal];
    const guideG = meal === 'snack' ? null : goal.mealGuideG;
    const isSkipped = targetG > 0 && entries.length > 0 && elapsedMeals.includes(meal);
    const isDue = totalG > 0 || isSkipped;
    const underGuideG = isDue && guideG !== null ? computeShortfall(totalG, guideG) : 0;
    const state = underGuideG > 0 ? 'underGuide' : getDayState({ totalG, goalG: targetG });
    return { meal, totalG, targetG, guideG, underGuideG, state };
  });
}
