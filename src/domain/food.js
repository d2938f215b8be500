import { LABEL_AMOUNT_G } from '../constants/nutrition';
import { roundToTenth } from '../utils/rounding';

export function computePortionProtein({ proteinPer100g }, foodAmountG) {
  return roundToTenth((proteinPer100g * foodAmountG) / LABEL_AMOUNT_G);
}

/** Completes `fields` to a Food. Its `id` stays null until the food is saved. */
export function createFood(fields) {
  const food = {
    id: null,
    barcode: null,
    name: null,
    brand: null,
    proteinPer100g: null,
    kcalPer100g: null,
    servingG: null,
    servingUnit: 'g',
    isPrepared: false,
    source: 'database',
    stapleKey: null,
    lastUsedAt: null,
    ...fields,
  };
  const hasServing = food.servingG !== null && food.proteinPer100g !== null;
  const proteinPerServing = hasServing ? computePortionProtein(food, food.servingG) : null;
  return { ...food, proteinPerServing };
}

/** A product can be logged only once it has a name and a protein value. */
export function isFoodComplete({ name, proteinPer100g }) {
  return name !== null && proteinPer100g !== null;
}

/** Returns a key that a product or staple shares with its saved copy. */
export function getFoodKey({ stapleKey, barcode, id }) {
  return stapleKey ?? barcode ?? id;
}
