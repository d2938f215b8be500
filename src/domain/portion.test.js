import { buildFood } from '../../tests/support/builders';
import {
  createFoodPortion,
  findPortionError,
  getInitialAmount,
  parseFoodAmount,
  rankPortions,
} from './portion';

test.each([
  ['the given amount', 150, 175, { foodAmountG: 175, proteinG: 17.5 }],
  ['one serving by default', 150, null, { foodAmountG: 150, proteinG: 15 }],
  ['100 g by default when there is no serving', null, null, { foodAmountG: 100, proteinG: 10 }],
])('a food portion is %s', (_, servingG, amountG, expected) => {
  const food = buildFood({ proteinPer100g: 10, servingG });

  expect(createFoodPortion(food, amountG)).toMatchObject(expected);
});

test.each([
  [0.4, 10, 'protein'],
  [0.5, 10, null],
  [3000.4, 10, null],
  [3000.5, 10, 'protein'],
  [0.09, 90, 'amount'],
  [0.1, 90, null],
  [5000, 1, null],
  [5000.1, 1, 'amount'],
  [null, 10, 'amount'],
])('%p g of a food with %d g per 100 g has the error %p', (amountG, proteinPer100g, expected) => {
  expect(findPortionError(buildFood({ proteinPer100g }), amountG)).toBe(expected);
});

test.each([
  ['1,5', 'servings', 225],
  ['175', 'grams', 175],
  ['abc', 'servings', null],
])('%j %s of a food with a 150 g serving parses as %p', (text, mode, expected) => {
  expect(parseFoodAmount({ servingG: 150 }, text, mode)).toBe(expected);
});

test.each([
  [150, null, 1, 'servings'],
  [28.349, null, 1, 'servings'],
  [150, 225, 1.5, 'servings'],
  [150, 175, 175, 'grams'],
  [250, 251, 251, 'grams'],
  [null, null, 100, 'grams'],
])('serving %p and last amount %p open on %d %s', (servingG, lastAmountG, value, mode) => {
  expect(getInitialAmount({ servingG }, lastAmountG)).toEqual({ mode, value });
});

describe('rankPortions', () => {
  test('lists the most recently used first and unused portions last', () => {
    const portions = [
      { id: 'unused', proteinG: 30, lastUsedAt: null },
      { id: 'older', proteinG: 30, lastUsedAt: '2027-01-19T08:00:00.000Z' },
      { id: 'newer', proteinG: 30, lastUsedAt: '2027-01-20T08:00:00.000Z' },
    ];

    expect(rankPortions(portions).map(({ id }) => id)).toEqual(['newer', 'older', 'unused']);
  });

  test.each([0, 300.1])('leaves out a portion of %d g, which cannot be logged', (proteinG) => {
    expect(rankPortions([{ proteinG, lastUsedAt: null }])).toEqual([]);
  });
});
