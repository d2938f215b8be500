import { t } from 'i18next';
import { validateNumber } from '../../components/fieldValidators';
import {
  FOOD_AMOUNT_RANGE,
  KCAL_PER_100G_RANGE,
  PROTEIN_PER_100G_RANGE,
} from '../../constants/ranges';
import { isEnergyPlausible } from '../../domain/density';
import { createFood } from '../../domain/food';
import { parseName } from '../../domain/name';
import { formatInputNumber } from '../../i18n/format';
import { parseDecimal } from '../../utils/decimal';

export function createFormValues(food) {
  return {
    name: food.name ?? '',
    brand: food.brand ?? '',
    servingUnit: food.servingUnit,
    protein: formatInputNumber(food.proteinPer100g),
    energy: formatInputNumber(food.kcalPer100g),
    serving: formatInputNumber(food.servingG),
  };
}

/** The result keeps the id and barcode of `food`, so it replaces the original on later scans. */
export function applyFormValues(food, values) {
  const name = parseName(values.name);
  return createFood({
    ...food,
    name,
    brand: parseName(values.brand),
    servingUnit: values.servingUnit,
    proteinPer100g: parseDecimal(values.protein),
    kcalPer100g: parseDecimal(values.energy),
    servingG: parseDecimal(values.serving),
    source: 'manual',
    // A staple's name comes from its key, so a renamed staple becomes a food of its own.
    stapleKey: name === food.name ? food.stapleKey : null,
  });
}

export function validateProteinPer100g(text) {
  return validateNumber(text, PROTEIN_PER_100G_RANGE, 'g');
}

export function validateServing(text, { servingUnit }) {
  return validateNumber(text, FOOD_AMOUNT_RANGE, servingUnit);
}

export function validateEnergy(text, { protein }) {
  const rangeResult = validateNumber(text, KCAL_PER_100G_RANGE, 'kcal');
  if (rangeResult !== true) {
    return rangeResult;
  }
  const nutrients = { proteinPer100g: parseDecimal(protein), kcalPer100g: parseDecimal(text) };
  return isEnergyPlausible(nutrients) || t('validation.energyTooLow');
}
