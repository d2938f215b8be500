import { KG_PER_LB } from '../constants/nutrition';
import { WEIGHT_KG_RANGE } from '../constants/ranges';
import { parseDecimal } from '../utils/decimal';
import { isInRange } from '../utils/range';
import { ceilToTenth, floorToTenth, roundToHundredth, roundToTenth } from '../utils/rounding';

const KG_PER_UNIT = { kg: 1, lb: KG_PER_LB };
const POUND_REGION_CODES = ['US', 'LR', 'MM'];

export function getDefaultUnit(regionCode) {
  return POUND_REGION_CODES.includes(regionCode) ? 'lb' : 'kg';
}

/** Returns the accepted weights in `unit`, with both bounds rounded inwards. */
export function getWeightRange(unit) {
  return {
    min: ceilToTenth(WEIGHT_KG_RANGE.min / KG_PER_UNIT[unit]),
    max: floorToTenth(WEIGHT_KG_RANGE.max / KG_PER_UNIT[unit]),
  };
}

/** Returns unrounded kilograms, so that pounds convert back as typed, or null when invalid. */
export function parseWeight(text, unit) {
  const weight = parseDecimal(text);
  return isInRange(weight, getWeightRange(unit)) ? weight * KG_PER_UNIT[unit] : null;
}

export function convertWeight(weightKg, unit) {
  return roundToTenth(weightKg / KG_PER_UNIT[unit]);
}

/** Converts grams per kilogram to grams per `unit`. */
export function convertFactor(gramsPerKg, unit) {
  return roundToHundredth(gramsPerKg * KG_PER_UNIT[unit]);
}
