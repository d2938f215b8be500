import { t } from 'i18next';
import { GOAL_G_PER_KG } from '../constants/nutrition';
import { convertFactor, convertWeight } from '../domain/weight';
import { formatNumber, formatQuantity, joinDetails } from './format';

export function formatWeight({ weightKg, unit }) {
  return formatQuantity(convertWeight(weightKg, unit), unit);
}

/** Returns the number of grams per `unit` of body weight. */
export function formatFactor(gramsPerKg, unit) {
  return formatNumber(convertFactor(gramsPerKg, unit), 'factor');
}

/** Returns "Build muscle · 80 kg × 1.8 g per kg". */
export function describeGoalFormula({ goalType, weightKg, unit }) {
  const formula = t(`profile.formula.${unit}`, {
    weight: formatWeight({ weightKg, unit }),
    factor: formatFactor(GOAL_G_PER_KG[goalType], unit),
  });
  return joinDetails(t(`goalTypes.${goalType}`), formula);
}
