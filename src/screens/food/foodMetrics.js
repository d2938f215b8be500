import { t } from 'i18next';
import { LABEL_AMOUNT_G } from '../../constants/nutrition';
import { formatGrams, formatNumber, formatQuantity, MISSING_VALUE } from '../../i18n/format';
import { roundHalfUp } from '../../utils/rounding';

/** The density at the end of the scale and of a full bar, in grams per 100 kcal. */
export const DENSITY_SCALE_MAX = 20;

/** Returns `{ label, value }` for each figure that accompanies the density. */
export function listFoodMetrics({ proteinPer100g, proteinPerServing, kcalPer100g, servingUnit }) {
  const amount = formatQuantity(LABEL_AMOUNT_G, servingUnit);
  return [
    { label: t('food.proteinPerAmount', { amount }), value: formatGrams(proteinPer100g) },
    {
      label: t('food.proteinPerServing'),
      value: proteinPerServing === null ? MISSING_VALUE : formatGrams(proteinPerServing),
    },
    {
      label: t('food.kcalPerAmount', { amount }),
      value: kcalPer100g === null ? MISSING_VALUE : formatNumber(roundHalfUp(kcalPer100g)),
    },
  ];
}
