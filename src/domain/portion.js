/**
 * A portion is something that can be logged in one tap: `{ id, name, proteinG, lastUsedAt }`,
 * plus the preset or the food amount that it comes from.
 */
import { LABEL_AMOUNT_G } from '../constants/nutrition';
import { FOOD_AMOUNT_RANGE } from '../constants/ranges';
import { parseDecimal } from '../utils/decimal';
import { isInRange } from '../utils/range';
import { roundToHundredth } from '../utils/rounding';
import { isLoggable } from './entry';
import { computePortionProtein } from './food';

export function createPresetPortion({ id, name, proteinG, lastUsedAt = null }) {
  return { id, name, proteinG, lastUsedAt, presetId: id };
}

/** Returns one serving, or 100 g of a food that has no serving. */
export function getDefaultAmount({ servingG }) {
  return roundToHundredth(servingG ?? LABEL_AMOUNT_G);
}

/** A null `amountG` means the default amount. */
export function createFoodPortion(food, amountG) {
  const { id, name, stapleKey, servingUnit, lastUsedAt } = food;
  const foodAmountG = amountG ?? getDefaultAmount(food);
  const proteinG = computePortionProtein(food, foodAmountG);
  return { id, name, proteinG, lastUsedAt, foodId: id, foodAmountG, servingUnit, stapleKey };
}

/** Returns `'amount'` or `'protein'`, whichever is out of range for `amountG`, or null. */
export function findPortionError(food, amountG) {
  if (!isInRange(amountG, FOOD_AMOUNT_RANGE)) {
    return 'amount';
  }
  return isLoggable(createFoodPortion(food, amountG)) ? null : 'protein';
}

/** Returns typed `text` in grams of food, or null. `mode` is `servings` or `grams`. */
export function parseFoodAmount(food, text, mode) {
  const value = parseDecimal(text);
  return value !== null && mode === 'servings' ? roundToHundredth(value * food.servingG) : value;
}

/** Returns the number that stands for `amountG` in `mode`. */
export function convertFoodAmount(food, amountG, mode) {
  return mode === 'servings' ? roundToHundredth(amountG / food.servingG) : amountG;
}

/** Returns `{ mode, value }`: in servings when the amount is a whole number of quarter servings. */
export function getInitialAmount(food, lastAmountG) {
  const amountG = lastAmountG ?? getDefaultAmount(food);
  const servingCount = food.servingG && convertFoodAmount(food, amountG, 'servings');
  const isInServings =
    servingCount > 0 &&
    Number.isInteger(servingCount * 4) &&
    roundToHundredth(servingCount * food.servingG) === amountG;
  return isInServings
    ? { mode: 'servings', value: servingCount }
    : { mode: 'grams', value: amountG };
}

/** Returns the loggable portions, most recently used first and unused ones last. */
export function rankPortions(portions) {
  const getSortKey = (portion) => portion.lastUsedAt ?? '';
  return portions
    .filter(isLoggable)
    .sort((first, second) => compareStrings(getSortKey(second), getSortKey(first)));
}

// `localeCompare` is a native call on Hermes, and timestamps need no collation.
function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}
