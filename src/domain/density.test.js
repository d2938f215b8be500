import { compareDensities, computeDensity, getVerdict, isEnergyPlausible } from './density';

test.each([
  [10, 60, 16.7],
  [19.9, 200, 10],
  [11.9, 200, 6],
  [5.9, 200, 3],
  [0, 884, 0],
  [10, 0, null],
  [10, null, null],
  [null, 60, null],
])('%p g of protein in %p kcal has a density of %p', (proteinPer100g, kcalPer100g, expected) => {
  expect(computeDensity({ proteinPer100g, kcalPer100g })).toBe(expected);
});

test.each([
  [10, 'excellent'],
  [9.9, 'good'],
  [6, 'good'],
  [5.9, 'fair'],
  [3, 'fair'],
  [2.9, 'low'],
  [0, 'low'],
  [null, null],
])('a density of %p has the verdict %p', (density, expected) => {
  expect(getVerdict(density)).toBe(expected);
});

test.each([
  [30, 100, true],
  [30.1, 100, false],
  [0, 910, true],
  [0, 911, false],
])('isEnergyPlausible of %d g in %d kcal is %p', (proteinPer100g, kcalPer100g, expected) => {
  expect(isEnergyPlausible({ proteinPer100g, kcalPer100g })).toBe(expected);
});

describe('compareDensities', () => {
  const skyr = { proteinPer100g: 10, kcalPer100g: 60 };
  const cheese = { proteinPer100g: 24, kcalPer100g: 400 };

  test.each([
    ['first', [skyr, cheese]],
    ['second', [cheese, skyr]],
  ])('finds the denser food when it is %s', (_, foods) => {
    expect(compareDensities(...foods)).toEqual({ denserFood: skyr, ratio: 2.8 });
  });

  test('gives no ratio against a food without protein', () => {
    const oil = { proteinPer100g: 0, kcalPer100g: 884 };

    expect(compareDensities(oil, skyr)).toEqual({ denserFood: skyr, ratio: null });
  });

  test.each([
    ['the rounded densities are equal', { proteinPer100g: 16.7, kcalPer100g: 100 }],
    ['a density is unknown', { proteinPer100g: 80, kcalPer100g: null }],
  ])('returns null when %s', (_, food) => {
    expect(compareDensities(skyr, food)).toBeNull();
  });
});
