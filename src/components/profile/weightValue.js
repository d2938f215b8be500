import { convertWeight } from '../../domain/weight';
import { formatInputNumber } from '../../i18n/format';

/**
 * Returns the form value of WeightField. `text` is rounded for display, so `weightKg` is kept
 * beside it and changes only when the user types.
 */
export function createWeightValue(weightKg, unit) {
  return { weightKg, unit, text: formatInputNumber(weightKg && convertWeight(weightKg, unit)) };
}
