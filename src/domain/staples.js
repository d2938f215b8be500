import STAPLE_FOODS from '../data/stapleFoods.json';
import { createFood } from './food';

/** Returns the staples as unsaved foods. Their names come from the current language. */
export function listStapleFoods() {
  return STAPLE_FOODS.map(({ key, proteinPer100g, kcalPer100g, servingG }) =>
    createFood({ stapleKey: key, proteinPer100g, kcalPer100g, servingG }),
  );
}
