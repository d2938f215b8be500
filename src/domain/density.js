import { VERDICT_THRESHOLDS, VERDICTS } from '../constants/nutrition';
import { KCAL_PER_100G_RANGE, MAX_PLAUSIBLE_DENSITY } from '../constants/ranges';
import { isInRange } from '../utils/range';
import { roundToTenth } from '../utils/rounding';

/** Returns grams of protein per 100 kcal, or null when protein or energy is unknown. */
export function computeDensity({ proteinPer100g = null, kcalPer100g }) {
  if (proteinPer100g === null || !kcalPer100g) {
    return null;
  }
  return roundToTenth((proteinPer100g / kcalPer100g) * 100);
}

export function getVerdict(density) {
  if (density === null) {
    return null;
  }
  return VERDICTS.findLast((verdict) => density >= VERDICT_THRESHOLDS[verdict]);
}

export function isEnergyPlausible({ proteinPer100g, kcalPer100g }) {
  const density = computeDensity({ proteinPer100g, kcalPer100g }) ?? 0;
  return isInRange(kcalPer100g, KCAL_PER_100G_RANGE) && density <= MAX_PLAUSIBLE_DENSITY;
}

/**
 * Returns the denser food and its density as a multiple of the other's, or null when the densities
 * are equal or one is unknown. `ratio` is null when the other food has no protein.
 */
export function compareDensities(firstFood, secondFood) {
  const densities = [firstFood, secondFood].map(computeDensity);
  if (densities.includes(null) || densities[0] === densities[1]) {
    return null;
  }
  const lowerDensity = Math.min(...densities);
  return {
    denserFood: densities[0] > densities[1] ? firstFood : secondFood,
    ratio: lowerDensity === 0 ? null : roundToTenth(Math.max(...densities) / lowerDensity),
  };
}
