import { FOOD_AMOUNT_RANGE, PROTEIN_PER_100G_RANGE } from '../constants/ranges';
import { isEnergyPlausible } from '../domain/density';
import { isInRange } from '../utils/range';
import stapleFoods from './stapleFoods.json';

test.each(['key', 'ndbNumber'])('no two staples have the same %s', (field) => {
  const values = stapleFoods.map((staple) => staple[field]);

  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test.each([
  ['a five-digit NDB number', ({ ndbNumber }) => /^\d{5}$/.test(ndbNumber)],
  ['protein in range', ({ proteinPer100g }) => isInRange(proteinPer100g, PROTEIN_PER_100G_RANGE)],
  ['a serving in range', ({ servingG }) => isInRange(servingG, FOOD_AMOUNT_RANGE)],
  ['plausible energy', isEnergyPlausible],
])('every staple has %s', (_, isValid) => {
  expect(stapleFoods.filter((staple) => !isValid(staple))).toEqual([]);
});
