import { createFood, getFoodKey, isFoodComplete } from './food';

test.each([
  [10, 150, 15],
  [12.5, 50, 6.3],
  [0, 150, 0],
  [10, null, null],
  [null, 150, null],
])('%p g per 100 g in a serving of %p g is %p g', (proteinPer100g, servingG, expected) => {
  expect(createFood({ proteinPer100g, servingG }).proteinPerServing).toBe(expected);
});

test.each([
  [{ name: 'Oil', proteinPer100g: 0 }, true],
  [{ name: 'Skyr' }, false],
  [{ proteinPer100g: 10 }, false],
])('isFoodComplete of %j is %p', (fields, expected) => {
  expect(isFoodComplete(createFood(fields))).toBe(expected);
});

test.each([
  [{ id: 'saved', stapleKey: 'egg' }, 'egg'],
  [{ id: 'saved', barcode: '3017620422003' }, '3017620422003'],
  [{ id: 'saved' }, 'saved'],
])('the key of %j is %s', (fields, expected) => {
  expect(getFoodKey(createFood(fields))).toBe(expected);
});
